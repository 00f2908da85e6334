import { useIsFocused } from 'expo-router';
import { createContext, use, type ReactElement, type ReactNode, type Ref } from 'react';
import { Platform, View, type ScrollView, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { column, size, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

import { AboveKeyboard } from './above-keyboard';
import { FormScrollView } from './form-scroll-view';
import { keyboardScroll } from './keyboard-scroll';
import { OfflineBanner } from './offline-banner';
import { UpdateBanner } from './update-banner';

/** True above the tab bar, which keeps clear of the home bar by itself. */
export const AboveTabBarContext = createContext(false);

interface ScreenProps {
  /** A Header or a TabTitle. */
  header?: ReactNode;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False when the children scroll by themselves, as a PagedList does. They then get no padding. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  onScroll?: ScrollViewProps['onScroll'];
  /** Centres a narrow column on the page, as on Sign-in. */
  centered?: boolean;
  children: ReactNode;
}

/** The frame of every screen: safe areas, the banners, the keyboard, and a centred column on wide screens. */
export function Screen({
  header,
  footer,
  scroll = true,
  scrollRef,
  onScroll,
  centered,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const focused = useIsFocused();
  const bottomInset = use(AboveTabBarContext) ? 0 : insets.bottom;
  return (
    <AboveKeyboard
      role="main"
      bottomInset={bottomInset}
      // On the web a tab that was left stays in the page, where the Tab key would still reach it.
      style={[styles.page, Platform.OS === 'web' && !focused && styles.left]}
    >
      <View
        style={[
          styles.fill,
          { paddingTop: insets.top, paddingBottom: bottomInset, paddingLeft: insets.left, paddingRight: insets.right },
        ]}
      >
        <OfflineBanner />
        <UpdateBanner />
        {header}
        {scroll ? (
          <FormScrollView
            {...keyboardScroll}
            ref={scrollRef}
            onScroll={onScroll}
            scrollEventThrottle={50}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, centered && styles.centered]}
          >
            {children}
          </FormScrollView>
        ) : (
          <View style={[styles.fill, column]}>{children}</View>
        )}
        {!!footer && (
          <View style={styles.footerRule}>
            <View style={styles.footer}>{footer}</View>
          </View>
        )}
      </View>
    </AboveKeyboard>
  );
}

const invisible: object = { visibility: 'hidden' };

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  left: invisible,
  fill: { flex: 1 },
  content: { ...column, flexGrow: 1, gap: space.xl, padding: size.gutter, paddingBottom: space.section },
  centered: { maxWidth: size.narrowColumn, justifyContent: 'center', padding: space.xxl },
  footerRule: { borderTopWidth: 1, borderTopColor: colors.rule },
  footer: { ...column, gap: space.sm, paddingHorizontal: size.gutter, paddingVertical: space.md },
}));
