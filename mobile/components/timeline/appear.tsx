import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Easing, Platform, type StyleProp, type ViewStyle } from 'react-native';

import { useMotion } from '@/hooks/use-motion';

const DURATION_MS = 380;

/** Whether the screen has been drawn once. What mounts after that is a change, and animates in. */
const DrawnContext = createContext({ current: false });

/** `fromStart` is for a form that takes another's place on the same screen, which is a change in itself. */
export function ChangesAppear({ fromStart, children }: { fromStart: boolean; children: ReactNode }): ReactElement {
  const [drawn] = useState(() => ({ current: fromStart }));
  useEffect(() => void Object.assign(drawn, { current: true }), [drawn]);
  return <DrawnContext value={drawn}>{children}</DrawnContext>;
}

const ENTRANCES = {
  rise: (progress: Animated.Value) => ({
    opacity: progress,
    transform: [{ translateY: progress.interpolate({ inputRange: [0, 1], outputRange: [8, 0] }) }],
  }),
  pop: (progress: Animated.Value) => ({
    transform: [{ scale: progress.interpolate({ inputRange: [0, 0.6, 1], outputRange: [0.4, 1.15, 1] }) }],
  }),
  fillAcross: (progress: Animated.Value) => ({ transformOrigin: 'left', transform: [{ scaleX: progress }] }),
  fillDown: (progress: Animated.Value) => ({ transformOrigin: 'top', transform: [{ scaleY: progress }] }),
};

interface AppearProps {
  how?: keyof typeof ENTRANCES;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Animates in when it mounts as a change. Give it a `key` to make a new state count as one. */
export function Appear({ how = 'rise', style, children }: AppearProps): ReactElement {
  const drawn = use(DrawnContext);
  const mayMove = useMotion();
  const [progress] = useState(() => (drawn.current && mayMove ? new Animated.Value(0) : undefined));
  useEffect(() => {
    if (!progress) return;
    const easing = Easing.out(Easing.cubic);
    const useNativeDriver = Platform.OS !== 'web';
    Animated.timing(progress, { toValue: 1, duration: DURATION_MS, easing, useNativeDriver }).start();
  }, [progress]);
  return <Animated.View style={[style, progress && ENTRANCES[how](progress)]}>{children}</Animated.View>;
}
