import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { radius, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

interface RowHeadingProps {
  index: number;
  title?: string;
  amount?: string;
  /** Cuts a long title to one line. */
  brief?: boolean;
  /** Shown under the title. */
  children?: ReactNode;
}

/** The top of a table row's card: its number, what it is about and its amount. */
export function RowHeading({ index, title, amount, brief, children }: RowHeadingProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <Text variant="captionStrong" color="secondary" style={styles.number}>
        {index + 1}
      </Text>
      <View style={styles.words}>
        <View style={styles.line}>
          <Text variant="strong" numberOfLines={brief ? 1 : undefined} style={styles.title}>
            {title ?? `Row ${index + 1}`}
          </Text>
          {!!amount && <Text variant="strong">{amount}</Text>}
        </View>
        {children}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  heading: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
  number: {
    minWidth: 22,
    paddingHorizontal: space.xs,
    paddingVertical: 3,
    overflow: 'hidden',
    textAlign: 'center',
    borderRadius: radius.xs,
    backgroundColor: colors.fill,
  },
  words: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 96 },
}));
