import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { space } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface MenuRowProps {
  label: string;
  icon?: IconName;
  /** Takes the icon's place, such as an Avatar. */
  leading?: ReactNode;
  /** A muted line under the label. */
  detail?: string;
  /** Text or a view at the row's end. */
  value?: ReactNode;
  /** Without it the row only informs. */
  onPress?: () => void;
  /** A row of an action sheet: no rule and no chevron. */
  action?: boolean;
  destructive?: boolean;
  disabled?: boolean;
}

export function MenuRow(props: MenuRowProps): ReactElement {
  const { label, icon, leading, detail, value, onPress, action, destructive, disabled } = props;
  const styles = useStyles();
  const style = [styles.row, !action && styles.ruled];
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} size={22} color={destructive ? 'danger' : 'muted'} />)}
      <View style={styles.middle}>
        <View style={styles.words}>
          <Text color={destructive ? 'danger' : 'text'}>{label}</Text>
          {!!detail && (
            <Text variant="small" color="muted">
              {detail}
            </Text>
          )}
        </View>
        {typeof value === 'string' ? (
          <Text color="secondary" style={styles.value}>
            {value}
          </Text>
        ) : (
          value && <View>{value}</View>
        )}
      </View>
      {onPress && !action && <Icon name="chevron-right" size={22} color="muted" />}
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable onPress={onPress} disabled={disabled} style={style}>
      {content}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: 10 },
  ruled: { borderBottomWidth: 1, borderBottomColor: colors.rule },
  middle: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md, rowGap: 2 },
  words: { flexGrow: 1, maxWidth: '100%' },
  value: { maxWidth: '100%' },
}));
