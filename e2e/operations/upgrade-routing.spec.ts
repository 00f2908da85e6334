import { describeRound } from '@form-approval/core';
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
