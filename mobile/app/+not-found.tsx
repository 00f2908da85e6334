import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { startAfreshAt } from '@/lib/navigation';

export default function NotFoundScreen(): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon="link-off"
        message="This link leads nowhere."
        action={{ label: 'Go to the start', onPress: () => startAfreshAt('/todo') }}
      />
    </Screen>
  );
}
