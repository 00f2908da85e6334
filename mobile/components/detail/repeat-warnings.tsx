import { claimsIn } from '@form-approval/core';
import type { FormRecord } from '@form-approval/core/api';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { WarningNotice, warningsOn } from '@/components/fields/warning-notice';
import { apiQuery } from '@/lib/cache/queries';

/** While a form is in review, the days and receipts in it that another form has claimed too. */
export function RepeatWarnings({ record }: { record: FormRecord }): ReactNode {
  const { id, status, template, values, attachments } = record;
  const enabled = status === 'in_review' && attachments.length + claimsIn(template.fields, values).length > 0;
  const query = apiQuery('GET /records/:id/warnings', { params: { id } });
  const { data } = useQuery({ ...query, enabled, gcTime: 0, meta: { persist: false } });
  return template.fields.map((field) => {
    const warnings = enabled && warningsOn(field, data?.warnings);
    return warnings && <WarningNotice key={field.key} title={field.label} warnings={warnings} />;
  });
}
