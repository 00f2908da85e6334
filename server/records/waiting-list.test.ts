import { expect, test } from 'vitest';
import { startServer } from '../testing';
import { decideOn, publishForm, roleStep, submitForm } from '../testing/forms';

const server = await startServer();

test("the brief waiting list has a form's first tasks, and the rest can be asked for by its id", async () => {
  const { admin, addPerson } = await server.addCompany();
  const crew = await Promise.all(
    Array.from({ length: 6 }, (_, index) => addPerson(`Crew ${index}`, { roles: ['crew'] })),
  );
  const template = await publishForm(admin, { route: [roleStep('crew', 'all')] });
  const applicant = await addPerson('Emma');
  const record = await submitForm(applicant, template);
  await submitForm(applicant, template);
  await decideOn(record, crew[0]);

  const whole = (await admin.call('GET /records/waiting')).items;
  const brief = (await admin.call('GET /records/waiting', { query: { brief: 'true' } })).items;
  expect(brief).toEqual(whole.map((form) => ({ ...form, tasks: form.tasks.slice(0, 3) })));
  expect(brief.map(({ taskCount }) => taskCount).sort()).toEqual([5, 6]);

  const { items } = await admin.call('GET /records/waiting', { query: { id: record.id } });
  expect(items.map(({ id, tasks }) => [id, tasks.length])).toEqual([[record.id, 5]]);
});
