import type { ReactElement } from 'react';

import { useOnline } from '@/hooks/use-online';
import { describeError, isUnreachable } from '@/lib/api/api-error';

import { EmptyState } from './empty-state';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

/** Takes the place of content that could not be loaded. */
export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const online = useOnline();
  const action = { label: 'Retry', onPress: onRetry };
  if (!isUnreachable(error)) return <EmptyState icon="error-outline" message={describeError(error)} action={action} />;
  const hint = online
    ? 'Check your connection, then try again.'
    : 'This is not saved on your device. Connect to see it.';
  return <EmptyState icon="cloud-off" message={describeError(error)} hint={hint} action={action} />;
}
