import { readFileSync } from 'node:fs';
import { expect, publishTemplate, PURCHASE, submitForm, test } from './support';
import { openPart } from './support/building';
import { button, input, openSegment, shown, startForm } from './support/filling';

/** What release 0.1.0 kept in a sample admin's browser, with the lists of templates cut to three. */
const STORED = JSON.parse(readFileSync(new URL('sample-caches-0.1.0.json', import.meta.url), 'utf8'));

test('the session, lists and unsent work that release 0.1.0 stored open with no server', async ({ openApp }) => {
  const page = await openApp(null, {
    async prepare(blank) {
      await blank.goto('/api/health');
      await blank.evaluate((stored) => void Object.assign(localStorage, stored), {
        ...STORED,
        'session-token': 'sample',
      });
      await blank.route('**/api/**', (route) => route.abort());
    },
  });

  await button(page, /Team purchase.*420\.00.*Marco Manager/).tap();
  await expect(shown(page, 'It is for the new starter.').first()).toBeVisible();
  await expect(input(page, 'Write a comment')).toHaveValue('Which supplier?');
  await button(page, 'Back').tap();
  await openSegment(page, 'In progress');
  await expect(button(page, /Office order/)).toContainText('Marco Manager');
  await page.getByRole('tab', { name: 'Browse' }).tap();
  await expect(button(page, /FIN-\d{8}-000\d/)).toHaveCount(2);

  await page.goto('/new');
  await expect(shown(page, 'Recently used')).toBeVisible();
  await startForm(page, 'Leave request');
  await page.goto('/notifications');
  await expect(shown(page, /Marco Manager needs your approval/)).toBeVisible();
  const [edits] = Object.values<object>(JSON.parse(STORED['template-edits']));
  await page.goto(`/admin/templates/${Object.keys(edits)[0]}`);
  await expect(shown(page, 'Stationery order')).toBeVisible();
});

test('an app that the server finds too old reloads once, says so, and keeps its draft', async ({
  company,
  openApp,
}) => {
  await publishTemplate(company.admin);
  const page = await openApp(company.employee);
  await startForm(page, PURCHASE.name);
  await input(page, 'Item').fill('Desk lamp');

  await page.route('**/api/**', (route) => {
    const headers = route.request().headers();
    return route.continue({ headers: { ...headers, 'x-app-version': headers['x-app-version'] && '0.0.1' } });
  });
  const reloaded = page.waitForEvent('load');
  await button(page, 'Save Draft').tap();
  await reloaded;
  await expect(shown(page, /^Update the app$/)).toBeVisible();
  await expect(input(page, 'Item')).toHaveValue('Desk lamp');
});

/** Plays a newer server, by passing each object in the API's answers through `change`. */
const fromNewerServer = (change) => (page) =>
  page.route(/\/api\/(?!.*events)/, async (route) => {
    const request = route.request();
    const { 'if-none-match': _validator, ...headers } = request.headers();
    const response = await fetch(request.url(), { method: request.method(), headers, body: request.postData() });
    if (response.status === 204) return route.fulfill({ status: 204 });
    const json = JSON.parse(await response.text(), (_key, value) =>
      value?.constructor === Object ? { ...value, ...change(value) } : value,
    );
    return route.fulfill({ status: response.status, json });
  });

test('a form with a part that the app does not know is saved whole, and never submitted or edited', async ({
  company,
  openApp,
}) => {
  const { admin } = company;
  const novelties = {
    'New type': { type: 'rating' },
    'New condition': { showIf: { onWeekday: 5 } },
    'New calculation': { computed: { op: 'median', of: ['amount'] } },
    'New setting': { glow: 'amber' },
  };
  const ids = {};
  for (const name of Object.keys(novelties)) {
    const fields = [...PURCHASE.fields, { key: 'extra', label: name, type: 'number' as const }];
    ids[name] = (await publishTemplate(admin, { name: `${name} form`, fields })).id;
  }
  const page = await openApp(admin, { prepare: fromNewerServer(({ key, label }) => key && novelties[label]) });

  for (const name of ['New type', 'New condition', 'New calculation']) {
    await page.goto(`/fill/${crypto.randomUUID()}?template=${ids[name]}`);
    await expect(shown(page, /^Update the app to submit this form/)).toBeVisible();
    await input(page, 'Item').fill('Desk lamp');
    await expect(button(page, 'Submit')).toBeDisabled();
    await button(page, 'Save Draft').tap();
    await expect(shown(page, /^Saved$/)).toBeVisible();
  }
  await page.goto(`/admin/templates/${ids['New type']}`);
  await expect(shown(page, 'Update the app to edit this template.')).toBeVisible();

  await page.goto(`/admin/templates/${ids['New setting']}`);
  await openPart(page, 'Fields');
  await button(page, /^New setting/).tap();
  await input(page, 'Label').fill('Renamed');
  await button(page, 'Back').tap();
  const saving = page.waitForRequest((request) => request.method() === 'PUT');
  await button(page, 'Save').tap();
  expect((await saving).postDataJSON().fields[2]).toMatchObject({ label: 'Renamed', glow: 'amber' });
});

test('statuses, events, actions, categories and notifications that the app does not know show plainly', async ({
  company,
  openApp,
}) => {
  await submitForm(company.employee, await publishTemplate(company.admin));
  const newTypes = { money: 'points', step_opened: 'escalated', approval_requested: 'nudged' };
  const page = await openApp(company.manager, {
    prepare: fromNewerServer(({ type, status, state, rule, category, actions, steps }) => ({
      ...(type in newTypes && { type: newTypes[type] }),
      ...(status === 'in_review' && { status: 'on_hold' }),
      ...(state === 'upcoming' && { state: 'paused' }),
      ...(typeof steps?.[0] === 'string' && { steps: ['paused'] }),
      ...(rule && { rule: 'majority' }),
      ...(category === 'finance' && { category: 'legal_affairs' }),
      ...(actions && { actions: [...actions, 'escalate'] }),
    })),
  });

  await button(page, /Team purchase/).tap();
  for (const text of ['On hold', 'Paused', 'The form was updated', '420.00']) {
    await expect(shown(page, text).first()).toBeVisible();
  }
  await expect(button(page, 'Approve')).toBeEnabled();
  await page.goto('/notifications');
  await expect(shown(page, 'There is news about this form.')).toBeVisible();
  await page.goto('/new');
  await startForm(page, PURCHASE.name);
});
