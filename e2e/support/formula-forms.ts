import type { TemplateSketch } from './forms';

/** A sample form with each kind of rule. */
export const NIGHT_SHIFT = {
  name: 'Night shift',
  fields: [
    { key: 'from', label: 'Start', type: 'time', required: true },
    { key: 'to', label: 'Finish', type: 'time', required: true },
    { key: 'rate', label: 'Hourly rate', type: 'money', required: true },
    { key: 'pay', label: 'Pay', type: 'money', computed: { op: 'formula', formula: 'HOURS({from}, {to}) * {rate}' } },
    {
      key: 'reason',
      label: 'Reason',
      type: 'text',
      requiredIf: {
        any: [
          { field: 'pay', op: 'gt', value: 100 },
          { applicantIn: { departmentIds: [], userIds: [], roles: ['hr'] } },
        ],
      },
    },
  ],
  checks: [{ formula: 'HOURS({from}, {to}) <= 12', message: 'A shift has at most 12 hours.', field: 'to' }],
} satisfies TemplateSketch;
