import { upload } from '../../server/testing/client';
import type { TestCompany } from './company';
import { decide, publishTemplate, PURCHASE, submitForm } from './forms';

/** A form in its third round, with 25 comments, that waits for all of 12 auditors. Gives its id. */
export async function submitWithLongHistory({ admin, employee, manager }: TestCompany): Promise<string> {
  const auditors = Array.from({ length: 12 }, (_, index) => `Auditor ${index},auditor${index}@example.com,audit`);
  await admin.api.call('POST /users/import', {
    body: upload('staff.csv', ['name,email,roles', ...auditors].join('\n')),
  });
  const audit = { name: 'Audit', approverType: 'role', approverRef: 'audit', rule: 'all' } as const;
  const template = await publishTemplate(admin, { route: [...PURCHASE.route.slice(0, 1), audit] });
  const { id } = await submitForm(employee, template, { item: 'Oak desk', amount: '900.00' });
  const params = { id };
  for (let number = 1; number <= 25; number++) {
    await employee.api.call('POST /records/:id/comments', { params, body: { body: `Quote ${number} has come in.` } });
  }
  for (const item of ['Pine desk', 'Steel desk']) {
    await decide(manager, params, 'returned', 'Find a cheaper one.');
    await employee.api.call('POST /records', {
      body: { id, templateId: template.id, values: { item, amount: '400.00' } },
    });
    await employee.api.call('POST /records/:id/submit', { params });
  }
  await decide(manager, params);
  return id;
}
