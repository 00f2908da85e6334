import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { column, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import { goBack } from '@/lib/navigation';

import { IconButton } from './icon-button';
import { Text } from './text';

interface HeaderProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** IconButtons at the end. */
  actions?: ReactNode;
}

export function Header({ title, subtitle, onBack = goBack, actions }: HeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.rule}>
      <View style={styles.row}>
        <IconButton icon="arrow-back" label="Back" onPress={onBack} />
        <View style={styles.titles}>
          <Text role="heading" variant="headerTitle" numberOfLines={2} maxFontSizeMultiplier={1.5}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="caption" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.5}>
              {subtitle}
            </Text>
          )}
        </View>
        {actions}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  rule: { borderBottomWidth: 1, borderBottomColor: colors.rule },
  row: { ...column, minHeight: 56, flexDirection: 'row', alignItems: 'center', padding: space.xs },
  titles: { flex: 1, paddingHorizontal: space.xs },
}));
