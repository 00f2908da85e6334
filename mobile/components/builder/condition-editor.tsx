import { kindOf, opsFor, type Condition, type ConditionOp, type Field } from '@form-approval/core';
import type { ReactElement } from 'react';

import { partsOf } from '@/components/fields/by-type';
import { Card } from '@/components/ui/card';
import { Select, type Option } from '@/components/ui/select';
import { SwitchRow } from '@/components/ui/switch-row';
import { space } from '@/constants/theme';

import { nameOfField, opWords } from './words';

interface ConditionEditorProps {
  label: string;
  help: string;
  /** The fields that may be tested. */
  fields: readonly Field[];
  value: Condition | undefined;
  error: string | undefined;
  onChange: (condition: Condition | undefined) => void;
}

export function fieldOptions(fields: readonly Field[]): Option[] {
  return fields.map((field) => ({ value: field.key, label: nameOfField(field) }));
}

function firstConditionOn({ key, type, options }: Field): Condition {
  const { operand } = kindOf(type);
  const op = operand === 'number' ? 'gt' : 'eq';
  return { field: key, op, value: operand === 'boolean' ? true : (options?.[0] ?? '') };
}

function withOp(condition: Condition, op: ConditionOp): Condition {
  const values = [condition.value].flat().filter((value) => value !== '');
  return { ...condition, op, value: op === 'in' ? values : (values[0] ?? '') };
}

export function ConditionEditor({ label, help, fields, value, error, onChange }: ConditionEditorProps): ReactElement {
  const testable = fields.filter(({ type }) => opsFor(type).length > 0);
  const tested = testable.find(({ key }) => key === value?.field);
  const startOn = (field: Field | undefined): void => onChange(field && firstConditionOn(field));
  const ops = tested && opsFor(tested.type).filter((op) => op !== 'in' || tested.options || op === value?.op);
  const { Comparand } = tested ? partsOf(tested.type) : {};
  return (
    <>
      <SwitchRow
        label={label}
        help={testable.length > 0 ? help : 'There is no field to test yet.'}
        value={!!value}
        disabled={!value && testable.length === 0}
        onChange={(on) => startOn(on ? testable[0] : undefined)}
      />
      {value && (
        <Card style={{ gap: space.lg }}>
          <Select
            label="Field"
            options={fieldOptions(testable)}
            value={tested?.key}
            error={tested ? undefined : error}
            onChange={(chosen) => startOn(testable.find(({ key }) => key === chosen))}
          />
          {tested && ops && (
            <>
              <Select
                label="Comparison"
                options={ops.map((op) => ({ value: op, label: opWords(op, tested.type) }))}
                value={value.op}
                onChange={(op) => op && onChange(withOp(value, op))}
              />
              {Comparand && (
                <Comparand
                  key={tested.key}
                  field={tested}
                  multiple={value.op === 'in'}
                  value={value.value}
                  frame={{ label: 'Value', error }}
                  onChange={(next = '') => onChange({ ...value, value: next })}
                />
              )}
            </>
          )}
        </Card>
      )}
    </>
  );
}
