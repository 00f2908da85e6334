// Routes that know the organisation: building and trying one, steps alongside, and an added approver.
import { openPart } from '../support/building';
import { CONTRACT_REVIEW } from '../support/contract-review';
import { button, input, shown } from '../support/filling';
import { publishTemplate, submitForm } from '../support/forms';
import type { Stage, Stop } from './harness';

async function sendContract({ sample: { admin, employee, manager } }: Stage): Promise<string> {
  const values = { item: 'Sample cleaning contract', amount: '8400.00', owner: manager.id };
  const { id } = await submitForm(employee, await publishTemplate(admin, CONTRACT_REVIEW), values);
  return `/records/${id}`;
}

async function limitFinance({ sample: { admin, employee, finance } }: Stage): Promise<string> {
  const roleScopes = { finance: [employee.session.user.departmentId] };
  await admin.api.call('PATCH /users/:id', { params: { id: finance.id }, body: { roleScopes } });
  return `/admin/people/${finance.id}`;
}

export const routesStops: Stop[] = [
  {
    name: 'A role held for one department',
    who: 'admin',
    path: limitFinance,
    steps: (page) => button(page, /^Finance for/).scrollIntoViewIfNeeded(),
  },
  {
    name: 'A route with steps alongside',
    path: async ({ sample }) => `/admin/templates/${(await publishTemplate(sample.admin, CONTRACT_REVIEW)).id}`,
    steps: (page) => openPart(page, 'Route'),
  },
  {
    name: 'More settings of a step',
    async steps(page) {
      await button(page, /^3\. Signature/).tap();
      await input(page, 'Words on the button').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'Try the route',
    async steps(page) {
      await button(page, 'Done').tap();
      await button(page, 'Try the route').tap();
      await shown(page, 'Still to be chosen').waitFor();
    },
  },
  { name: 'A form on two steps at once', who: 'manager', path: sendContract },
  {
    name: 'Add an approver',
    async steps(page, { sample }) {
      await button(page, 'More actions').tap();
      await button(page, 'Add an approver').tap();
      await button(page, /^Colleague/).tap();
      await page.getByRole('radio', { name: sample.admin.name }).tap();
    },
  },
  {
    name: 'A step that waits for an added approver',
    async steps(page) {
      await button(page, 'Add').tap();
      await shown(page, /^Asked after/).scrollIntoViewIfNeeded();
    },
  },
];
