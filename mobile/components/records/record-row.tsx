import { isClosed } from '@form-approval/core';
import type { RecordSummary } from '@form-approval/core/api';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { space } from '@/constants/theme';
import { useFontScale } from '@/hooks/use-font-scale';
import { useNow } from '@/hooks/use-now';
import { themedStyles } from '@/hooks/use-theme';
import { prefetchRecord } from '@/lib/cache/record-cache';
import { listNames } from '@/lib/format/list-names';
import { describeMoment, describeTimeSince } from '@/lib/format/time-words';

import { templateLook } from './categories';
import { RecordStatusPill, UrgentPill } from './record-pills';
import { StepBar } from './step-bar';
import { useKeyValuesLine } from './use-key-values';

/** With less room than this, the pill goes below the title. */
const NARROWEST_TITLE = 120;

interface RecordRowProps {
  record: RecordSummary;
  /** `mine` says who has the form, and the others say who sent it. */
  view: 'todo' | 'mine' | 'browse';
}

function whereabouts(
  { status, setAside, holders, holderCount, waitingSince, closedAt, updatedAt }: RecordSummary,
  now: number,
): string {
  if (setAside) return 'Set aside';
  if (status === 'returned') return `Back with you since ${describeMoment(updatedAt, now)}`;
  if (!waitingSince) return `Closed ${describeMoment(closedAt ?? updatedAt, now)}`;
  if (holders.length === 0) return 'Waiting for an approver to be named';
  const names = holders.map(({ name }) => name);
  return `With ${listNames(names, 'and', holderCount)} for ${describeTimeSince(waitingSince, now)}`;
}

function origin({ applicant, submittedAt, updatedAt }: RecordSummary, now: number): string {
  return `${applicant.name} · ${describeMoment(submittedAt ?? updatedAt, now)}`;
}

/** Opens Form Detail, or Form Fill for the user's own returned form. */
export function RecordRow({ record, view }: RecordRowProps): ReactElement {
  const { id, status } = record;
  const styles = useStyles();
  const now = useNow();
  const fontScale = useFontScale();
  const keyValues = useKeyValuesLine(record.keyValues, record.currency);
  const urgent = record.urgent && !isClosed(record) && <UrgentPill />;
  const toFill = view === 'mine' && status === 'returned';
  return (
    <Touchable
      onPressIn={() => prefetchRecord(id)}
      onPress={() => router.push(toFill ? `/fill/${id}` : `/records/${id}`)}
      style={styles.row}
    >
      <IconTile {...templateLook(record)} />
      <View style={styles.words}>
        <View style={styles.titleLine}>
          <Text variant="strong" numberOfLines={2} style={[styles.title, { flexBasis: NARROWEST_TITLE * fontScale }]}>
            {record.title}
          </Text>
          {view === 'todo' ? urgent : <RecordStatusPill status={status} />}
        </View>
        {keyValues.length > 0 && (
          <Text variant="callout" numberOfLines={Math.round(fontScale)}>
            {keyValues}
          </Text>
        )}
        <Text variant="small" color="muted" numberOfLines={4}>
          {view === 'mine' ? whereabouts(record, now) : origin(record, now)}
        </Text>
        <View style={styles.footLine}>
          <StepBar steps={record.steps} />
          <Text variant="caption" color="muted" style={styles.serial}>
            {record.serialNo}
          </Text>
          {view !== 'todo' && urgent}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    gap: space.md,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  words: { flex: 1, gap: 1 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: 2 },
  title: { flexGrow: 1, flexShrink: 1 },
  serial: { flexGrow: 1 },
  footLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm, marginTop: 3 },
}));
