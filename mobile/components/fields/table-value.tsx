import {
  changedFields,
  compareRows,
  displayAnswer,
  kindOf,
  rowsOf,
  shownAsSubmitted,
  summarizeRow,
  withinRow,
  type ComparedRow,
  type Field,
  type Values,
} from '@form-approval/core';
import { memo, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { LabelValue } from '@/components/ui/label-value';
import { StatusPill } from '@/components/ui/status-pill';
import { Text } from '@/components/ui/text';
import { radius, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

import { partsOf } from './by-type';
import { FieldValue } from './field-value';
import type { ValueContext, ValueProps } from './parts';
import { RowHeading } from './row-heading';
import { useGrowingCount } from './use-growing-count';

const MARKS = {
  added: { label: 'Added', tone: 'success' },
  changed: { label: 'Changed', tone: 'warning' },
  removed: { label: 'Removed', tone: 'danger' },
} as const;

/** Given the form's values of the round before, it marks the rows that differ from it. */
export function TableValue({ field, value, context, previous }: ValueProps & { previous?: Values }): ReactElement {
  const styles = useStyles();
  // Long tables mount in many steps, and none should compare the rows again.
  const rows = useMemo(() => {
    const now = rowsOf(field, value);
    return previous
      ? compareRows(field.columns ?? [], rowsOf(field, previous[field.key]), now)
      : now.map((cells, index) => ({ index, cells }));
  }, [field, value, previous]);
  const mounted = useGrowingCount(rows.length);
  return (
    <View style={styles.rows}>
      {rows.slice(0, mounted).map((row, at) => (
        <RowCard key={at} table={field} context={context} previous={previous} {...row} />
      ))}
    </View>
  );
}

interface RowCardProps extends ComparedRow {
  table: Field;
  context: ValueContext;
  previous: Values | undefined;
}

const RowCard = memo(function RowCard(props: RowCardProps): ReactElement {
  const { table, context: formContext, previous, index, cells, change, old } = props;
  const earlierContext = { ...formContext, answers: previous };
  const styles = useStyles();
  const { title, amount, rest } = summarizeRow(table.columns ?? [], cells);
  const context = withinRow(change === 'removed' ? earlierContext : formContext, table, cells);
  // An unticked box is an answer too, whether or not the row holds a value for it.
  const boxes = shownAsSubmitted(table.columns ?? [], cells).filter(({ type }) => kindOf(type).untouched !== undefined);
  const listed = (table.columns ?? []).filter((column) => rest.includes(column) || boxes.includes(column));
  const textOf = (column: Field | undefined): string | undefined =>
    column && displayAnswer(column, cells[column.key], context);
  return (
    <Card style={styles.card}>
      {change && <StatusPill {...MARKS[change]} />}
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
      {listed.length > 0 && <Cells columns={listed} cells={cells} context={context} />}
      {old && (
        <View style={styles.old}>
          <Text variant="captionStrong" color="warning">
            Before
          </Text>
          <Cells
            columns={changedFields(table.columns ?? [], old, cells)}
            cells={old}
            context={withinRow(earlierContext, table, old)}
          />
        </View>
      )}
    </Card>
  );
});

function Cells({ columns, cells, context }: { columns: Field[]; cells: Values; context: ValueContext }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.cells}>
      {columns.map((column) => (
        <View key={column.key} style={needsFullWidth(column) ? styles.wide : styles.cell}>
          <LabelValue label={column.label}>
            <FieldValue field={column} value={cells[column.key]} context={context} />
          </LabelValue>
        </View>
      ))}
    </View>
  );
}

function needsFullWidth({ type, multiline }: Field): boolean {
  return !!multiline || partsOf(type).width === 'wide';
}

const useStyles = themedStyles((colors) => ({
  rows: { gap: space.sm },
  card: { padding: space.md },
  captions: { flexDirection: 'row', justifyContent: 'space-between', gap: space.sm },
  caption: { flexShrink: 1 },
  cells: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  cell: { minWidth: '45%', maxWidth: '100%' },
  wide: { width: '100%' },
  old: { gap: space.sm, padding: space.md, borderRadius: radius.sm, backgroundColor: colors.warningTint },
}));
