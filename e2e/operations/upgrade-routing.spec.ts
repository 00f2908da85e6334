import { describeRound } from '@form-approval/core';
import { decisionOn, holdersOf } from '../../server/testing/forms';
import { expect, test } from '../support';
import { clientOf, unpackOldData } from '../support/upgrade/old-data';

async function upgrade(startServer) {
  const old = unpackOldData();
  const server = await startServer({ data: old.dataFolder, env: old.env });
  const as = (who) => clientOf(server, old, who);
  const read = (form) => as(old.forms[form].applicant).call('GET /records/:id', { params: old.forms[form] });
  return { old, as, read };
}

test('every round that 0.1.0 stored gets its steps', async ({ startServer }) => {
  const { old, read } = await upgrade(startServer);
  const states = {};
  for (const form of Object.keys(old.forms)) {
    const record = await read(form);
    const rounds = Array.from({ length: record.round }, (_, index) => describeRound(record, index + 1));
    states[form] = rounds.map((steps) => steps.map(({ state }) => state).join(' '));
    for (const { round, step, stepId } of [...record.approvals, ...record.timeline].filter(({ step }) => step)) {
      expect(record.steps.find(({ id }) => id === stepId)).toMatchObject({ round, order: step });
    }
    for (const { state, openedAt, closedAt, events } of rounds.flat()) {
      expect(openedAt).toBe(events.find(({ type }) => type === 'step_opened')?.at);
      expect(closedAt).toBe(state === 'current' ? undefined : events.at(-1)?.at);
    }
  }
  expect(states).toMatchObject({
    draft: [],
    approved: ['approved approved approved'],
    rejected: ['approved left_out rejected'],
    returned: ['returned left_out not_reached'],
    withdrawn: ['withdrawn left_out not_reached'],
    thirdRound: ['returned not_reached not_reached', 'approved left_out returned', 'approved left_out current'],
    allSigned: ['approved'],
    allHalfSigned: ['current upcoming'],
    skipped: ['skipped current'],
    fallback: ['skipped current'],
    fallbackClosed: ['skipped approved'],
    vacant: ['approved current'],
    delegated: ['current upcoming'],
    delegatedClosed: ['approved'],
  });
});

test('confidential forms of 0.1.0 leave those who are now excluded, and ordinary tasks stay', async ({
  startServer,
}) => {
  const { old, as, read } = await upgrade(startServer);
  const { people, forms } = old;
  const holders = async (form) => holdersOf(await read(form));
  const setRoles = (who, roles) => as('ada').call('PATCH /users/:id', { params: people[who], body: { roles } });
  await expect.poll(() => holders('confidentialWithManager')).toEqual([people.hana.id]);
  await expect.poll(() => holders('confidentialWithAdmin')).toEqual([]);

  const lost = {
    marco: [forms.confidentialWithManager.id],
    ada: [forms.confidentialWithManager.id, forms.confidentialWithAdmin.id, forms.confidentialClosed.id],
  };
  const notificationsOf = async (who) => (await as(who).call('GET /notifications', { query: { limit: 100 } })).items;
  const idsOf = (notifications) => notifications.filter(({ type }) => type !== 'approver_needed').map(({ id }) => id);
  for (const [who, lostIds] of Object.entries(lost)) {
    const oldAnswer = (path) => old.answers.find((answer) => answer.who === who && answer.path === path);
    for (const id of lostIds) {
      expect(oldAnswer(`/records/${id}`).status).toBe(200);
      expect((await as(who).refusal('GET /records/:id', { params: { id } })).status).toBe(404);
    }
    const kept = oldAnswer('/notifications?limit=100').body.items.filter(({ recordId }) => !lostIds.includes(recordId));
    await expect.poll(async () => idsOf(await notificationsOf(who))).toEqual(idsOf(kept));
  }
  expect((await notificationsOf('ada'))[0].title).toBe('Legal needs a holder');

  // Ada no longer holds Finance, but keeps the task that she had by it. Fiona's goes once she loses the role.
  expect(await holders('thirdRound')).toEqual([people.ada.id, people.fiona.id]);
  await setRoles('fiona', []);
  expect(await holders('thirdRound')).toEqual([people.ada.id]);
  const decision = decisionOn(await read('thirdRound'), people.ada);
  expect((await as('ada').call('POST /records/:id/decision', decision)).status).toBe('approved');
});
