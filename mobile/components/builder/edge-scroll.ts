import { createContext, use, useEffect, useRef, type RefObject } from 'react';
import type { HostInstance, ScrollView, View } from 'react-native';

/** The scroll view around a list whose rows can be dragged. */
export const ScrollerContext = createContext<RefObject<ScrollView | null>>({ current: null });

/** How near an edge a finger starts the scrolling, and the speed at the edge itself. */
const EDGE = 72;
const POINTS_PER_MS = 0.8;

/** React Native and its web port both have this method, which the types leave out. */
type Scroller = ScrollView & { getInnerViewRef: () => HostInstance };

interface Span {
  top: number;
  bottom: number;
}

function measure(view: HostInstance | View): Promise<Span> {
  return new Promise((resolve) =>
    view.measureInWindow((_x, top, _width, height) => resolve({ top, bottom: top + height })),
  );
}

const clamp = (value: number, min: number, max: number): number => Math.min(Math.max(value, min), max);

export interface EdgeScroll {
  /** Takes the finger's place in the window, and starts following it if this is a new drag. */
  follow: (fingerY: number) => void;
  stop: () => void;
}

/** Scrolls while a dragging finger is near the top or the bottom, until that end of the list is in sight. */
export function useEdgeScroll(list: RefObject<View | null>, onScrolled: (distance: number) => void): EdgeScroll {
  const scroller = use(ScrollerContext);
  const finger = useRef<{ y: number }>(undefined);

  async function scrollWith(held: { y: number }): Promise<void> {
    const view = scroller.current as Scroller | null;
    const frame = view?.getNativeScrollRef();
    if (!view || !frame || !list.current) return;
    const [sight, content, rows] = await Promise.all([
      measure(frame),
      measure(view.getInnerViewRef()),
      measure(list.current),
    ]);
    const [mostUp, mostDown] = [Math.min(0, rows.top - sight.top), Math.max(0, rows.bottom - sight.bottom)];
    let scrolled = 0;
    let before = await new Promise(requestAnimationFrame);
    while (finger.current === held) {
      const now = await new Promise(requestAnimationFrame);
      const depth = held.y - clamp(held.y, sight.top + EDGE, sight.bottom - EDGE);
      const next = clamp(scrolled + clamp(depth / EDGE, -1, 1) * POINTS_PER_MS * (now - before), mostUp, mostDown);
      before = now;
      if (next === scrolled || finger.current !== held) continue;
      scrolled = next;
      view.scrollTo({ y: sight.top - content.top + scrolled, animated: false });
      onScrolled(scrolled);
    }
  }

  function follow(y: number): void {
    if (finger.current) finger.current.y = y;
    else {
      finger.current = { y };
      void scrollWith(finger.current);
    }
  }

  function stop(): void {
    finger.current = undefined;
  }

  useEffect(() => stop, []);
  return { follow, stop };
}
