import type { Point } from '@form-approval/core';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { radius, space } from '@/constants/theme';
import { themedStyles, usePalette } from '@/hooks/use-theme';

import { SIGNATURE_BOX, SIGNATURE_VIEW_BOX, signaturePath } from './signature-path';

/** Closer points than this add weight and no shape. */
const FINEST_STEP = 0.004;

export function SignatureInk({ strokes }: { strokes: Point[][] }): ReactElement {
  const colors = usePalette();
  return (
    <View style={shapes.ink}>
      <Svg width="100%" height="100%" viewBox={SIGNATURE_VIEW_BOX}>
        <Path
          d={signaturePath(strokes)}
          fill="none"
          stroke={colors.text}
          strokeWidth={SIGNATURE_BOX.pen}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

interface SignaturePadProps {
  strokes: Point[][];
  /** The finger has been lifted. */
  onStroke: (stroke: Point[]) => void;
}

export function SignaturePad({ strokes, onStroke }: SignaturePadProps): ReactElement {
  const styles = useStyles();
  const pad = useRef({ left: 0, top: 0, width: 1, height: 1 });
  // Touches can come faster than renders, so the handlers work on the ref.
  const stroke = useRef<Point[]>([]);
  const [wetInk, setWetInk] = useState<Point[]>([]);

  function draw(points: Point[]): void {
    stroke.current = points;
    setWetInk(points);
  }

  function pointOf({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): Point {
    const { left, top, width, height } = pad.current;
    const within = (share: number): number => Math.round(Math.min(1, Math.max(0, share)) * 1000) / 1000;
    return [within((pageX - left) / width), within((pageY - top) / height)];
  }

  function begin(event: GestureResponderEvent): boolean {
    // Once the finger leaves the pad, Android measures `locationX` from whatever lies under it.
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    pad.current = { ...pad.current, left: pageX - locationX, top: pageY - locationY };
    draw([pointOf(event)]);
    // Tells Android to keep the touch from the scroll view.
    return true;
  }

  function extend(event: GestureResponderEvent): void {
    const point = pointOf(event);
    const [x, y] = stroke.current.at(-1) ?? point;
    if (Math.hypot(point[0] - x, point[1] - y) >= FINEST_STEP) draw([...stroke.current, point]);
  }

  function end(): void {
    onStroke(stroke.current);
    draw([]);
  }

  return (
    <View
      accessible
      role="img"
      aria-label="Signature pad"
      style={[styles.pad, noBrowserGestures]}
      onLayout={({ nativeEvent: { layout } }) => {
        pad.current = { ...pad.current, width: layout.width, height: layout.height };
      }}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={begin}
      onResponderMove={extend}
      onResponderRelease={end}
      onResponderTerminate={end}
    >
      <View style={styles.line} />
      <SignatureInk strokes={[...strokes, wetInk]} />
    </View>
  );
}

const noBrowserGestures: object = { touchAction: 'none', userSelect: 'none' };

const shapes = StyleSheet.create({
  ink: { width: '100%', aspectRatio: SIGNATURE_BOX.width / SIGNATURE_BOX.height, pointerEvents: 'none' },
});

const useStyles = themedStyles((colors) => ({
  pad: { marginHorizontal: -space.sm, borderRadius: radius.md, backgroundColor: colors.sunken },
  line: {
    position: 'absolute',
    left: space.xl,
    right: space.xl,
    bottom: '22%',
    height: 1,
    backgroundColor: colors.outline,
    pointerEvents: 'none',
  },
}));
