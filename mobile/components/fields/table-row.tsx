import {
  checkValues,
  copyValues,
  displayValue,
  isBlank,
  resolveForm,
  type Field,
  type Values,
} from '@form-approval/core';
import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radius, size, space } from '@/constants/theme';
import { useDisplayContext } from '@/hooks/use-display-context';
import { useOpenForm, useFormStore, useScrollTarget } from '@/hooks/use-open-form';
import { themedStyles } from '@/hooks/use-theme';
import { nameOf } from '@/stores/form';

import { FieldInput } from './field-input';
import { RowHeading } from './row-heading';
import { describeCell, summarizeRow } from './row-summary';

const NO_CELLS: Values = {};

interface TableRowProps {
  table: Field;
  id: number;
  index: number;
  open: boolean;
  canCopy: boolean;
}

export const TableRow = memo(function TableRow({ table, id, index, open, canCopy }: TableRowProps): ReactElement {
  const styles = useStyles();
  const { key, columns = [] } = table;
  const { openRow, insertRow, removeRow } = useFormStore().getState();
  const row = { table: key, id };
  const rowName = nameOf({ key: '', row });
  const typed = useOpenForm(({ content }) => (content.values[key] as Values[] | undefined)?.[index]) ?? NO_CELLS;
  const refusal = useOpenForm(({ refused }) => Object.entries(refused).find(([name]) => name.startsWith(rowName))?.[1]);
  const display = useDisplayContext(useOpenForm(({ content }) => content.people));
  const view = useScrollTarget(rowName);
  const [asking, setAsking] = useState(false);

  const { shown, values } = resolveForm(columns, typed);
  const { title, amount, rest } = summarizeRow(shown, values);
  const textOf = (column: Field | undefined): string | undefined =>
    column && displayValue(column.type, values[column.key], display);
  const details = rest.map((column) => describeCell(column, values[column.key], display)).filter(Boolean);
  const problem = open ? undefined : (refusal ?? firstProblem(columns, typed));
  const isEmpty = columns.every((column) => isBlank(column.type, typed[column.key]));

  return (
    <View ref={view} collapsable={false} style={[styles.card, !!problem && styles.invalid]}>
      <Touchable aria-expanded={open} onPress={() => openRow(key, open ? undefined : id)} style={styles.top}>
        <RowHeading brief index={index} title={textOf(title)} amount={textOf(amount)}>
          {!open && (!!problem || details.length > 0) && (
            <Text variant="small" color={problem ? 'danger' : 'muted'} numberOfLines={2}>
              {problem ?? details.join(' · ')}
            </Text>
          )}
        </RowHeading>
        <Icon name={open ? 'expand-less' : 'expand-more'} size={22} color="muted" />
      </Touchable>
      {open && (
        <View role="group" aria-label={`Row ${index + 1}`} style={styles.cells}>
          {shown.map((column) => (
            <FieldInput key={column.key} field={column} row={row} />
          ))}
          <ButtonRow>
            <Button
              size="small"
              variant="grey"
              icon="content-copy"
              label="Duplicate"
              disabled={!canCopy}
              onPress={() => insertRow(key, index + 1, copyValues(columns, typed))}
            />
            <Button
              size="small"
              variant="dangerTinted"
              icon="delete-outline"
              label="Remove"
              onPress={() => (isEmpty ? removeRow(key, id) : setAsking(true))}
            />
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
      )}
    </View>
  );
});

/** Closing a row is leaving its cells, so what is wrong inside shows on the outside. */
function firstProblem(columns: readonly Field[], typed: Values): string | undefined {
  const errors = checkValues(columns, typed);
  const column = columns.find(({ key }) => key in errors);
  return column && `${column.label}: ${errors[column.key] ?? ''}`;
}

const useStyles = themedStyles((colors) => ({
  card: {
    marginBottom: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.raised,
  },
  invalid: { borderColor: colors.danger },
  top: { minHeight: size.touch, flexDirection: 'row', alignItems: 'flex-start', gap: space.xs, padding: space.md },
  cells: { gap: space.lg, padding: space.md, borderTopWidth: 1, borderTopColor: colors.rule },
}));
