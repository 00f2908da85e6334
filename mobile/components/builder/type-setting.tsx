import { countOf, kindOf, withType, type Field, type FieldType } from '@form-approval/core';
import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';

import { TypeSelect } from './type-select';

/** What the field has that it would not have as the other type, or "". */
function describeLoss(field: Field, changed: Field): string {
  const loses = (setting: keyof Field): boolean => field[setting] !== undefined && changed[setting] === undefined;
  const { columns = [], options = [] } = field;
  return [
    loses('columns') && columns.length > 0 && countOf(columns.length, 'column'),
    loses('options') && options.length > 0 && countOf(options.length, 'option'),
    (loses('min') || loses('max') || loses('decimals')) && 'limits',
    loses('listId') && 'shared list',
    loses('computed') && 'calculation',
    (loses('format') || loses('mask')) && 'format',
    loses('currencyField') && 'currency',
    loses('templateIds') && 'choice of forms',
  ]
    .filter(Boolean)
    .join(' and ');
}

interface TypeSettingProps {
  field: Field;
  inTable: boolean;
  onChange: (field: Field) => void;
}

/** Changes a field's type, and asks first if that would drop any of its settings. */
export function TypeSetting({ field, inTable, onChange }: TypeSettingProps): ReactElement {
  const [proposed, setProposed] = useState<Field>();

  function propose(type: FieldType): void {
    const changed = withType(field, type);
    if (describeLoss(field, changed)) setProposed(changed);
    else onChange(changed);
  }

  return (
    <>
      <TypeSelect value={(proposed ?? field).type} inTable={inTable} onChange={propose} />
      {proposed && (
        <ConfirmDialog
          visible
          destructive
          title={`Change the type to ${kindOf(proposed.type).name}?`}
          message={`Its ${describeLoss(field, proposed)} will be removed.`}
          confirmLabel="Change"
          onConfirm={() => {
            setProposed(undefined);
            onChange(proposed);
          }}
          onClose={() => setProposed(undefined)}
        />
      )}
    </>
  );
}
