import { lazy, Suspense, type ReactElement } from 'react';

import { LoadingState } from '@/components/ui/loading-state';

import type { DragListProps } from './drag-list';

// Only admins drag, so the gesture and animation libraries stay out of the first load.
const DragList = lazy(async () => ({ default: (await import('./drag-list')).DragList }));

export function Reorderable(props: DragListProps): ReactElement {
  return (
    <Suspense fallback={<LoadingState />}>
      <DragList {...props} />
    </Suspense>
  );
}
