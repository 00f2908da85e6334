import type { ReactElement } from 'react';

import { useOnline } from '@/hooks/use-online';

import { Text } from './text';

/** Says why the buttons beside it are off while the device is offline. */
export function ConnectHint(): ReactElement | null {
  if (useOnline()) return null;
  return (
    <Text variant="small" color="muted" centered>
      Connect to submit.
    </Text>
  );
}
