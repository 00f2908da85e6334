import { catalog } from '@form-approval/catalog';
import { beforeAll, expect, test } from 'vitest';
import { submitFilled } from '../testing/catalog';
import { decideOn, holdersOf } from '../testing/forms';
import { startServer } from '../testing/test-server';

let admin, manager, applicant, colleague, templates;

beforeAll(async () => {
  const company = await (await startServer()).addCompany();
  admin = company.admin;
  manager = await company.addPerson('Manager');
  applicant = await company.addPerson('Applicant', { managerId: manager.id });
  colleague = await company.addPerson('Colleague');
  templates = (await applicant.call('GET /templates', { query: {} })).items;
});

test.each(catalog)('$name is filled in, submitted and approved in a new company', async ({ name, confidential }) => {
  let record = await submitFilled(
    applicant,
    templates.find((template) => template.name === name),
    colleague.id,
  );
  const params = { id: record.id };
  while (record.status === 'in_review') {
    record = await decideOn(record, holdersOf(record).includes(manager.id) ? manager : admin);
  }
  expect(record.status).toBe('approved');
  for (const outsider of confidential ? [colleague, manager] : [colleague]) {
    expect((await outsider.refusal('GET /records/:id', { params })).status).toBe(404);
  }
});
