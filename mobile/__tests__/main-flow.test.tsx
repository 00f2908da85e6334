import { screen, waitFor } from '@testing-library/react-native';

import { createCompany, openApp, publishTemplate, PURCHASE, tap, type } from '@/testing';

test('an employee submits a form, two approvers approve it, and it shows as done', async () => {
  const { admin, employee, manager, finance } = await createCompany();
  await publishTemplate(admin);
  const form = new RegExp(PURCHASE.name);

  await openApp(employee);
  await tap('New', 'tab');
  await type('Search forms', PURCHASE.name);
  await tap(form);
  await type('Item', 'Standing desk');
  await type('Amount', '60,000');
  await tap('Submit');
  await screen.findByText(/50,000/);
  await type('Amount', '420');
  await tap('Submit');
  await screen.findAllByText(/FIN-\d{8}-0001/);

  for (const approver of [manager, finance]) {
    await openApp(approver);
    await screen.findByRole('tab', { name: 'To Do, 1 waiting' });
    await tap(form);
    await screen.findByText('Standing desk');
    await tap('Approve');
    await waitFor(async () => expect((await approver.api.call('GET /records/counts')).todo).toBe(0));
  }

  await openApp(employee, '/my-forms');
  await tap(/^Done/, 'tab');
  expect(await screen.findByRole('button', { name: form })).toHaveTextContent(/Approved/);
});
