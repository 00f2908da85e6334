import { PURCHASE, type TemplateSketch } from './forms';

/** A route with a chosen approver, steps alongside, a condition and a second person. */
export const CONTRACT_REVIEW: TemplateSketch = {
  name: 'Supplier contract',
  fields: [...PURCHASE.fields, { key: 'owner', label: 'Budget owner', type: 'user', required: true }],
  route: [
    { name: 'Budget', approverType: 'field', approverRef: 'owner', rule: 'any' },
    { name: 'Finance', approverType: 'role', approverRef: 'finance', rule: 'any', alongside: true },
    {
      name: 'Signature',
      approverType: 'role',
      approverRef: 'executive',
      rule: 'any',
      distinct: true,
      verb: 'Sign',
      when: { field: 'amount', op: 'gt', value: 1000 },
    },
  ],
};
