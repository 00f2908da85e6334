import {
  copyValues,
  describeCell,
  displayAnswer,
  isBlank,
  problemWith,
  summarizeRow,
  type Field,
  type ResolvedFields,
  type Values,
} from '@form-approval/core';
import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radius, size, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

import { FieldInput } from './field-input';
import { nameOfRow, type FormState } from './form-state';
import { RowHeading } from './row-heading';
import { ScrollTarget } from './scroll-target';
import { useFormDisplay } from './use-form-display';
import { useFormStore, useOpenForm } from './use-open-form';

const NO_ROW: ResolvedFields = { typed: {}, shown: [], values: {}, requiredKeys: [], failedChecks: {} };

interface TableRowProps {
  table: Field;
  id: number;
  index: number;
  canCopy: boolean;
}

function rowAt({ resolved }: FormState, table: Field, index: number): ResolvedFields {
  return resolved.rows[table.key]?.[index] ?? NO_ROW;
}

/** A row's card. Its top and its cells listen to the form separately, so that typing renders little. */
export const TableRow = memo(function TableRow({ open, ...row }: TableRowProps & { open: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollTarget name={nameOfRow(row.table.key, row.id)} style={styles.card}>
      <RowTop {...row} open={open} />
      {open && <RowCells {...row} />}
    </ScrollTarget>
  );
});

function RowTop({ table, id, index, open }: TableRowProps & { open: boolean }): ReactElement {
  const styles = useStyles();
  const { openRow } = useFormStore().getState();
  return (
    <Touchable aria-expanded={open} onPress={() => openRow(table.key, open ? undefined : id)} style={styles.top}>
      {open ? <RowHeading index={index} /> : <RowDigest table={table} id={id} index={index} />}
      <Icon name={open ? 'expand-less' : 'expand-more'} size={22} color="muted" />
    </Touchable>
  );
}

/** A closed row in two lines. */
function RowDigest({ table, id, index }: Omit<TableRowProps, 'canCopy'>): ReactElement {
  const rowName = nameOfRow(table.key, id);
  const row = useOpenForm((state) => rowAt(state, table, index));
  const refusal = useOpenForm(({ refused }) => Object.entries(refused).find(([name]) => name.startsWith(rowName))?.[1]);
  const display = useFormDisplay(table.columns ?? [], { table: table.key, id });

  const { shown, values } = row;
  const { title, amount, rest } = summarizeRow(shown, values);
  const textOf = (column: Field | undefined): string | undefined =>
    column && displayAnswer(column, values[column.key], display);
  const details = rest.map((column) => describeCell(column, values[column.key], display)).filter(Boolean);
  const problem = refusal ?? firstProblem(row);
  return (
    <RowHeading brief index={index} title={textOf(title)} amount={textOf(amount)}>
      {(!!problem || details.length > 0) && (
        <Text variant="small" color={problem ? 'danger' : 'muted'} numberOfLines={2}>
          {problem ?? details.join(' · ')}
        </Text>
      )}
    </RowHeading>
  );
}

function RowCells({ table, id, index, canCopy }: TableRowProps): ReactElement {
  const styles = useStyles();
  const store = useFormStore();
  const { key, columns = [] } = table;
  const shown = useOpenForm(useShallow((state) => rowAt(state, table, index).shown));
  const [asking, setAsking] = useState(false);
  const { insertRow, removeRow } = store.getState();
  const typed = (): Values => rowAt(store.getState(), table, index).typed;

  function remove(): void {
    if (columns.every((column) => isBlank(column.type, typed()[column.key]))) removeRow(key, id);
    else setAsking(true);
  }

  return (
    <View role="group" aria-label={`Row ${index + 1}`} style={styles.cells}>
      {shown.map((column) => (
        <FieldInput key={column.key} field={column} row={{ table: key, id }} />
      ))}
      <ButtonRow>
        <Button
          size="small"
          variant="grey"
          icon="content-copy"
          label="Duplicate"
          disabled={!canCopy}
          onPress={() => insertRow(key, index + 1, copyValues(columns, typed()))}
        />
        <Button size="small" variant="dangerTinted" icon="delete-outline" label="Remove" onPress={remove} />
      </ButtonRow>
      <ConfirmDialog
        destructive
        visible={asking}
        title={`Remove row ${index + 1}?`}
        message="What you entered in it will be lost."
        confirmLabel="Remove"
        onConfirm={() => removeRow(key, id)}
        onClose={() => setAsking(false)}
      />
    </View>
  );
}

/** Closing a row is leaving its cells, so what is wrong inside shows on the outside. */
function firstProblem(row: ResolvedFields): string | undefined {
  return row.shown.flatMap((column) => {
    const problem = problemWith(row, column);
    return problem ? `${column.label}: ${problem}` : [];
  })[0];
}

const useStyles = themedStyles((colors) => ({
  card: {
    marginBottom: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.raised,
  },
  top: { minHeight: size.touch, flexDirection: 'row', alignItems: 'flex-start', gap: space.xs, padding: space.md },
  cells: { gap: space.lg, padding: space.md, borderTopWidth: 1, borderTopColor: colors.rule },
}));
