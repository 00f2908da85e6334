import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { radius, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

import { Appear } from './appear';

const LEAD = 32;

interface EntryProps {
  title: string;
  /** Short lines under the title, such as the time. */
  details: (string | false | undefined)[];
  /** An entry without one is a person's, and shows their initial. */
  icon?: IconName;
  quote?: string;
}

/** One thing that happened, with what was said about it. */
export function Entry({ title, details, icon, quote }: EntryProps): ReactElement {
  const styles = useStyles();
  return (
    <Appear style={styles.entry}>
      {icon ? (
        <View style={styles.icon}>
          <Icon name={icon} size={18} color="muted" />
        </View>
      ) : (
        <Avatar name={title} size={LEAD} />
      )}
      <View style={styles.words}>
        <Text variant={icon ? 'small' : 'smallStrong'} color={icon ? 'secondary' : 'text'}>
          {title}
        </Text>
        {details.filter(Boolean).map((detail, index) => (
          <Text key={index} variant="caption" color="muted">
            {detail}
          </Text>
        ))}
        {!!quote && (
          <View style={styles.bubble}>
            <Text variant="callout" selectable>
              {quote}
            </Text>
          </View>
        )}
      </View>
    </Appear>
  );
}

const useStyles = themedStyles((colors) => ({
  entry: { flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
  icon: { width: LEAD, height: 20, alignItems: 'center', justifyContent: 'center' },
  words: { flex: 1, marginTop: -1 },
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginTop: 6,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderTopLeftRadius: space.xs,
    backgroundColor: colors.fill,
  },
}));
