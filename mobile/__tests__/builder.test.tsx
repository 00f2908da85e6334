import { checkTemplate, moveItem, withFields } from '@form-approval/core';
import { screen, waitFor } from '@testing-library/react-native';

import { publishTemplate as publishEdit } from '@/components/builder/save-template';
import { editOf, setEdit } from '@/components/builder/template-edits';
import { api } from '@/lib/api';
import { createCompany, openApp, publishTemplate, signIn, tap, type } from '@/testing';

test('every ready-made template is edited and published again with nothing lost', async () => {
  await signIn((await createCompany()).admin);
  const { items } = await api('GET /templates', { query: { manage: 'true' } });
  expect(items.length).toBeGreaterThanOrEqual(110);

  for (const { updatedAt: _at, ...before } of items as any[]) {
    const { id, revision } = before;
    const thereAndBack = moveItem(moveItem(before.fields, 0, 3), 3, 0);
    setEdit(id, { revision, definition: { ...withFields(before, thereAndBack as any), description: 'Edited' } });
    expect(checkTemplate(editOf(id)!.definition)).toEqual({});
    const { updatedAt: _now, ...after } = await publishEdit(id, editOf(id)!);
    expect(after).toEqual({ ...before, description: 'Edited', version: 2, revision: expect.any(Number) });
    expect(editOf(id)).toBeUndefined();
  }
});

test('a field is added and moved with buttons, and the template is published', async () => {
  const { admin } = await createCompany();
  const { id } = await publishTemplate(admin);
  await openApp(admin, `/admin/templates/${id}`);
  await tap('Add field');
  await type('Label', 'Supplier');
  await tap('Add');
  await tap('Move Supplier up');
  await tap('Publish');
  await screen.findByText('Version 2');
  const { fields } = await admin.api.call('GET /templates/:id', { params: { id } });
  expect(fields.map(({ key }) => key)).toEqual(['item', 'supplier', 'amount']);
});

test('a template that was saved and never published is deleted', async () => {
  await openApp((await createCompany()).admin, '/admin/templates');
  await tap('Start blank');
  await type('Name', 'Abandoned idea');
  await tap('Save');
  await screen.findByText('Draft · Saved, not published');
  await tap('More');
  await tap('Delete');
  await screen.findByText('Delete this template?');
  await tap('Delete');
  await screen.findByRole('button', { name: 'Start blank' });
  await waitFor(() => expect(screen.queryByText('Abandoned idea')).not.toBeOnTheScreen());
  const { items } = await api('GET /templates', { query: { manage: 'true' } });
  expect(items.map(({ name }) => name)).not.toContain('Abandoned idea');
});
