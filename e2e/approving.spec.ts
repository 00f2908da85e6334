import { decide, expect, publishTemplate, PURCHASE, submitForm, test, type Person } from './support';
import { button, shown } from './support/filling';
import { decideWithReason, headline, stop, untilLive } from './support/form-detail';
import { storedText } from './support/signing-in';

const FINANCE_ONLY = [{ name: 'Finance', approverType: 'role', approverRef: 'finance', rule: 'any' } as const];

async function resubmit(applicant: Person, { id, templateId }: { id: string; templateId: string }, amount: string) {
  await applicant.api.call('POST /records', { body: { id, templateId, values: { item: 'Standing desk', amount } } });
  await applicant.api.call('POST /records/:id/submit', { params: { id } });
}

test('Acceptance check 4: Approver notified and approves', async ({ company, openApp }) => {
  const template = await publishTemplate(company.admin);
  const manager = await openApp(company.manager);
  await expect(manager.getByText('Nothing waiting for you.')).toBeVisible();
  await untilLive(manager);

  const record = await submitForm(company.employee, template);
  await button(manager, /Emma Employee needs your approval/).click();
  await expect(manager).toHaveURL(`/records/${record.id}`);
  await expect(headline(manager)).toContainText('Step 1 of 2: with you since today at');
  await expect(shown(manager, '$420.00')).toBeInViewport();

  const employee = await openApp(company.employee, { path: `/records/${record.id}` });
  await expect(stop(employee, 'Step 1, Manager: Pending')).toContainText(/Marco Manager\s*Opened today at/);
  await expect(stop(employee, 'Step 2, Finance: To come')).toContainText('Fiona Finance');
  await expect(button(employee, 'Approve')).toBeHidden();

  await button(manager, 'Approve').click();
  for (const page of [manager, employee]) {
    await expect(stop(page, 'Step 1, Manager: Approved')).toContainText('Marco Manager');
    await expect(stop(page, 'Step 2, Finance: Pending')).toContainText('Not opened yet');
    await expect(headline(page)).toContainText('Step 2 of 2: with Fiona Finance');
  }
  await expect(button(employee, 'Withdraw')).toBeHidden();
  await button(manager, 'Back to To Do').click();
  await expect(manager.getByText('Nothing waiting for you.')).toBeVisible();
});

test('Acceptance check 5: Rejection closes the form', async ({ company, openApp }) => {
  const record = await submitForm(company.employee, await publishTemplate(company.admin));
  await decide(company.manager, record);
  const [employee, finance] = await Promise.all([
    openApp(company.employee, { path: `/records/${record.id}` }),
    openApp(company.finance),
  ]);
  await employee.getByRole('textbox', { name: 'Write a comment' }).fill('Any news?');

  await button(finance, /Team purchase/).click();
  await decideWithReason(finance, 'Reject', '  ');
  await expect(finance.getByRole('alert')).toContainText('Give a reason');
  await finance.getByRole('textbox', { name: 'Reason' }).fill('Over budget');
  await expect.poll(() => storedText(finance)).toContain('Over budget');
  await finance.reload();
  await button(finance, 'Reject').click();
  await expect(finance.getByRole('textbox', { name: 'Reason' })).toHaveValue('Over budget');
  await button(finance.getByRole('dialog'), 'Reject').click();

  await expect(headline(employee)).toContainText('Rejected by Fiona Finance');
  await expect(stop(employee, 'Step 2, Finance: Rejected')).toContainText('Over budget');
  await expect(button(employee, /Edit|Withdraw|Remind|Send comment/)).toHaveCount(0);
  await expect(shown(employee, 'Any news?')).toBeVisible();
  await employee.goto(`/fill/${record.id}`);
  await expect(headline(employee)).toContainText('Rejected');
});

