import { expect, test } from 'vitest';
import { publishForm, saveDraft, startServer } from '../testing';
import { sweepDeletedDrafts } from './delete-draft';

test('a deleted draft is remembered for a year, and then forgotten', async () => {
  const server = await startServer();
  server.clock.set('2027-03-01T09:00:00Z');
  const { admin } = await server.addCompany();
  const template = await publishForm(admin);
  async function deletedDraft() {
    const { id } = await saveDraft(admin, template);
    await admin.call('DELETE /records/:id', { params: { id } });
    return id;
  }
  const older = await deletedDraft();
  server.clock.advance({ days: 4 });
  const newer = await deletedDraft();

  await sweepDeletedDrafts(server.services, new Date('2028-03-03T09:00:00Z'));
  expect((await saveDraft(admin, template, undefined, { id: older, revision: 0 })).revision).toBe(1);
  expect((await saveDraft(admin, template, undefined, { id: newer, revision: 0 })).revision).toBe(2);
});
