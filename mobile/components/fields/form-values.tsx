import {
  changedFields,
  groupBySection,
  hasSomethingToShow,
  isTable,
  shownAsSubmitted,
  unknownAsSubmitted,
  type Values,
} from '@form-approval/core';
import type { FormRecord } from '@form-approval/core/api';
import { Fragment, memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { LabelValue } from '@/components/ui/label-value';
import { StatusPill } from '@/components/ui/status-pill';
import { Text } from '@/components/ui/text';
import { radius, space } from '@/constants/theme';
import { useDisplayContext } from '@/hooks/use-display-context';
import { themedStyles } from '@/hooks/use-theme';
import { filesById } from '@/lib/files/file-info';

import { partsOf } from './by-type';
import { describeWhoEntered } from './entered-by';
import { FieldValue } from './field-value';
import type { ValueProps } from './parts';
import { SectionHeading } from './section-heading';
import { TableValue } from './table-value';

interface FormValuesProps {
  record: Pick<FormRecord, 'id' | 'template' | 'values' | 'people' | 'attachments' | 'snapshot' | 'steps' | 'round'>;
  /** Another round, with its values, in place of the record's own. */
  round?: number;
  values?: Values;
  /** The values of the round before. What differs from them is marked, with the old value beside the new. */
  previous?: Values;
}

/** A form's values, read-only: label over value, under their section headings. Blank ones are left out. */
export const FormValues = memo(function FormValues(props: FormValuesProps): ReactElement {
  const { id, template, people, attachments, snapshot, values: ownValues } = props.record;
  const { fields } = template;
  const styles = useStyles();
  const { round = props.record.round, values = ownValues, previous: before } = props;
  const shown = shownAsSubmitted(fields, values);
  // An approver must see that a total is missing, so it is not left out as a blank answer is.
  const unknown = unknownAsSubmitted(fields, values);
  const changed = before ? changedFields(fields, before, values) : [];
  const sections = groupBySection(fields, [
    ...shown.filter((one) => hasSomethingToShow(one, values[one.key]) || unknown.includes(one)),
    ...changed,
  ]);
  const display = useDisplayContext(people, snapshot?.currency);
  const context = { ...display, answers: values, files: filesById(attachments), recordId: id };

  return (
    <View style={styles.list}>
      {sections.map(({ heading, fields }, index) => (
        <Fragment key={index}>
          {!!heading && <SectionHeading title={heading} ruled={index > 0} />}
          {fields.map((field) => {
            const now = { field, context, value: values[field.key] };
            const whoEntered = describeWhoEntered(props.record, round, field, values).map((line) => (
              <Text key={line} variant="caption" color="secondary">
                {line}
              </Text>
            ));
            if (before && changed.includes(field)) {
              return <ChangedValue key={field.key} {...now} before={before} footnote={whoEntered} />;
            }
            return (
              <LabelValue key={field.key} label={field.label}>
                {isTable(field) ? <TableValue {...now} /> : <FieldValue {...now} />}
                {whoEntered}
              </LabelValue>
            );
          })}
        </Fragment>
      ))}
    </View>
  );
});

function ChangedValue({
  before,
  footnote,
  ...now
}: ValueProps & { before: Values; footnote: ReactNode }): ReactElement {
  const styles = useStyles();
  const { key, label, type } = now.field;
  const side = partsOf(type).width === 'narrow' ? styles.half : styles.whole;
  return (
    <View role="group" aria-label={`${label}, changed`} style={styles.changed}>
      <View style={styles.changedTop}>
        <Text variant="smallStrong" style={styles.changedLabel}>
          {label}
        </Text>
        <StatusPill label="Changed" tone="warning" />
      </View>
      {isTable(now.field) ? (
        <TableValue {...now} previous={before} />
      ) : (
        <View style={styles.sides}>
          <View style={side}>
            <LabelValue label="Before">
              <FieldValue {...now} value={before[key]} context={{ ...now.context, answers: before }} />
            </LabelValue>
          </View>
          <View style={side}>
            <LabelValue label="Now">
              <FieldValue {...now} />
            </LabelValue>
          </View>
        </View>
      )}
      {footnote}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  list: { gap: space.lg },
  changed: { gap: space.sm, padding: space.md, borderRadius: radius.md, borderWidth: 1, borderColor: colors.warning },
  changedTop: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  changedLabel: { flex: 1 },
  sides: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  half: { flexGrow: 1, flexBasis: 110 },
  whole: { width: '100%' },
}));
