import { groupBySection, isTable, type Field } from '@form-approval/core';
import type { FormWarning } from '@form-approval/core/api';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { ChecklistInput } from '@/components/fields/checklist';
import { FieldInput } from '@/components/fields/field-input';
import { blockFlow, LongColumn } from '@/components/fields/long-column';
import { SectionHeading } from '@/components/fields/section-heading';
import { StepRowsInput } from '@/components/fields/step-rows';
import { TableInput } from '@/components/fields/table';
import { useOpenForm } from '@/components/fields/use-open-form';
import { WarningNotice, warningsOn } from '@/components/fields/warning-notice';
import { space } from '@/constants/theme';

const FIELD_HEIGHT = 100;

interface FieldColumnProps {
  fields: readonly Field[];
  warnings?: readonly FormWarning[];
  /** Whether the sections show their headings. */
  headed?: boolean;
}

/** The inputs for those of these fields that the open form shows. */
export function FieldColumn({ fields, warnings, headed = true }: FieldColumnProps): ReactElement {
  const shown = useOpenForm(useShallow(({ resolved }) => resolved.shown));
  const targetKey = useOpenForm(({ target }) => target?.name.split('.')[0]);
  const headings = new Map(groupBySection(fields, shown).map((section) => [section.fields[0], section.heading]));
  const [first] = headings.keys();
  // Hidden fields keep their places, so that one coming into view moves no other to another block.
  return (
    <LongColumn
      items={fields}
      itemHeight={FIELD_HEIGHT}
      keepIndex={fields.findIndex(({ key }) => key === targetKey)}
      draw={(field) =>
        shown.includes(field) && (
          <Slot
            key={field.key}
            field={field}
            heading={headed ? headings.get(field) : undefined}
            isFirst={field === first}
            warnings={warningsOn(field, warnings)}
          />
        )
      }
    />
  );
}

interface SlotProps {
  field: Field;
  heading: string | undefined;
  isFirst: boolean;
  warnings: readonly FormWarning[] | undefined;
}

const Slot = memo(function Slot({ field, heading, isFirst, warnings }: SlotProps): ReactElement {
  const isOwn = useOpenForm(({ resolved }) => field.step === resolved.step);
  const OwnTable = field.fixedRows ? ChecklistInput : TableInput;
  const Table = isOwn ? OwnTable : StepRowsInput;
  return (
    <View style={[blockFlow, styles.spaced]}>
      {!!heading && (
        <View style={styles.spaced}>
          <SectionHeading title={heading} ruled={!isFirst} />
        </View>
      )}
      {isTable(field) ? <Table field={field} /> : <FieldInput field={field} />}
      {warnings && (
        <View style={styles.warning}>
          <WarningNotice warnings={warnings} />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({ spaced: { paddingBottom: space.xl }, warning: { paddingTop: space.md } });
