import type { Field } from '@form-approval/core';
import type { FormWarning } from '@form-approval/core/api';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';

export function warningsOn({ key }: Field, warnings: readonly FormWarning[] = []): FormWarning[] | undefined {
  const own = warnings.filter(({ field }) => field.split('.')[0] === key);
  return own.length > 0 ? own : undefined;
}

function describeWarning({ field, message }: FormWarning): string {
  const [, rowIndex] = field.split('.');
  return rowIndex ? `Row ${Number(rowIndex) + 1}: ${message}` : message;
}

/** The warnings about one field, with the way to the first form that they name. */
export function WarningNotice({ title, warnings }: { title?: string; warnings: readonly FormWarning[] }): ReactElement {
  const [first] = warnings;
  return (
    <Notice
      tone="warning"
      title={title}
      message={warnings.map(describeWarning).join('\n')}
      action={first && { label: 'See that form', onPress: () => router.push(`/records/${first.recordId}`) }}
    />
  );
}
