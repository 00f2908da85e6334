import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

import { Dialog, type DialogProps } from './dialog';
import { Icon } from './icon';

/** A tick over a title. The children are its buttons. */
export function SuccessDialog(props: Omit<DialogProps, 'emblem'>): ReactElement {
  const styles = useStyles();
  const tick = (
    <View style={styles.disc}>
      <Icon name="check" size={36} color="onAccent" />
    </View>
  );
  return <Dialog {...props} emblem={tick} />;
}

const useStyles = themedStyles((colors) => ({
  disc: {
    alignSelf: 'center',
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accentFill,
  },
}));
