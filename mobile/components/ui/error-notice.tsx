import type { ReactElement } from 'react';

import { describeError, isUnreachable } from '@/lib/api/api-error';

import { Notice } from './notice';

interface ErrorNoticeProps {
  error: unknown;
  /** Offered when the server could not be reached. A refusal would only be repeated. */
  onRetry?: () => void;
}

/** Why an action failed, shown beside what the user was doing. Nothing without an error. */
export function ErrorNotice({ error, onRetry }: ErrorNoticeProps): ReactElement | null {
  if (!error) return null;
  if (!isUnreachable(error)) return <Notice tone="danger" message={describeError(error)} />;
  return (
    <Notice
      tone="danger"
      icon="cloud-off"
      title={describeError(error)}
      action={onRetry && { label: 'Retry', onPress: onRetry }}
    />
  );
}
