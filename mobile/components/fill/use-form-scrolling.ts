import { useRef, useState, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';

import { space } from '@/constants/theme';

/** Further than this the form jumps, since a glide would mount everything on the way. */
const LONGEST_GLIDE = 1500;

export interface FormScrolling {
  scrollTo: (view: View) => void;
  watchScrolling: (watcher: () => void) => () => void;
  /** For the scroller. */
  onScroll: ScrollViewProps['onScroll'];
  /** For the body. */
  onLayout: () => void;
}

/** Lets a form's inputs scroll their page, and hear when it moves. `body` is the view that holds all of its content. */
export function useFormScrolling(scroller: RefObject<ScrollView | null>, body: RefObject<View | null>): FormScrolling {
  const offset = useRef(0);
  const [watchers] = useState(() => new Set<() => void>());

  function scrollTo(view: View): void {
    if (!body.current) return;
    view.measureLayout(body.current, (_x, top) => {
      const y = Math.max(0, top - space.section);
      scroller.current?.scrollTo({ y, animated: Math.abs(y - offset.current) < LONGEST_GLIDE });
    });
  }

  function watchScrolling(watcher: () => void): () => void {
    watchers.add(watcher);
    watcher();
    return () => watchers.delete(watcher);
  }

  function tellWatchers(): void {
    for (const watcher of watchers) watcher();
  }

  return {
    scrollTo,
    watchScrolling,
    onLayout: tellWatchers,
    onScroll({ nativeEvent }) {
      offset.current = nativeEvent.contentOffset.y;
      tellWatchers();
    },
  };
}
