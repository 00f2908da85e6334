import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo, Animated, DeviceEventEmitter } from 'react-native';

import { useMotion } from '@/hooks/use-motion';
import { queryClient } from '@/lib/cache/query-client';
import { cachedRecord, keepRecord, recordQuery } from '@/lib/cache/record-cache';
import {
  createCompany,
  decide,
  goTo,
  openApp,
  pressBack,
  publishTemplate,
  saveDraft,
  submitForm,
  tap,
  type,
} from '@/testing';

test('a change is announced, and animates in only if the user allows motion', async () => {
  const { admin, employee, manager, finance } = await createCompany();
  const record = await submitForm(employee, await publishTemplate(admin));
  await openApp(employee, `/records/${record.id}`);
  await screen.findByText('Live');
  const timing = jest.spyOn(Animated, 'timing');

  act(() => useMotion.setState(false, true));
  await decide(manager, record);
  await screen.findByLabelText('Step 2, Finance: Pending');
  const sentence = /^Step 2 of 2: with Fiona Finance since/;
  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(expect.stringMatching(sentence)),
  );
  const entrances = () => timing.mock.calls.filter(([, { duration }]) => duration === 380);
  expect(entrances()).toHaveLength(0);

  act(() => useMotion.setState(true, true));
  await decide(finance, record);
  await screen.findByLabelText('Complete');
  await waitFor(() => expect(entrances()).not.toHaveLength(0));
});

test('the decision buttons make way for the keyboard', async () => {
  const { admin, employee, manager } = await createCompany();
  const record = await submitForm(employee, await publishTemplate(admin));
  await openApp(manager, `/records/${record.id}`);
  await screen.findByRole('button', { name: 'Approve', disabled: false });

  const keyboard = { endCoordinates: { screenX: 0, screenY: 544, width: 390, height: 300 } };
  act(() => void DeviceEventEmitter.emit('keyboardDidShow', keyboard));
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
  act(() => void DeviceEventEmitter.emit('keyboardDidHide', keyboard));
  expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
  await screen.findByRole('button', { name: 'Approve', disabled: false });
});

test('Back closes the picker before the dialog under it, and no dialog stays over another form', async () => {
  const { admin, employee, manager } = await createCompany();
  const template = await publishTemplate(admin);
  const [record, other] = [await submitForm(employee, template), await submitForm(employee, template)];
  await openApp(manager, `/records/${record.id}`);
  await tap('More actions');
  await tap('Pass to a colleague');
  await tap(/^Colleague/);
  await screen.findByRole('radio', { name: /Fiona Finance/ });
  await employee.api.call('POST /records/:id/comments', { params: { id: record.id }, body: { body: 'Any news?' } });
  await screen.findByText('Any news?', { includeHiddenElements: true });

  await pressBack();
  expect(screen.queryByRole('radio')).toBeNull();
  expect(screen.getByRole('button', { name: 'Pass on' })).toBeVisible();

  await act(async () => router.push(`/records/${other.id}`));
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Pass on' })).not.toBeOnTheScreen());
});

test('a link that is opened after a sign-out leads to its form once the next person has signed in', async () => {
  const { admin, employee, manager } = await createCompany();
  const record = await submitForm(employee, await publishTemplate(admin));
  await openApp(employee, '/me');
  await tap('Sign out');
  await screen.findByLabelText('Password');

  await goTo(`/records/${record.id}`);
  await type('Work e-mail', manager.email);
  await type('Password', manager.password);
  await tap('Sign in');
  expect(await screen.findByText(/^Step 1 of 2: with you/)).toBeVisible();
});

test('an older copy of a record never replaces a newer one', async () => {
  const { admin, employee, manager } = await createCompany();
  const first = await saveDraft(employee, await publishTemplate(admin));
  const { id, templateId, values } = first;
  const saved = await employee.api.call('POST /records', { body: { id, templateId, values, urgent: true } });
  keepRecord(saved);
  keepRecord(first);
  expect(cachedRecord(id)).toEqual(saved);

  const submitted = await employee.api.call('POST /records/:id/submit', { params: { id } });
  const approved = await decide(manager, submitted);
  keepRecord(approved);
  await queryClient.query({ ...recordQuery(id), queryFn: () => submitted });
  expect(cachedRecord(id)).toEqual(approved);
});