test('Acceptance check 6: Return and resubmit', async ({ company, openApp }) => {
  const record = await submitForm(company.employee, await publishTemplate(company.admin));
  await decide(company.manager, record);
  const path = `/records/${record.id}`;
  const [employee, finance] = await Promise.all([
    openApp(company.employee, { path }),
    openApp(company.finance, { path }),
  ]);

  await decideWithReason(finance, 'Return', 'Add delivery');
  await expect(stop(employee, 'Step 2, Finance: Returned')).toContainText('Add delivery');
  await button(employee, 'Edit and resubmit').click();
  await employee.getByRole('textbox', { name: 'Amount' }).fill('465');
  await button(employee, 'Resubmit').click();

  await expect(stop(employee, 'Step 1, Manager: Pending')).toBeVisible();
  await expect(stop(employee, 'Step 2, Finance: To come')).toBeVisible();
  await expect(shown(employee, record.serialNo!)).toBeVisible();
  await expect(finance.getByRole('group', { name: 'Amount, changed' })).toContainText(/\$420\.00.*\$465\.00/);
  await expect(finance.getByText('Add delivery')).toBeHidden();
  await button(finance, /Round 1/).click();
  await expect(finance.getByRole('list', { name: 'Round 1' })).toContainText('Add delivery');
});

test('Acceptance check 7: Withdraw', async ({ company, openApp }) => {
  const colleagues = await Promise.all(
    ['Finn', 'Farah'].map((name) => company.addPerson({ name, roles: ['finance'] })),
  );
  const record = await submitForm(company.employee, await publishTemplate(company.admin, { route: FINANCE_ONLY }));
  const approvers = await Promise.all([company.finance, ...colleagues].map((person) => openApp(person)));
  for (const page of approvers) await expect(page.getByRole('tab', { name: 'To Do, 1 waiting' })).toBeVisible();

  const employee = await openApp(company.employee, { path: '/my-forms' });
  await button(employee, /Team purchase/).click();
  await button(employee, 'Withdraw').click();
  await button(employee.getByRole('dialog'), 'Withdraw').click();
  await expect(headline(employee)).toContainText('Withdrawn by you');

  for (const page of approvers) {
    await expect(page.getByText('Nothing waiting for you.')).toBeVisible();
    await expect(page.getByRole('tab', { name: 'To Do', exact: true })).toBeVisible();
  }
  const finance = approvers[0]!;
  await button(finance, 'Notifications, some unread').click();
  await button(finance, /^Unread.*needs your approval/).click();
  await expect(finance).toHaveURL(`/records/${record.id}`);
  await expect(headline(finance)).toContainText('Withdrawn by Emma Employee');
  await expect(button(finance, /Approve|Reject|Return|Send comment/)).toHaveCount(0);
  await button(finance, 'Back').click();
  await expect(button(finance, /^Team purchase\. Emma Employee needs your approval/)).toBeVisible();
});

test('Approve never applies to values that changed after the approver saw them', async ({ company, openApp }) => {
  const colleague = await company.addPerson({ name: 'Finn', roles: ['finance'] });
  const template = await publishTemplate(company.admin, { route: FINANCE_ONLY });
  const record = await submitForm(company.employee, template, { item: 'Standing desk', amount: '100.00' });
  const path = `/records/${record.id}`;
  const live = await openApp(company.finance, { path });
  await expect(stop(live, 'Step 1')).toContainText('Opened');
  const stale = await openApp(company.finance, {
    path,
    async prepare(page) {
      await page.route('**/events', (route) => route.abort());
    },
  });
  await expect(button(stale, 'Approve')).toBeEnabled();
  await button(live, 'Reject').click();
  await live.getByRole('textbox', { name: 'Reason' }).fill('Too cheap');

  // Its poll must not learn of the change before the tap.
  await stale.route(`**/api${path}`, (route) => route.abort());
  await decide(colleague, record, 'returned', 'Check the price');
  await resubmit(company.employee, record, '10000.00');
  await stale.route('**/decision', (route) => stale.unroute(`**/api${path}`).then(() => route.continue()));

  await button(stale, 'Approve').click();
  await expect(stale.getByText('This form has moved on since you opened it.')).toBeVisible();
  await button(live.getByRole('dialog'), 'Reject').click();
  await expect(live.getByRole('dialog').getByRole('alert')).toContainText('moved on');
  await expect(live.getByRole('textbox', { name: 'Reason' })).toHaveValue('Too cheap');
  await button(live, 'Cancel').click();

  for (const page of [live, stale]) {
    await expect(page.getByRole('group', { name: 'Amount, changed' })).toContainText(/\$100\.00.*\$10,000\.00/);
    await expect(button(page, 'Review changes')).toBeVisible();
    await expect(button(page, 'Approve')).toBeHidden();
    await expect(stop(page, 'Step 1, Finance: Pending')).toBeVisible();
  }
  await button(live, 'Review changes').click();
  await button(live, 'Approve').click();
  await expect(headline(live)).toContainText('Fully approved');
});

