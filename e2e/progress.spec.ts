import { decide, expect, expectAccessible, publishTemplate, submitForm, test } from './support';
import { button, choosePerson, shown } from './support/filling';
import { headline, stop, untilLive } from './support/form-detail';

const DAY_MS = 86_400_000;

/** Leaves the streams open, but lets a test swallow what they send, as a dead connection would. */
function makeStreamsMutable() {
  const realFetch = window.fetch;
  window.fetch = async (url, init) => {
    const response = await realFetch(url, init);
    if (!String(url).endsWith('/events') || !response.ok) return response;
    const gate = new TransformStream({ transform: (chunk, out) => void ((window as any).muted || out.enqueue(chunk)) });
    return new Response(response.body!.pipeThrough(gate));
  };
}

test('the poll takes over from a stream that is cut or silent, and hands back', async ({
  company,
  openApp,
  server,
}) => {
  const record = await submitForm(company.employee, await publishTemplate(company.admin));
  const comment = (body: string) =>
    company.manager.api.call('POST /records/:id/comments', { params: { id: record.id }, body: { body } });
  const page = await openApp(company.employee, {
    path: `/records/${record.id}`,
    prepare: (blank) => Promise.all([blank.clock.install(), blank.addInitScript(makeStreamsMutable)]),
  });
  const after = (ms: number, check: () => Promise<void>) =>
    expect(() => page.clock.fastForward(ms).then(check)).toPass();
  const soon = { timeout: 2000 };
  await untilLive(page);

  await page.route('**/events', (route) => route.abort());
  await server.restart('SIGKILL');
  await expect(shown(page, 'Reconnecting')).toBeVisible();
  await decide(company.manager, record);
  await page.clock.fastForward(15_000);
  await expect(stop(page, 'Step 2, Finance: Pending')).toBeVisible();

  const resumed = page.waitForResponse(`**/records/${record.id}/events`);
  await page.unroute('**/events');
  await after(30_000, () => expect(shown(page, /^Live$/)).toBeVisible(soon));
  expect((await resumed).request().headers()['last-event-id']).toBe('4');
  await comment('Sent by the stream');
  await expect(page.getByRole('log')).toContainText('Sent by the stream');

  await page.evaluate('window.muted = true');
  await comment('Found by the poll');
  await page.clock.fastForward(36_000);
  await expect(shown(page, 'Reconnecting')).toBeVisible();
  await page.clock.fastForward(15_000);
  await expect(page.getByRole('log')).toContainText('Found by the poll');

  await page.evaluate('window.muted = false');
  await after(30_000, () => expect(shown(page, /^Live$/)).toBeVisible(soon));
});

test('My Forms follows a form through an "all" step, and the estimate says when it is late', async ({
  company,
  openApp,
}) => {
  const { admin, employee, manager, finance } = company;
  const template = await publishTemplate(admin);
  const finishOne = async () => {
    const earlier = await submitForm(employee, template);
    await decide(manager, earlier);
    await decide(finance, earlier);
  };
  await Promise.all(Array.from({ length: 10 }, finishOne));
  const [finn, farah] = await Promise.all(
    ['Finn', 'Farah'].map((name) => company.addPerson({ name, roles: ['finance'] })),
  );
  await publishTemplate(admin, {
    id: template.id,
    route: [
      { name: 'Myself', approverType: 'user', approverRef: employee.id, rule: 'any' },
      { name: 'Finance', approverType: 'role', approverRef: 'finance', rule: 'all' },
    ],
  });
  const page = await openApp(employee, { path: '/my-forms', prepare: (blank) => blank.clock.install() });
  await expect(page.getByText('No form is on its way.')).toBeVisible();

  const record = await submitForm(employee, template);
  await expect(button(page, /Team purchase/)).toContainText('and 2 others');
  await decide(finance, record);
  await decide(finn!, record);
  await button(page, /With Farah for/).click();
  await expect(stop(page, 'Step 1, Myself: Skipped')).toContainText('nobody approves their own form');
  await expect(stop(page, 'Step 2, Finance: Pending')).toContainText('2 of 3 approved');
  await expect(page.getByText(/^4 in 5 of these finish within about \d+ minutes?\.$/)).toBeVisible();

  await page.getByRole('textbox', { name: 'Write a comment' }).fill('<b>Needed</b> by Friday');
  await button(page, 'Send comment').click();
  await expect(page.getByRole('log')).toContainText('<b>Needed</b> by Friday');
  await expect(page.getByRole('textbox', { name: 'Write a comment' })).toBeEmpty();

  await page.clock.fastForward(3.5 * DAY_MS);
  await expect(page.getByText('This one has taken longer: 3 days so far.')).toBeVisible();
  await decide(farah!, record);
  await expect(headline(page)).toContainText('Fully approved');
});

