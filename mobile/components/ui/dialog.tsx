import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, size, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

import { AboveKeyboard } from './above-keyboard';
import { FormScrollView } from './form-scroll-view';
import { Overlay } from './overlay';
import { Scrim } from './scrim';
import { Text } from './text';

export interface DialogProps {
  visible: boolean;
  title: string;
  message?: string;
  onClose: () => void;
  /** Shown above the title, which it centres. */
  emblem?: ReactNode;
  /** Ignores taps outside, so that a slip of the thumb loses nothing typed. */
  holdsInput?: boolean;
  /** Keeps the children out of the part that scrolls, which on iOS takes an upright stroke away from them. */
  pinned?: boolean;
  children: ReactNode;
}

export function Dialog({
  visible,
  title,
  message,
  onClose,
  emblem,
  holdsInput,
  pinned,
  children,
}: DialogProps): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <Overlay label={title} onClose={onClose}>
      <Scrim onPress={holdsInput ? undefined : onClose} />
      <AboveKeyboard bottomInset={insets.bottom} pointerEvents="box-none" style={styles.stage}>
        <View style={[styles.box, { marginTop: insets.top + space.lg, marginBottom: insets.bottom + space.lg }]}>
          <FormScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            {emblem}
            <View style={styles.words}>
              <Text role="heading" aria-level={2} variant="sheetTitle" centered={!!emblem}>
                {title}
              </Text>
              {!!message && (
                <Text variant="callout" color="secondary" centered={!!emblem}>
                  {message}
                </Text>
              )}
            </View>
            {!pinned && children}
          </FormScrollView>
          {pinned && <View style={[styles.content, styles.pinned]}>{children}</View>}
        </View>
      </AboveKeyboard>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: size.gutter },
  box: {
    width: '100%',
    maxWidth: size.narrowColumn,
    flexShrink: 1,
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
  },
  content: { gap: space.lg, padding: space.xl },
  pinned: { paddingTop: 0 },
  words: { gap: space.sm },
}));
