import { opsFor, type Condition, type ConditionOp, type Field } from '@form-approval/core';
import type { ReactElement } from 'react';

import { PersonSelect } from '@/components/people/person-select';
import { Card } from '@/components/ui/card';
import { DayInput } from '@/components/ui/day-input';
import { MultiSelect } from '@/components/ui/multi-select';
import { Select, type Option } from '@/components/ui/select';
import { SwitchRow } from '@/components/ui/switch-row';
import { TextField } from '@/components/ui/text-field';
import { space } from '@/constants/theme';

import { NumberSetting } from './number-setting';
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
  const op = type === 'number' || type === 'money' ? 'gt' : 'eq';
  return { field: key, op, value: type === 'checkbox' ? true : (options?.[0] ?? '') };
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
              <Comparand
                key={tested.key}
                field={tested}
                condition={value}
                error={error}
                onChange={(next = '') => onChange({ ...value, value: next })}
              />
            </>
          )}
        </Card>
      )}
    </>
  );
}

interface ComparandProps {
  field: Field;
  condition: Condition;
  error: string | undefined;
  onChange: (value: Condition['value'] | undefined) => void;
}

const TICKS = [
  { value: 'true', label: 'ticked' },
  { value: 'false', label: 'not ticked' },
];

function Comparand({ field, condition: { op, value }, error, onChange }: ComparandProps): ReactElement {
  const frame = { label: 'Value', error };
  const text = String(value) || undefined;
  const options = field.options?.map((option) => ({ value: option, label: option }));
  if (options && op === 'in') {
    const values = [value]
      .flat()
      .map(String)
      .filter((one) => field.options?.includes(one));
    return <MultiSelect {...frame} options={options} values={values} onChange={onChange} />;
  }
  if (options) return <Select {...frame} options={options} value={text} onChange={onChange} />;

  switch (field.type) {
    case 'checkbox':
      return <Select {...frame} options={TICKS} value={text} onChange={(tick) => onChange(tick === 'true')} />;
    case 'number':
    case 'money':
      return <NumberSetting {...frame} initial={typeof value === 'number' ? value : undefined} onChange={onChange} />;
    case 'date':
      return <DayInput {...frame} value={text} onChange={onChange} />;
    case 'user':
      return <PersonSelect {...frame} value={text} onChange={onChange} />;
    default:
      return <TextField {...frame} value={text ?? ''} onChangeText={onChange} />;
  }
}
