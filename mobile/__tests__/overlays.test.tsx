import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Keyboard } from 'react-native';

import { createCompany, goTo, openApp, pressBack, publishTemplate, submitForm, tap, type } from '@/testing';

test('a form opened by a link has To Do behind it', async () => {
  const { admin, employee, manager } = await createCompany();
  const { id } = await submitForm(employee, await publishTemplate(admin));
  await openApp(manager, `/records/${id}`);
  await screen.findByRole('button', { name: 'Approve' });
  act(() => router.back());
  expect(await screen.findByRole('tab', { name: /^To Do/ })).toBeSelected();
});

test('a dialog hides the screen from screen readers, waits under another screen, and closes on Back', async () => {
  const { admin, employee, manager } = await createCompany();
  const { id } = await submitForm(employee, await publishTemplate(admin));
  await openApp(manager, `/records/${id}`);
  await tap('Reject');
  await type('Reason', '超出预算');
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();

  goTo('/notifications');
  expect(screen.queryByLabelText('Reason')).toBeNull();
  act(() => router.back());
  expect(await screen.findByLabelText('Reason')).toHaveDisplayValue('超出预算');

  await pressBack();
  expect(await screen.findByRole('button', { name: 'Approve' })).toBeOnTheScreen();
});

test('a sheet closes the page’s keyboard, which would cover it', async () => {
  const { admin, employee } = await createCompany();
  const fields = Array.from({ length: 16 }, (_, index) => ({
    key: `answer${index}`,
    label: `Answer ${index}`,
    type: 'text',
    section: index === 0 ? 'First' : 'Rest',
  }));
  const template = await publishTemplate(admin, { fields });
  await openApp(employee, `/fill/${crypto.randomUUID()}?template=${template.id}`);
  await type('Answer 0', 'Yes');
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await tap('All steps');
  await screen.findByRole('heading', { name: 'Steps' });
  expect(dismiss).toHaveBeenCalled();
});
