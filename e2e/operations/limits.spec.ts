import { createCompany, expect, test } from '../support';
import { CAPPED_SERVER, limitCases } from '../support/limit-cases';

test('input past each limit gets a refusal that names the limit, under a cap on memory', async ({ startServer }) => {
  const server = await startServer(CAPPED_SERVER);
  for (const { name, status, mentions, prepare, exceed } of await limitCases(await createCompany(server))) {
    await test.step(name, async () => {
      await prepare?.();
      const answer = await exceed();
      expect.soft(answer.status).toBe(status);
      expect.soft(JSON.stringify(answer.body)).toContain(mentions);
    });
  }
  expect(await server.api.call('GET /health')).toEqual({ status: 'ok' });
});
