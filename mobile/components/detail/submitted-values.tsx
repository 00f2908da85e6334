import { changedFields, keyValuesOf, lastEvent } from '@form-approval/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FormValues } from '@/components/fields/form-values';
import { useKeyValues } from '@/components/records/use-key-values';
import { Entry } from '@/components/timeline/entry';
import { personName, type RecordView } from '@/components/timeline/progress-words';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { radius, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import { describeMoment } from '@/lib/format/time-words';

import { submittedValuesOf, valuesOfEarlierRound } from './round-values';

/** On a form with this few values, everything is in sight already. */
const SHORT_FORM = 2;

/** The form as it was last submitted. For anyone but its applicant, who sent it and its key figures come first. */
export function SubmittedValues({ view }: { view: RecordView }): ReactElement {
  const { record, userId, now } = view;
  const { fields } = record.template;
  const styles = useStyles();
  const values = submittedValuesOf(record);
  const previous = valuesOfEarlierRound(record, record.round - 1);
  const changed = previous && changedFields(fields, previous, values).map(({ label }) => label);
  const keyValues = useKeyValues(keyValuesOf(fields, values, record.people), record.snapshot?.currency);
  const submittedAt = lastEvent(record, 'submitted')?.at;
  const list = <FormValues record={record} values={values} previous={previous} />;
  if (record.applicantId === userId) return <Section title="Details">{list}</Section>;

  return (
    <View style={styles.block}>
      <Entry
        title={personName(view, record.applicantId)}
        details={[
          record.snapshot?.departmentName,
          submittedAt && `${previous ? 'Resubmitted' : 'Submitted'} ${describeMoment(submittedAt, now)}`,
        ]}
      />
      {Object.keys(values).length > SHORT_FORM && keyValues.length > 0 && (
        <View style={styles.figures}>
          {keyValues.map(({ label, text }, index) => (
            <View key={index} style={styles.figure}>
              <Text variant="caption" color="secondary">
                {label}
              </Text>
              <Text variant="heading" numberOfLines={3}>
                {text}
              </Text>
            </View>
          ))}
        </View>
      )}
      {changed && (
        <Notice
          tone="warning"
          icon="edit"
          title={changed.length > 0 ? 'Changed since it was returned' : 'Nothing changed since it was returned'}
          message={changed.join(', ')}
        />
      )}
      {list}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  block: { gap: space.lg },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.fill,
  },
  figure: { flexGrow: 1, maxWidth: '100%', gap: 2 },
}));
