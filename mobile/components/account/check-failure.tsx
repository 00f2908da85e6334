import { NOT_REGISTERED } from '@form-approval/core';
import type { ReactElement } from 'react';

import { ErrorNotice } from '@/components/ui/error-notice';
import { Notice } from '@/components/ui/notice';
import { hasCode } from '@/lib/api/api-error';

interface CheckFailureProps {
  error: unknown;
  onRetry: () => void;
}

/** Why a company did not pass the check, and what to do about it. */
export function CheckFailure({ error, onRetry }: CheckFailureProps): ReactElement {
  if (!hasCode(error, 'not_found')) return <ErrorNotice error={error} onRetry={onRetry} />;
  return (
    <Notice
      tone="danger"
      title={NOT_REGISTERED}
      message="Compare the code with the company code on your invitation. If they match, contact your administrator."
    />
  );
}
