import { useRef, useState, type ReactElement, type TouchEvent } from 'react';
import { ActivityIndicator, type RefreshControlProps } from 'react-native';

import { usePalette } from '@/hooks/use-theme';

const TRIGGER_HEIGHT = 48;
const RESISTANCE = 0.5;

/** The web's RefreshControl does nothing. A scroll view wraps itself in this one, as its child. */
export function ListRefreshControl({ refreshing, onRefresh, children }: RefreshControlProps): ReactElement {
  const colors = usePalette();
  const startY = useRef<number>(undefined);
  const [pull, setPull] = useState(0);

  function begin(event: TouchEvent<HTMLElement>): void {
    const atTop = event.currentTarget.lastElementChild?.scrollTop === 0;
    startY.current = atTop ? event.touches[0]?.clientY : undefined;
  }

  function follow({ touches }: TouchEvent): void {
    if (startY.current === undefined || !touches[0]) return;
    setPull(Math.min(Math.max(0, (touches[0].clientY - startY.current) * RESISTANCE), TRIGGER_HEIGHT * 1.5));
  }

  function release(): void {
    if (pull >= TRIGGER_HEIGHT) onRefresh?.();
    setPull(0);
  }

  const height = refreshing ? TRIGGER_HEIGHT : pull;
  return (
    <div style={frame} onTouchStart={begin} onTouchMove={follow} onTouchEnd={release} onTouchCancel={() => setPull(0)}>
      {height > 0 && (
        <ActivityIndicator
          aria-label="Refreshing"
          color={colors.accentMark}
          style={{ height, opacity: height / TRIGGER_HEIGHT }}
        />
      )}
      {children}
    </div>
  );
}

const frame = { display: 'flex', flex: 1, flexDirection: 'column', minHeight: 0 } as const;
