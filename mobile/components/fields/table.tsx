import { countOf, LIMITS, type Field } from '@form-approval/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { FieldFrame } from '@/components/ui/field-frame';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/theme';

import { errorAt, isRequiredAt } from './form-state';
import { blockFlow, LongColumn } from './long-column';
import { photoColumnOf, PhotoRowButton } from './photo-row-button';
import { ScrollTarget } from './scroll-target';
import { TableRow } from './table-row';
import { useFormStore, useOpenForm } from './use-open-form';

const ROW_HEIGHT = 78;

/** A card per row. One is open at a time and the rest are a line each, so a long table stays short and quick. */
export const TableInput = memo(function TableInput({ field }: { field: Field }): ReactElement {
  const { key, label, help } = field;
  const { addRow } = useFormStore().getState();
  const rowIds = useOpenForm((state) => state.rowIds[key]) ?? [];
  const openId = useOpenForm((state) => state.openRows[key]);
  const error = useOpenForm((state) => errorAt(state, field, { key }));
  const required = useOpenForm((state) => isRequiredAt(state, field, { key }));
  const isFull = rowIds.length >= LIMITS.tableRows;
  const photoColumn = photoColumnOf(field);

  return (
    <ScrollTarget name={key} role="group" aria-label={label} style={blockFlow}>
      <View style={styles.top}>
        <FieldFrame label={label} required={required} help={help} error={error} />
      </View>
      <LongColumn
        items={rowIds}
        itemHeight={ROW_HEIGHT}
        keepIndex={rowIds.indexOf(openId ?? 0)}
        draw={(id, index) => (
          <TableRow key={id} table={field} id={id} index={index} open={id === openId} canCopy={!isFull} />
        )}
      />
      {isFull ? (
        <Text variant="small" color="muted">
          A table holds at most {countOf(LIMITS.tableRows, 'row')}.
        </Text>
      ) : (
        <ButtonRow>
          <Button
            variant="tinted"
            icon="add"
            label="Add row"
            accessibilityLabel={`Add row to ${label}`}
            onPress={() => addRow(field)}
          />
          {photoColumn && <PhotoRowButton table={field} column={photoColumn} />}
        </ButtonRow>
      )}
    </ScrollTarget>
  );
});

const styles = StyleSheet.create({ top: { paddingBottom: space.sm } });
