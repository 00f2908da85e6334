import { endingOf, type Values } from '@form-approval/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { FormValues } from '@/components/fields/form-values';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Icon } from '@/components/ui/icon';
import { LoadingState } from '@/components/ui/loading-state';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radius, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import { describeMoment } from '@/lib/format/time-words';

import { describeEnding, type RecordView } from './progress-words';
import { Timeline } from './timeline';
import { useLongerHistory } from './use-longer-history';

interface EarlierRoundProps {
  view: RecordView;
  round: number;
}

/** A round that was returned, folded to a line. It opens to its own timeline and values. */
export function EarlierRound({ view, round }: EarlierRoundProps): ReactElement {
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const ending = endingOf(view.record, round);
  return (
    <View style={styles.fold}>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.summary}>
        <Icon name="history" size={22} color="muted" />
        <View style={styles.words}>
          <Text variant="smallStrong">Round {round}</Text>
          {ending && (
            <Text variant="small" color="muted">
              {describeEnding(view, ending)} {describeMoment(ending.at, view.now)}
            </Text>
          )}
        </View>
        <Icon name={open ? 'expand-less' : 'expand-more'} color="muted" />
      </Touchable>
      {open && (
        <View style={styles.inside}>
          <Timeline view={view} round={round} />
          <Text variant="smallStrong">As submitted in round {round}</Text>
          <RoundValues view={view} round={round} />
        </View>
      )}
    </View>
  );
}

function RoundValues({ view: briefView, round }: EarlierRoundProps): ReactElement {
  const valuesIn = ({ record }: RecordView): Values | undefined =>
    record.earlierRounds.find((earlier) => earlier.round === round)?.values;
  const { view, error, retry } = useLongerHistory(briefView, valuesIn(briefView) ? undefined : { round });
  const values = valuesIn(view);
  if (values) return <FormValues record={view.record} round={round} values={values} />;
  return error ? <ErrorNotice error={error} onRetry={retry} /> : <LoadingState />;
}

const useStyles = themedStyles((colors) => ({
  fold: { marginTop: space.xs, borderRadius: radius.md, borderWidth: 1, borderColor: colors.rule },
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  words: { flex: 1 },
  inside: { gap: space.lg, padding: space.md, paddingTop: 0 },
}));
