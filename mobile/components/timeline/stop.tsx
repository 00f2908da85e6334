import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { StepLook } from '@/components/records/progress';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { radius, space } from '@/constants/theme';
import { themedStyles, usePalette } from '@/hooks/use-theme';

import { Appear } from './appear';

const NODE = 28;
const HALO = 5;

interface StopProps {
  title: string;
  /** What a screen reader calls it. */
  name: string;
  look: StepLook;
  number?: number;
  isCurrent?: boolean;
  /** The way on to the next stop. The last has none. */
  onward?: 'travelled' | 'ahead';
  children?: ReactNode;
}

/** One stop on the timeline: a node on the rail, and beside it what happened there. */
export function Stop({ title, name, look, number, isCurrent, onward, children }: StopProps): ReactElement {
  const styles = useStyles();
  const colors = usePalette();
  const { label, tone, icon } = look;
  const isSolid = tone !== 'neutral';
  const ground = isCurrent ? colors.accentFill : colors[tone];
  const ink = isCurrent ? 'onAccent' : isSolid ? 'page' : 'muted';
  return (
    <View role="listitem" aria-label={label ? `${name}: ${label}` : name} style={styles.stop}>
      <View aria-hidden style={styles.rail}>
        <Appear key={label} how="pop" style={[styles.halo, isCurrent && styles.currentHalo]}>
          <View style={[styles.node, isSolid && { borderColor: ground, backgroundColor: ground }]}>
            {icon ? (
              <Icon name={icon} size={16} color={ink} />
            ) : (
              <Text variant="captionStrong" color={ink} allowFontScaling={false}>
                {number}
              </Text>
            )}
          </View>
        </Appear>
        {onward && (
          <View style={styles.line}>
            {onward === 'travelled' && <Appear how="fillDown" style={styles.travelled} />}
          </View>
        )}
      </View>
      <View style={[styles.body, !!onward && styles.followed]}>
        <View style={styles.titleLine}>
          <Text variant="strong" color={isSolid ? 'text' : 'muted'} style={styles.title}>
            {title}
          </Text>
          {!!label && (
            <Text variant={isSolid ? 'smallStrong' : 'small'} color={isSolid ? tone : 'muted'}>
              {label}
            </Text>
          )}
        </View>
        {children}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  stop: { flexDirection: 'row', gap: space.sm, marginLeft: -HALO },
  rail: { alignItems: 'center' },
  halo: { padding: HALO, borderRadius: radius.pill },
  currentHalo: { backgroundColor: colors.accentTint },
  node: {
    width: NODE,
    height: NODE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.track,
  },
  line: { flex: 1, width: 3, minHeight: space.md, borderRadius: radius.pill, backgroundColor: colors.track },
  travelled: { flex: 1, borderRadius: radius.pill, backgroundColor: colors.success },
  body: { flex: 1, gap: space.sm, paddingTop: space.sm },
  followed: { paddingBottom: space.md },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  title: { flexGrow: 1, flexShrink: 1 },
}));
