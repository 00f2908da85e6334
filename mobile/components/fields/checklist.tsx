import { answerColumnsOf, describeCell, fixedColumnsOf, linesOf, type Field, type Values } from '@form-approval/core';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { FieldFrame } from '@/components/ui/field-frame';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { size, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

import { FieldInput } from './field-input';
import { errorAt, inputName, type FormState } from './form-state';
import { blockFlow, LongColumn } from './long-column';
import { ScrollTarget } from './scroll-target';
import { useFormDisplay } from './use-form-display';
import { useFormStore, useOpenForm } from './use-open-form';

const LINE_HEIGHT = 90;

/** A table with fixed rows. Every line is open, so that answering one takes a single tap. */
export const ChecklistInput = memo(function ChecklistInput({ field }: { field: Field }): ReactElement {
  const { key, label, required, help } = field;
  const rowIds = useOpenForm((state) => state.rowIds[key]) ?? [];
  const openId = useOpenForm((state) => state.openRows[key]);
  const error = useOpenForm((state) => errorAt(state, field, { key }));
  return (
    <ScrollTarget name={key} role="group" aria-label={label} style={blockFlow}>
      <FieldFrame label={label} required={required} help={help} error={error} />
      <LongColumn
        items={linesOf(field)}
        itemHeight={LINE_HEIGHT}
        keepIndex={rowIds.indexOf(openId ?? 0)}
        draw={(line, index) => {
          const id = rowIds[index] ?? 0;
          return <Line key={id} table={field} line={line} id={id} index={index} whole={id === openId} />;
        }}
      />
    </ScrollTarget>
  );
});

interface LineProps {
  table: Field;
  line: Values;
  id: number;
  index: number;
  /** Shows the optional questions too. */
  whole: boolean;
}

const Line = memo(function Line({ table, line, id, index, whole }: LineProps): ReactElement {
  const styles = useStyles();
  const { openRow } = useFormStore().getState();
  const row = { table: table.key, id };
  const display = useFormDisplay(table.columns ?? [], row);
  const [title, ...details] = fixedColumnsOf(table, line).map((column) =>
    describeCell(column, line[column.key], display),
  );

  function columnsIn({ resolved }: FormState, every: boolean): Field[] {
    const cells = resolved.rows[table.key]?.[index];
    return cells ? answerColumnsOf(line, cells, every) : [];
  }
  const all = useOpenForm(useShallow((state) => columnsIn(state, true)));
  const asked = useOpenForm(useShallow((state) => columnsIn(state, whole)));
  // A note that is being emptied must not vanish under the user's hands.
  const editedKey = useOpenForm(
    ({ lastChanged }) => all.find(({ key }) => inputName({ key, row }) === lastChanged)?.key,
  );
  const [first, ...rest] = all.filter((column) => asked.includes(column) || column.key === editedKey);

  return (
    <View role="group" aria-label={title} style={styles.line}>
      <Text>{title}</Text>
      {details.length > 0 && (
        <Text variant="small" color="muted">
          {details.join(' · ')}
        </Text>
      )}
      <View style={styles.answer}>
        <View style={styles.first}>{first && <FieldInput labelHidden field={first} row={row} />}</View>
        {rest.length + 1 < all.length && (
          <IconButton
            icon="more-horiz"
            color="muted"
            label={`More for ${title ?? table.label}`}
            onPress={() => openRow(table.key, id)}
          />
        )}
      </View>
      {rest.map((column) => (
        <View key={column.key} style={styles.further}>
          <FieldInput field={column} row={row} />
        </View>
      ))}
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  line: { gap: 2, paddingTop: space.md, paddingBottom: space.sm, borderBottomWidth: 1, borderBottomColor: colors.rule },
  answer: { minHeight: size.touch, flexDirection: 'row', alignItems: 'flex-start' },
  first: { flex: 1 },
  further: { paddingVertical: space.xs },
}));
