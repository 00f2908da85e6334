import { APP_VERSION } from '@form-approval/core';
import { expect, test } from 'vitest';
import { startServer } from '../testing';

const server = await startServer();
const company = await server.addCompany();
const from = (version) => ({ headers: { 'X-App-Version': version } });

test('an app that is too old is told to update, and can still sign out', async () => {
  const ann = await company.addPerson('Ann');
  const refusal = { status: 426, error: 'update_required' };
  expect(await ann.refusal('GET /me', from('0.1.9'))).toMatchObject(refusal);
  const check = { ...from('0.0.1'), body: { code: company.code } };
  expect(await server.stranger.refusal('POST /company/check', check)).toMatchObject(refusal);

  await ann.call('POST /auth/logout', from('0.1.9'));
  expect(await ann.refusal('GET /me')).toMatchObject({ status: 401 });
});

test('this version, a later one, and a call that names none are served', async () => {
  for (const input of [from(APP_VERSION), from('0.10.0'), from('1.0.0-beta.1'), from('nightly'), {}]) {
    expect((await company.admin.attempt('GET /me', input)).status).toBe(200);
  }
});
