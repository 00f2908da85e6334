import { describeRound } from '@form-approval/core';

import { upgradeCachedAnswer } from './upgrade-cached-answer';

test('a form that the first version kept on the device shows its steps', () => {
  const stamp = { round: 1, at: '2026-06-01T08:00:00.000Z', status: 'in_review', currentStep: 1 };
  const route = [
    { order: 1, approverType: 'manager', rule: 'any' },
    { order: 2, approverType: 'role', approverRef: 'hr', rule: 'all' },
  ];
  const kept = {
    ...stamp,
    template: { route },
    comments: [],
    approvals: [{ id: 'r_1', round: 1, step: 1, approverId: 'bob', decision: 'pending' }],
    timeline: [
      { ...stamp, seq: 1, type: 'submitted', actorId: 'ann', leftOutSteps: [] },
      { ...stamp, seq: 2, type: 'step_opened', step: 1 },
    ],
  };
  const upgraded: any = upgradeCachedAnswer({ queryKey: ['GET /records/:id'], data: kept, updatedAt: 0 }).data;
  expect(describeRound(upgraded)).toMatchObject([
    { name: 'Manager', state: 'current', approvals: [{ approverId: 'bob' }], events: [{ seq: 2 }] },
    { name: 'HR', state: 'upcoming' },
  ]);
});
