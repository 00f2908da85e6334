import { screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createCompany, openApp, provider, publishTemplate, submitForm, tap, type } from '@/testing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

// Does what the phone's own downloader does, against the real server.
jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (url, file: any, { headers }: any) => {
  const reply = await (globalThis as any).nodeGlobals.fetch(url, { headers });
  if (!reply.ok) throw new Error(`Unable to download a file: response has status ${reply.status}`);
  file.create({ overwrite: true });
  file.write(await reply.text());
  return file;
});

test('an export goes straight to a file, which is erased when a later export finds the company suspended', async () => {
  const { code, admin, employee, finance } = await createCompany();
  const { serialNo } = await submitForm(employee, await publishTemplate(admin, { name: 'In/out 費用' }));
  await openApp(finance, '/browse');
  await tap('Export');
  await tap(/^Template:/);
  await type('Search options', 'In/out');
  await tap(/^In\/out/, 'radio');
  await screen.findByText('1 record');
  await tap('Export CSV');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const file = new File(jest.mocked(shareAsync).mock.lastCall![0]);
  expect(decodeURIComponent(file.name)).toBe('In_out 費用.csv');
  expect(file.textSync()).toContain(serialNo);

  const download = jest.mocked(File.downloadFileAsync).getMockImplementation()!;
  jest.mocked(File.downloadFileAsync).mockImplementationOnce(async (...call) => {
    await provider('company', 'suspend', code);
    return download(...call);
  });
  await tap('Export');
  await screen.findByText('1 record');
  await tap('Export CSV');
  await screen.findByText(/Its service is suspended/);
  expect(file.exists).toBe(false);
  expect(shareAsync).toHaveBeenCalledTimes(1);
});
