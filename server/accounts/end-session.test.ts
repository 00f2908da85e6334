import { hash } from 'node:crypto';
import { expect, test } from 'vitest';
import { startServer } from '../testing';
import { Client } from '../testing/client';

test("a token's hash ends that session alone, and opens nothing", async () => {
  const { origin, stranger, addCompany } = await startServer();
  const company = await addCompany();
  const phone = await company.signIn(company.admin);
  const body = { tokenSha256: hash('sha256', phone.token) };
  expect((await new Client(origin, body.tokenSha256).refusal('GET /me')).status).toBe(401);

  const first = await stranger.attempt('POST /auth/end-session', { body });
  expect(await stranger.attempt('POST /auth/end-session', { body })).toEqual(first);
  expect((await phone.refusal('GET /me')).status).toBe(401);
  expect((await company.admin.attempt('GET /me')).status).toBe(200);
  expect((await stranger.refusal('POST /auth/end-session', { body: { tokenSha256: 'no' } })).status).toBe(422);
});