test('a form is reminded, passed on, delegated, taken back and reassigned, each on its timeline', async ({
  company,
  openApp,
}) => {
  const [dana, omar] = await Promise.all(['Dana Deputy', 'Omar Other'].map((name) => company.addPerson({ name })));
  const record = await submitForm(company.employee, await publishTemplate(company.admin));
  const path = `/records/${record.id}`;
  const [employee, manager] = await Promise.all([
    openApp(company.employee, { path, prepare: (blank) => blank.clock.install() }),
    openApp(company.manager),
  ]);
  const step = stop(employee, 'Step 1, Manager: Pending');
  await untilLive(manager);

  await button(employee, 'Remind').click();
  await button(manager, /Emma Employee is still waiting for you/).click();
  await expect(step).toContainText('Emma Employee sent a reminder');
  await expect(button(employee, 'Remind')).toBeDisabled();

  await button(manager, 'More actions').click();
  await button(manager, 'Pass to a colleague').click();
  await choosePerson(manager, 'Colleague', dana!.name);
  await manager.getByRole('textbox', { name: 'Note' }).fill('Your budget');
  await button(manager, 'Pass on').click();
  await expect(step).toContainText(/Marco Manager passed it to Dana Deputy.*Your budget/);
  await expect(manager.getByText('You passed on this form.')).toBeVisible();

  const away = await openApp(dana!, { path: '/away' });
  const day = (offset: number) => new Date(Date.now() + offset * DAY_MS).toISOString().slice(0, 10);
  await away.getByLabel('First day').fill(day(-1));
  await away.getByLabel('Last day').fill(day(2));
  await button(away, 'Save').click();
  await expect(away.getByRole('alert')).toHaveText('Choose a colleague.');
  await choosePerson(away, 'Delegate', omar!.name);
  await expectAccessible(away);
  await button(away, 'Save').click();
  await expect(step).toContainText(/Dana Deputy is away, so it went to Omar Other.*On behalf of Dana Deputy/);

  const admin = await openApp(company.admin, { path: '/admin/waiting' });
  await expect(button(admin, /from Omar Other/)).toBeVisible();
  await expect(away.getByText('Omar Other decides for you.')).toBeVisible();
  await button(away, 'I am back').click();
  await expect(button(away, /Team purchase.*Standing desk/)).toBeVisible();
  await expect(step).toContainText('Omar Other no longer stands in, so it went back to Dana Deputy');

  await button(admin, /^Reassign .* from Dana Deputy/).click();
  await expect(admin.getByText(/420|Standing desk/)).toHaveCount(0);
  await choosePerson(admin, 'Colleague', company.employee.name);
  await button(admin, 'Reassign').click();
  await expect(admin.getByRole('alert')).toHaveText('Nobody may approve their own form.');
  await choosePerson(admin, 'Colleague', company.finance.name);
  await button(admin, 'Reassign').click();
  await expect(button(admin, /from Fiona Finance/)).toBeVisible();
  await expect(step).toContainText('Ada Admin moved it from Dana Deputy to Fiona Finance');

  await company.admin.api.call('PATCH /users/:id', {
    params: { id: company.finance.id },
    body: { status: 'deactivated' },
  });
  await expect(step).toContainText('Fiona Finance has left, so it went to Ada Admin');

  // An hour, and a minute for the screen's coarse clock.
  await employee.clock.fastForward('01:01:00');
  await expect(button(employee, 'Remind')).toBeEnabled();
});

