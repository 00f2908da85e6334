import { useLayoutEffect, useRef, type ReactElement, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

import { useRowRef } from './use-row-ref';

/**
 * The frame of a FlashList row. A layout event arrives late, and FlashList throws if by then the list has shrunk past
 * the row that it was meant for. So the event goes to the row that the frame holds now, if any.
 */
export function ListCell({ onLayout, ref, ...rest }: ViewProps & { ref?: Ref<View> }): ReactElement {
  const row = useRowRef(ref);
  const currentHandler = useRef(onLayout);
  useLayoutEffect(() => {
    currentHandler.current = onLayout;
    return () => {
      currentHandler.current = undefined;
    };
  }, [onLayout]);
  return <View {...rest} ref={row} onLayout={(event) => currentHandler.current?.(event)} />;
}
