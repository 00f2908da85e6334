import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { space } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

export function SectionHeading({ title, ruled }: { title: string; ruled: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.heading, ruled && styles.ruled]}>
      <Text role="heading" aria-level={2} variant="headerTitle">
        {title}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  heading: { marginBottom: -space.xs },
  ruled: { marginTop: space.xs, paddingTop: space.xl, borderTopWidth: 1, borderTopColor: colors.rule },
}));