/** A headless browser shows no notifications, so this keeps those that the page raises. */
function recordNotifications() {
  const raised: object[] = ((window as any).raised = []);
  (window as any).Notification = class {
    static permission = 'granted';
    constructor(title: string, options: NotificationOptions) {
      raised.push(Object.assign(this, { title, ...options }));
    }
    close() {}
  };
}

function setVisibility(state: DocumentVisibilityState) {
  Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
  document.dispatchEvent(new Event('visibilitychange'));
}

test('a hidden tab raises the browser’s notification, and an idle app hears of a suspension', async ({
  company,
  openApp,
  server,
}) => {
  const template = await publishTemplate(company.admin);
  const notificationSettings = { tasks: true, results: true, comments: false };
  await company.manager.api.call('PATCH /me', { body: { notificationSettings } });
  const page = await openApp(company.manager, { prepare: (blank) => blank.addInitScript(recordNotifications) });
  const raised = () => page.evaluate('raised.map(({ title, body }) => [title, body])');
  await untilLive(page);
  await page.evaluate(setVisibility, 'hidden' as const);

  const record = await submitForm(company.employee, template);
  const params = { id: record.id };
  await company.employee.api.call('POST /records/:id/comments', { params, body: { body: 'Switched off' } });
  await company.employee.api.call('POST /records/:id/remind', { params });
  await expect.poll(raised).toEqual([
    ['Team purchase', 'Emma Employee needs your approval.'],
    ['Team purchase', 'Emma Employee is still waiting for you.'],
  ]);

  await page.evaluate(setVisibility, 'visible' as const);
  await button(page, 'Notifications, some unread').click();
  await expect(button(page, /^Unread/)).toHaveCount(3);
  await button(page, 'Mark all as read').click();
  await expect(button(page, /^Unread/)).toHaveCount(0);
  await page.evaluate('raised.at(-1).onclick()');
  await expect(headline(page)).toContainText('with you');
  await untilLive(page);

  await server.cli('company', 'suspend', company.code);
  await expect(page).toHaveURL('/company', { timeout: 45_000 });
});

test('a form that could not be loaded appears by itself once the server is back', async ({
  company,
  openApp,
  server,
}) => {
  await submitForm(company.employee, await publishTemplate(company.admin));
  const page = await openApp(company.manager);
  const row = button(page, /Team purchase/);
  await expect(row).toBeVisible();
  await server.stop('SIGKILL');
  await row.click();
  await expect(shown(page, "Can't reach server")).toBeVisible();
  await server.start();
  await expect(headline(page)).toContainText('with you', { timeout: 45_000 });
});

test('an admin who deactivates an approver is led to the form that could not move', async ({ company, openApp }) => {
  const { admin, employee, manager, finance } = company;
  const leaver = await company.addPerson({ name: 'Lee Leaver', roles: ['finance'], managerId: finance.id });
  const route = [{ name: 'Finance', approverType: 'role', approverRef: 'finance', rule: 'all' } as const];
  await decide(finance, await submitForm(employee, await publishTemplate(admin, { route })));
  const page = await openApp(admin, { path: `/admin/people/${leaver.id}` });
  await button(page, 'Deactivate').click();
  await button(page.getByRole('dialog'), 'Deactivate').click();
  await expect(shown(page, '1 form cannot move on')).toBeVisible();

  await button(page, 'Reassign').click();
  await button(page, /from Lee Leaver/).click();
  await choosePerson(page, 'Colleague', manager.name);
  await button(page.getByRole('dialog'), 'Reassign').click();
  await expect(button(page, /from Marco Manager/)).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByText('cannot move on')).toHaveCount(0);
});
