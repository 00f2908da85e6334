// A confidential form: whom it is about, its second choice, and the wait for a holder.
import { openPart } from '../support/building';
import { button, input, shown, startForm } from '../support/filling';
import { submitForm } from '../support/forms';
import type { Stage, Stop } from './harness';

async function findGrievance({ long }: Stage): Promise<{ id: string }> {
  const { items } = await long.employee.api.call('GET /templates', { query: {} });
  return { id: items.find(({ name }) => name === 'Grievance')?.id ?? '' };
}

async function loseTheHandler(stage: Stage): Promise<string> {
  const { admin, employee, addPerson } = stage.long;
  const handler = await addPerson({ name: 'Hannelore Oyelaran-Whitcombe', roles: ['hr'] });
  const values = { subject: 'Other', date: '2027-01-05', account: 'A sample account.', outcome: 'A sample outcome.' };
  const { id } = await submitForm(employee, await findGrievance(stage), values);
  await admin.api.call('PATCH /users/:id', { params: { id: handler.id }, body: { roles: [] } });
  return `/records/${id}`;
}

export const confidentialStops: Stop[] = [
  {
    name: 'Whom a grievance is about',
    who: 'employee',
    async steps(page) {
      await startForm(page, 'Grievance');
      await button(page, 'Add row to Colleagues it is about').tap();
    },
  },
  { name: 'A form that waits for a holder', who: 'long employee', path: loseTheHandler },
  { name: 'To Do when a role needs a holder', who: 'long admin' },
  { name: 'The notice that a role needs a holder', steps: (page) => button(page, /^Notifications/).tap() },
  {
    name: 'A confidential form among those waiting',
    async steps(page) {
      await button(page, /HR needs a holder\./).tap();
      await shown(page, 'Confidential form').waitFor();
    },
  },
  {
    name: 'A step with a second choice',
    path: async (stage) => `/admin/templates/${(await findGrievance(stage)).id}`,
    async steps(page) {
      await openPart(page, 'Route');
      await button(page, /^1\. Confidential review/).tap();
      await input(page, 'Second-choice role').scrollIntoViewIfNeeded();
    },
  },
];
