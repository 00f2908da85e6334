import { describeCell, displayAnswer, summarizeRow, type Field } from '@form-approval/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { FieldFrame } from '@/components/ui/field-frame';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/theme';

import { FieldInput } from './field-input';
import { errorAt } from './form-state';
import { blockFlow, LongColumn } from './long-column';
import { RowHeading } from './row-heading';
import { ScrollTarget } from './scroll-target';
import { useFormDisplay } from './use-form-display';
import { useOpenForm } from './use-open-form';

const ROW_HEIGHT = 170;

/** Someone else's table, in which an approver has columns. Every row is open, and none can be added or removed. */
export const StepRowsInput = memo(function StepRowsInput({ field }: { field: Field }): ReactElement {
  const { key, label } = field;
  const rowIds = useOpenForm((state) => state.rowIds[key]) ?? [];
  const faultyId = useOpenForm((state) => state.openRows[key]);
  const error = useOpenForm((state) => errorAt(state, field, { key }));
  return (
    <ScrollTarget name={key} role="group" aria-label={label} style={blockFlow}>
      <FieldFrame label={label} help={rowIds.length === 0 ? 'It has no rows.' : undefined} error={error} />
      <LongColumn
        items={rowIds}
        itemHeight={ROW_HEIGHT}
        keepIndex={rowIds.indexOf(faultyId ?? 0)}
        draw={(id, index) => <StepRow key={id} table={field} id={id} index={index} />}
      />
    </ScrollTarget>
  );
});

interface StepRowProps {
  table: Field;
  id: number;
  index: number;
}

const StepRow = memo(function StepRow({ table, id, index }: StepRowProps): ReactElement {
  const { key, columns = [] } = table;
  const row = { table: key, id };
  const { shown = [], values = {} } = useOpenForm(({ resolved }) => resolved.rows[key]?.[index]) ?? {};
  const display = useFormDisplay(columns, row);
  const given = columns.filter((column) => !shown.includes(column));
  const { title, amount, rest } = summarizeRow(given, values);
  const textOf = (column: Field | undefined): string | undefined =>
    column && displayAnswer(column, values[column.key], display);
  const details = rest.map((column) => describeCell(column, values[column.key], display)).filter(Boolean);

  return (
    <View role="group" aria-label={`Row ${index + 1}`} style={styles.row}>
      <Card style={styles.card}>
        <RowHeading index={index} title={textOf(title)} amount={textOf(amount)}>
          {details.length > 0 && (
            <Text variant="small" color="muted">
              {details.join(' · ')}
            </Text>
          )}
        </RowHeading>
        {shown.map((column) => (
          <FieldInput key={column.key} field={column} row={row} />
        ))}
      </Card>
    </View>
  );
});

const styles = StyleSheet.create({ row: { paddingTop: space.sm }, card: { gap: space.md, padding: space.md } });
