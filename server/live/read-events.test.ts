import { expect, test } from 'vitest';
import { startServer } from '../testing';
import { openStream, preferring } from '../testing/event-stream';
import { publishForm, submitForm, userStep } from '../testing/forms';

const server = await startServer();

test('reading notifications is told once, and only to the streams that ask for it', async () => {
  const { admin, addPerson } = await server.addCompany();
  const applicant = await addPerson('Emma');
  const template = await publishForm(admin, { route: [userStep(admin)] });
  await submitForm(applicant, template);
  const asking = await openStream(preferring(admin, 'read-events'), '/api/events');
  const plain = await openStream(admin, '/api/events');

  await admin.call('POST /notifications/read', { body: {} });
  await admin.call('POST /notifications/read', { body: {} });
  await submitForm(applicant, template);

  await expect.poll(() => asking.messages.map(({ type }) => type)).toEqual(['read', 'submitted']);
  await expect.poll(() => plain.messages.map(({ type }) => type)).toEqual(['submitted']);
});
