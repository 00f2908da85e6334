// To Do, My Forms, Form Detail, notifications and absence.
import type { Page } from '@playwright/test';
import { button, input, shown } from '../support/filling';
import { decide, publishTemplate, submitForm } from '../support/forms';
import { pathOfForm, type Stage, type Stop } from './harness';
import { longHistoryStops } from './long-history';

async function tapAll(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await button(page, name).first().click();
}

/** A form of long names that was returned and then resubmitted for another amount, with a comment. */
async function resubmitted({ long: { employee, manager, template, record } }: Stage): Promise<string> {
  const { id, values } = await submitForm(employee, template, record.values);
  const params = { id };
  await decide(manager, params, 'returned', '请补充三家供应商的报价单，并核对安装费用。');
  await employee.api.call('POST /records', {
    body: { id, templateId: template.id, values: { ...values, amount: '87654321.00' } },
  });
  await employee.api.call('POST /records/:id/submit', { params });
  await employee.api.call('POST /records/:id/comments', { params, body: { body: '报价单已补充，安装费用已核对。' } });
  return `/records/${id}`;
}

/** Both must sign, and the one who leaves has nobody to stand in but the other. */
async function loseAnApprover({ long: { admin, employee, finance, addPerson } }: Stage): Promise<string> {
  const leaver = await addPerson({ name: 'Leopoldine von Hohenzollern', roles: ['finance'], managerId: finance.id });
  const route = [{ name: 'Both signatories', approverType: 'role', approverRef: 'finance', rule: 'all' } as const];
  await submitForm(employee, await publishTemplate(admin, { route }));
  await admin.api.call('PATCH /users/:id', { params: { id: leaver.id }, body: { status: 'deactivated' } });
  return '/admin/waiting';
}

async function goAway({ long: { admin, finance } }: Stage): Promise<string> {
  const away = { from: '2020-01-01', to: '2099-12-31', delegateId: finance.id };
  await admin.api.call('PATCH /me', { body: { away } });
  return '/todo';
}

export const progressStops: Stop[] = [
  ...longHistoryStops,
  { name: 'My Forms', who: 'employee', path: '/my-forms' },
  { name: 'A form in review', steps: (page) => tapAll(page, /^Leave request/, 'Remind') },
  {
    name: 'A returned form',
    path: async ({ sample }) => {
      const { items } = await sample.employee.api.call('GET /records', { query: { segment: 'returned' } });
      return `/records/${items[0]?.id ?? ''}`;
    },
  },
  { name: 'An approved form', path: ({ sample }) => pathOfForm(sample.employee, 'Expense claim', 'approved') },
  { name: 'A form that is not found', path: '/records/00000000-0000-4000-8000-000000000000' },

  { name: 'To Do', who: 'manager' },
  { name: 'Notifications', steps: (page) => tapAll(page, /^Notifications/) },
  {
    name: 'Just approved',
    async steps(page) {
      await tapAll(page, 'Back', /^Business trip/, 'Approve');
      await button(page, /^Review the other/).waitFor();
    },
  },
  { name: 'In a run', steps: (page) => tapAll(page, /^Review the other/) },

  { name: 'A resubmitted form, with long names', who: 'long manager', path: resubmitted },
  { name: 'Its history and comments', steps: (page) => tapAll(page, /^Round 1/, 'Go to comments') },
  { name: 'A comment not sent yet', steps: (page) => input(page, 'Write a comment').fill('请在本月底前完成采购。') },
  { name: 'Rejecting', steps: (page) => tapAll(page, 'Reject') },
  { name: 'More actions', steps: (page) => tapAll(page, 'Cancel', 'More actions') },
  { name: 'Passing on', steps: (page) => tapAll(page, 'Pass to a colleague') },
  {
    name: 'Deciding with the server out of reach',
    async steps(page) {
      await page.route('**/decision', (route) => route.abort());
      await tapAll(page, 'Cancel', 'Approve');
      await shown(page, "Can't reach server").waitFor();
    },
  },
  { name: 'To Do with long names', steps: (page) => tapAll(page, 'Back') },

  { name: 'Waiting forms', who: 'long admin', path: loseAnApprover },
  { name: 'An empty To Do while away', path: goAway },
  { name: 'Away', path: '/away' },
];
