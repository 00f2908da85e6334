import { startTransition, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Dimensions, Platform, View } from 'react-native';

import { useFormContext } from './use-open-form';

const BLOCK = 8;
/** Up to this many items, all stay mounted. */
const SHORT = 40;
/** How far beyond the screen's edges, in points, a block counts as near. */
const MARGIN = 600;

/** A browser lays out all of a flex column on each keystroke in it, but only one of a column's plain blocks. */
export const blockFlow: object = Platform.select({ web: { display: 'block' }, default: {} });

interface LongColumnProps<Item> {
  items: readonly Item[];
  /** Gives an element with a key. */
  draw: (item: Item, index: number) => ReactNode;
  /** The usual height of an item, which stands in until it has been seen. */
  itemHeight: number;
  /** An item that must be mounted wherever the form is scrolled to, or -1. */
  keepIndex: number;
}

/**
 * A column of up to hundreds of fields or rows, of which only those near the screen are mounted. Unlike a recycling
 * list, it keeps them in order for the Tab key and screen readers, and one can stand inside another.
 */
export function LongColumn<Item>({ items, draw, itemHeight, keepIndex }: LongColumnProps<Item>): ReactElement {
  const starts = Array.from({ length: Math.ceil(items.length / BLOCK) }, (_, index) => index * BLOCK);
  return (
    <View style={blockFlow}>
      {starts.map((start) => {
        const block = items.slice(start, start + BLOCK);
        // Its neighbours are kept too, so that nothing shifts once the form has scrolled to it.
        const isKept = keepIndex >= 0 && keepIndex >= start - BLOCK && keepIndex < start + 2 * BLOCK;
        return (
          <Block
            key={start}
            first={start === 0}
            kept={isKept}
            windowed={items.length > SHORT}
            estimate={block.length * itemHeight}
            drawItems={() => block.map((item, index) => draw(item, start + index))}
          />
        );
      })}
    </View>
  );
}

interface BlockProps {
  first: boolean;
  kept: boolean;
  windowed: boolean;
  estimate: number;
  drawItems: () => ReactNode;
}

function Block({ first, kept, windowed, estimate, drawItems }: BlockProps): ReactElement {
  const { watchScrolling } = useFormContext();
  const view = useRef<View>(null);
  /** The height of the gap that stands in for the items, or undefined while they are near the screen. */
  const [gap, setGap] = useState(first ? undefined : estimate);
  const isMounted = gap === undefined || kept;

  useEffect(() => {
    // In a transition, the first screenful is painted before the rest, and typing is not held up.
    const leaveGap = (height: number | undefined): void => startTransition(() => setGap(height));
    function look(): void {
      const box = view.current?.getBoundingClientRect();
      // A screen that lies under another has no size.
      if (!box?.width) return;
      const isNear = box.top < Dimensions.get('window').height + MARGIN && box.bottom > -MARGIN;
      leaveGap(isNear ? undefined : Math.round(box.height));
    }
    if (windowed) return watchScrolling(look);
    leaveGap(undefined);
  }, [windowed, watchScrolling]);

  return (
    <View ref={view} collapsable={false} style={isMounted ? blockFlow : { height: gap }}>
      {isMounted && drawItems()}
    </View>
  );
}
