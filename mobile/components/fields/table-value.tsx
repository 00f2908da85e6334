import { displayValue, rowsOf, type Field, type Values } from '@form-approval/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { LabelValue } from '@/components/ui/label-value';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/theme';
import { useGrowingCount } from '@/hooks/use-growing-count';

import { PARTS_BY_TYPE } from './by-type';
import { FieldValue } from './field-value';
import type { ValueContext, ValueProps } from './parts';
import { RowHeading } from './row-heading';
import { summarizeRow } from './row-summary';

export function TableValue({ field, value, context }: ValueProps): ReactElement {
  const rows = rowsOf(field, value);
  const mounted = useGrowingCount(rows.length);
  return (
    <View style={styles.rows}>
      {rows.slice(0, mounted).map((cells, index) => (
        <RowCard key={index} table={field} index={index} cells={cells} context={context} />
      ))}
    </View>
  );
}

interface RowCardProps {
  table: Field;
  index: number;
  cells: Values;
  context: ValueContext;
}

const RowCard = memo(function RowCard({ table, index, cells, context }: RowCardProps): ReactElement {
  const { title, amount, rest } = summarizeRow(table.columns ?? [], cells);
  const textOf = (column: Field | undefined): string | undefined =>
    column && displayValue(column.type, cells[column.key], context);
  return (
    <Card style={styles.card}>
      <RowHeading index={index} title={textOf(title)} amount={textOf(amount)}>
        <View style={styles.captions}>
          <Text variant="caption" color="muted" style={styles.caption}>
            {title?.label}
          </Text>
          <Text variant="caption" color="muted" style={styles.caption}>
            {amount?.label}
          </Text>
        </View>
      </RowHeading>
      {rest.length > 0 && (
        <View style={styles.cells}>
          {rest.map((column) => (
            <View key={column.key} style={needsFullWidth(column) ? styles.wide : styles.cell}>
              <LabelValue label={column.label}>
                <FieldValue field={column} value={cells[column.key]} context={context} />
              </LabelValue>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
});

function needsFullWidth({ type, multiline }: Field): boolean {
  return !!multiline || type === 'table' || PARTS_BY_TYPE[type].Value !== undefined;
}

const styles = StyleSheet.create({
  rows: { gap: space.sm },
  card: { padding: space.md },
  captions: { flexDirection: 'row', justifyContent: 'space-between', gap: space.sm },
  caption: { flexShrink: 1 },
  cells: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  cell: { minWidth: '45%', maxWidth: '100%' },
  wide: { width: '100%' },
});
