import { useImperativeHandle, useRef, type ReactElement, type Ref, type RefObject } from 'react';
import { ScrollView, TextInput, type HostInstance, type ScrollViewProps, type View } from 'react-native';

import { space } from '@/constants/theme';

import { RevealInputContext } from './bare-input';

type FormScrollViewProps = ScrollViewProps & { ref?: Ref<ScrollView> };

/** Keeps the focused input in view as the keyboard opens or the text grows. iOS does that only for one-line inputs. */
export function FormScrollView({ ref, onScroll, children, ...props }: FormScrollViewProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const visible = useRef({ top: 0, height: 0 });
  useImperativeHandle(ref, () => scroller.current as ScrollView, []);

  function revealFocusedInput(): void {
    // Its type leaves out the null that it gives when no input has the focus.
    const input = TextInput.State.currentlyFocusedInput() as HostInstance | null;
    if (!input || !content.current) return;
    input.measureLayout(
      content.current,
      (_left, top, _width, height) => {
        const y = top + height + space.lg - visible.current.height;
        if (y > visible.current.top) scroller.current?.scrollTo({ y });
      },
      // The input belongs to another screen or to a dialog.
      () => undefined,
    );
  }

  return (
    <ScrollView
      {...props}
      ref={scroller}
      innerViewRef={content as RefObject<View>}
      onScroll={(event) => {
        visible.current.top = event.nativeEvent.contentOffset.y;
        onScroll?.(event);
      }}
      onLayout={({ nativeEvent }) => {
        visible.current.height = nativeEvent.layout.height;
        revealFocusedInput();
      }}
    >
      <RevealInputContext value={revealFocusedInput}>{children}</RevealInputContext>
    </ScrollView>
  );
}
