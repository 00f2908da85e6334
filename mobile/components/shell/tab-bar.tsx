import type { Tabs } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { column, radius, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

const TABS: { name: string; label: string; icon: IconName }[] = [
  { name: 'todo', label: 'To Do', icon: 'inbox' },
  { name: 'my-forms', label: 'My Forms', icon: 'description' },
  { name: 'new', label: 'New', icon: 'add-circle' },
  { name: 'browse', label: 'Browse', icon: 'manage-search' },
  { name: 'me', label: 'Me', icon: 'person' },
];

const LARGEST_BADGE = 99;

type NavigatorProps = Parameters<NonNullable<ComponentProps<typeof Tabs>['tabBar']>>[0];

interface TabBarProps extends NavigatorProps {
  /** How many forms wait in each tab, by its route name. */
  badges?: Record<string, number | undefined>;
}

export function TabBar({ state, navigation, insets, badges }: TabBarProps): ReactElement {
  const styles = useStyles();
  const current = state.routes[state.index]?.name;
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" aria-label="Sections" style={styles.tabs}>
        {TABS.map(({ name, label, icon }) => {
          const selected = name === current;
          const badge = badges?.[name] ?? 0;
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={selected}
              aria-label={badge > 0 ? `${label}, ${badge} waiting` : label}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View style={[styles.pill, selected && styles.selectedPill]}>
                <Icon name={icon} color={selected ? 'accentFill' : 'onAccent'} />
                {badge > 0 && (
                  <View style={styles.badge}>
                    <Text variant="captionStrong" color="onAccent" allowFontScaling={false} centered>
                      {badge > LARGEST_BADGE ? `${LARGEST_BADGE}+` : badge}
                    </Text>
                  </View>
                )}
              </View>
              <Text variant="captionStrong" color="onAccent" numberOfLines={1} maxFontSizeMultiplier={1.1}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { backgroundColor: colors.accentFill },
  tabs: { ...column, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: space.sm, paddingBottom: space.xs },
  pill: { width: 52, height: 28, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  selectedPill: { backgroundColor: colors.onAccent },
  badge: {
    position: 'absolute',
    top: -5,
    left: 32,
    minWidth: 20,
    paddingHorizontal: space.xs,
    paddingVertical: 1,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.onAccent,
    backgroundColor: colors.badge,
  },
}));
