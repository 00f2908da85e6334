import { catalog } from '@form-approval/catalog';
import { beforeAll, expect, test } from 'vitest';
import { submitFilled } from '../testing/catalog';
import { decideOn, holdersOf } from '../testing/forms';
import { startServer } from '../testing/test-server';

const companies = {};

async function setUp(server, handlerRoles?) {
  const company = await server.addCompany();
  const manager = await company.addPerson('Manager');
  const applicant = await company.addPerson('Applicant', { managerId: manager.id });
  const colleague = await company.addPerson('Colleague');
  const handler = handlerRoles ? await company.addPerson('Handler', { roles: handlerRoles }) : company.admin;
  const templates = (await applicant.call('GET /templates', { query: {} })).items;
  return { handler, manager, applicant, colleague, templates };
}

beforeAll(async () => {
  const server = await startServer();
  companies.withStandIn = await setUp(server);
  // The first admin stands in for every role, which gives no confidential form.
  companies.withHolders = await setUp(server, ['hr', 'legal']);
});

test.each(catalog)('$name is filled in, submitted and approved in a new company', async ({ name, confidential }) => {
  const { handler, manager, applicant, colleague, templates } = companies[confidential ? 'withHolders' : 'withStandIn'];
  let record = await submitFilled(
    applicant,
    templates.find((template) => template.name === name),
    colleague.id,
  );
  const params = { id: record.id };
  while (record.status === 'in_review') {
    record = await decideOn(record, holdersOf(record).includes(manager.id) ? manager : handler);
  }
  expect(record.status).toBe('approved');
  for (const outsider of confidential ? [colleague, manager] : [colleague]) {
    expect((await outsider.refusal('GET /records/:id', { params })).status).toBe(404);
  }
});
