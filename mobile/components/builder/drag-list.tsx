import { useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { radius, size, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

import { useEdgeScroll, type EdgeScroll } from './edge-scroll';

export interface DragListProps {
  rows: { key: string; name: string; invalid: boolean; content: ReactNode }[];
  onMove: (from: number, to: number) => void;
}

interface Drag {
  from: number;
  to: number;
  distance: number;
}

/** The row under the finger, and how far the finger has moved. */
interface Hold {
  from: number;
  travel: number;
}

const SLIDE = { duration: 140 };

/** A row takes a neighbour's place once it has been dragged over half of it. */
function placeAfter(heights: number[], from: number, distance: number): number {
  'worklet';
  const step = Math.sign(distance);
  let to = from;
  let left = Math.abs(distance);
  for (let next = heights[to + step]; next !== undefined && left > next / 2; next = heights[to + step]) {
    left -= next;
    to += step;
  }
  return to;
}

/** Rows that are reordered by dragging their handles, or with buttons. */
export function DragList({ rows, onMove }: DragListProps): ReactElement {
  const list = useRef<View>(null);
  const hold = useSharedValue<Hold | null>(null);
  const scrolled = useSharedValue(0);
  const heights = useSharedValue<Record<string, number>>({});
  const edgeScroll = useEdgeScroll(list, (distance) => scrolled.set(distance));
  const keys = rows.map(({ key }) => key);

  const drag = useDerivedValue((): Drag | null => {
    const held = hold.get();
    if (!held) return null;
    const distance = held.travel + scrolled.get();
    const inOrder = keys.map((key) => heights.get()[key] ?? 0);
    return { from: held.from, to: placeAfter(inOrder, held.from, distance), distance };
  });

  function release(isDropped: boolean): void {
    edgeScroll.stop();
    const ended = drag.get();
    if (isDropped && ended && ended.to !== ended.from) onMove(ended.from, ended.to);
    hold.set(null);
    scrolled.set(0);
  }

  const shared = { keys, hold, drag, heights, onMove, onPull: edgeScroll.follow, onRelease: release };
  return (
    <View ref={list} role="list" collapsable={false}>
      {rows.map((row, index) => (
        <DragRow key={row.key} row={row} index={index} {...shared} />
      ))}
    </View>
  );
}

interface DragRowProps extends Pick<DragListProps, 'onMove'> {
  row: DragListProps['rows'][number];
  index: number;
  keys: string[];
  hold: SharedValue<Hold | null>;
  drag: DerivedValue<Drag | null>;
  heights: SharedValue<Record<string, number>>;
  onPull: EdgeScroll['follow'];
  onRelease: (isDropped: boolean) => void;
}

function DragRow({ row, index, keys, hold, drag, heights, onMove, onPull, onRelease }: DragRowProps): ReactElement {
  const styles = useStyles();

  function noteHeight(key: string, height: number): void {
    heights.modify((known) => {
      'worklet';
      return { ...known, [key]: height };
    });
  }

  const pan = Gesture.Pan()
    .minDistance(1)
    .onUpdate(({ translationY, absoluteY }) => {
      hold.set({ from: index, travel: translationY });
      scheduleOnRN(onPull, absoluteY);
    })
    .onFinalize((_event, isDropped) => scheduleOnRN(onRelease, isDropped));

  const position = useAnimatedStyle(() => {
    const now = drag.get();
    if (!now) return { zIndex: 0, transform: [{ translateY: 0 }] };
    if (now.from === index) return { zIndex: 1, transform: [{ translateY: now.distance }] };
    const isPassed = index >= Math.min(now.from, now.to) && index <= Math.max(now.from, now.to);
    const shift = isPassed ? Math.sign(now.from - index) * (heights.get()[keys[now.from] ?? ''] ?? 0) : 0;
    return { zIndex: 0, transform: [{ translateY: withTiming(shift, SLIDE) }] };
  });

  return (
    <Animated.View
      role="listitem"
      style={[styles.slot, position]}
      onLayout={({ nativeEvent }) => noteHeight(row.key, nativeEvent.layout.height)}
    >
      <View style={[styles.card, row.invalid && styles.invalid]}>
        <GestureDetector gesture={pan}>
          <View testID="drag-handle" collapsable={false} style={styles.handle}>
            <Icon name="drag-indicator" color="muted" />
          </View>
        </GestureDetector>
        <View style={styles.content}>{row.content}</View>
        <IconButton
          icon="arrow-upward"
          color="muted"
          label={`Move ${row.name} up`}
          disabled={index === 0}
          onPress={() => onMove(index, index - 1)}
        />
        <IconButton
          icon="arrow-downward"
          color="muted"
          label={`Move ${row.name} down`}
          disabled={index === keys.length - 1}
          onPress={() => onMove(index, index + 1)}
        />
      </View>
    </Animated.View>
  );
}

const useStyles = themedStyles((colors) => ({
  slot: { paddingBottom: space.sm },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.danger },
  handle: { width: size.touch, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  content: { flex: 1 },
}));