test('an approver works through To Do, urgent first, and decides each step separately', async ({
  company,
  openApp,
}) => {
  const { admin, employee, manager } = company;
  const route = ['Manager', 'Budget'].map((name) => ({ name, approverType: 'manager', rule: 'any' }) as const);
  await submitForm(employee, await publishTemplate(admin));
  await submitForm(employee, await publishTemplate(admin, { name: 'Spare part', route }), undefined, { urgent: true });
  const page = await openApp(manager);
  await expect(button(page, /Emma Employee/)).toHaveText([/Spare part.*Urgent.*\$420\.00/, /Team purchase/]);

  await button(page, /Spare part/).click();
  await page.context().setOffline(true);
  await expect(page.getByText('Connect to submit.')).toBeVisible();
  await expect(button(page, 'Approve')).toBeDisabled();
  await page.context().setOffline(false);

  await button(page, 'Approve').click();
  await button(page, 'Review step 2').click();
  await expect(stop(page, 'Step 2, Budget: Pending')).toBeVisible();
  await button(page, 'Approve').click();
  await button(page, 'Next form').click();

  await expect(page.getByRole('heading', { name: 'Team purchase' })).toBeVisible();
  await decideWithReason(page, 'Reject', 'Not this year');
  await expect(stop(page, 'Step 2, Finance: Not reached')).toBeVisible();
  await expect(page.getByText('Nothing else is waiting for you.')).toBeVisible();
  expect(await company.finance.api.call('GET /records/counts')).toMatchObject({ todo: 0 });
});

test('in a run each decision opens the next form, and a skipped one stays in To Do', async ({ company, openApp }) => {
  const { admin, employee, manager } = company;
  const board = { name: 'Board', approverType: 'user', approverRef: admin.id, rule: 'any' } as const;
  const route = [PURCHASE.route[0], { ...board, when: { field: 'amount', op: 'gt', value: 5000 } as const }];
  const template = await publishTemplate(admin, { route });
  const records = [];
  for (const item of ['Desk', 'Chair', 'Lamp', 'Shelf', 'Rug', 'Clock']) {
    records.push(await submitForm(employee, template, { item, amount: '20' }));
  }
  const [, chair, , , rug] = records;
  const page = await openApp(manager);
  const showing = (item: string) => expect(shown(page, new RegExp(`^${item}$`))).toBeVisible();

  await button(page, /Desk/).click();
  await expect(headline(page)).toContainText('Step 1 of 1: with you');
  await button(page, 'Approve').click();
  await button(page, 'Review the other 5').click();
  await showing('Chair');
  await button(page, 'Skip').click();
  await showing('Lamp');
  await button(page, 'Approve').click();
  await showing('Shelf');
  await expect(button(page, /^You approved Team purchase from Emma/)).toContainText('2 more after this one');
  await decideWithReason(page, 'Return', 'Which size?');
  await showing('Rug');

  await employee.api.call('POST /records/:id/withdraw', { params: rug });
  await expect(page.getByText('This form no longer waits for you.')).toBeVisible();
  await button(page, 'Next form').click();
  await button(page, 'Approve').click();
  await expect(page.getByText('You left 1 form for later.')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /Team purchase/)).toHaveText([/Chair/]);

  await employee.api.call('POST /records/:id/comments', { params: chair, body: { body: 'It is for the lobby' } });
  await button(page, /Emma Employee wrote a comment/).click();
  await expect(shown(page, 'It is for the lobby')).toBeInViewport();
});
