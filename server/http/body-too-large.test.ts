import { randomUUID } from 'node:crypto';
import { LIMITS } from '@form-approval/core';
import { expect, test } from 'vitest';
import { startServer } from '../testing';

const server = await startServer();
const { admin } = await server.addCompany();
const numbers = (count: number) => [...Array(count).keys()];

async function send(method: 'PUT' | 'POST', url: string, body: object) {
  const reply = await server.app.inject({ method, url, body, headers: { authorization: `Bearer ${admin.token}` } });
  return [reply.statusCode, reply.json().message];
}

test('a template of the most fields, each with the most options, is told its size and what to shorten', async () => {
  const options = numbers(LIMITS.optionsPerField).map((at) => `Cost centre ${1000 + at}, Northern Europe`);
  const fields = numbers(LIMITS.fieldsPerTemplate).map((at) => ({ key: `f${at}`, type: 'select', options }));
  expect(await send('PUT', `/api/templates/${randomUUID()}`, { name: 'Costs', fields })).toEqual([
    413,
    expect.stringMatching(/^This template holds 3\.5 MB\. The limit is 2 MB in all\. .*lists of options/),
  ]);
});

test('a form of 200 signatures is told its size and what to shorten', async () => {
  const signature = { strokes: [numbers(1000).map(() => [0.123, 0.456])] };
  const values = Object.fromEntries(numbers(LIMITS.fieldsPerTemplate).map((at) => [`f${at}`, signature]));
  expect(await send('POST', '/api/records', { id: randomUUID(), templateId: randomUUID(), values })).toEqual([
    413,
    expect.stringMatching(/^This form, without its files, holds 2\.7 MB\. The limit is 2 MB in all\. Sign again/),
  ]);
});
