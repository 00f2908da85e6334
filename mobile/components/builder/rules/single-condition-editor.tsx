import {
  kindOf,
  NOBODY,
  opsFor,
  takesSetting,
  type ConditionOp,
  type Field,
  type FieldCondition,
  type RulePlace,
  type SingleCondition,
} from '@form-approval/core';
import type { ReactElement } from 'react';

import { ScopeEditor } from '@/components/builder/scope-editor';
import { fieldOptions, opWords } from '@/components/builder/words';
import { partsOf } from '@/components/fields/by-type';
import { Select } from '@/components/ui/select';

import { FormulaField } from './formula-field';

/** What a condition can test besides a field. No key has a space in it. */
const OTHER_SUBJECTS: { value: string; label: string; start: SingleCondition }[] = [
  { value: 'the applicant', label: 'Who is applying…', start: { applicantIn: NOBODY } },
  { value: 'a formula', label: 'A formula…', start: { formula: '' } },
];

/** With no field to test, a condition starts on the applicant. */
export function firstConditionOn(field: Field | undefined): SingleCondition {
  if (!field) return { applicantIn: NOBODY };
  const { operand } = kindOf(field.type);
  const op = operand === 'number' ? 'gt' : 'eq';
  return { field: field.key, op, value: operand === 'boolean' ? true : (field.options?.[0] ?? '') };
}

interface SingleConditionEditorProps {
  place: RulePlace;
  /** The fields that may be tested. */
  testable: readonly Field[];
  value: SingleCondition;
  error: string | undefined;
  onChange: (condition: SingleCondition) => void;
}

export function SingleConditionEditor(props: SingleConditionEditorProps): ReactElement {
  const { place, testable, value, error, onChange } = props;
  const tested = 'field' in value ? testable.find(({ key }) => key === value.field) : undefined;
  const subject = 'field' in value ? tested?.key : 'formula' in value ? 'a formula' : 'the applicant';

  function choose(chosen: string | undefined): void {
    if (chosen === subject) return;
    const other = OTHER_SUBJECTS.find((one) => one.value === chosen);
    onChange(other?.start ?? firstConditionOn(testable.find(({ key }) => key === chosen)));
  }

  return (
    <>
      <Select
        label="Field"
        options={[...fieldOptions(testable), ...OTHER_SUBJECTS]}
        value={subject}
        error={subject ? undefined : error}
        onChange={choose}
      />
      {'field' in value && tested && <Comparison tested={tested} value={value} error={error} onChange={onChange} />}
      {'applicantIn' in value && (
        <ScopeEditor
          title="Applicants"
          help="It holds for anyone chosen here."
          value={value.applicantIn}
          error={error}
          onChange={(applicantIn) => onChange({ applicantIn })}
        />
      )}
      {'formula' in value && (
        <FormulaField
          place={place}
          example="{Cost} / {Nights} > 200"
          value={value.formula}
          error={error}
          onChange={(formula) => onChange({ formula })}
        />
      )}
    </>
  );
}

function withOp(condition: FieldCondition, op: ConditionOp): FieldCondition {
  const values = [condition.value].flat().filter((value) => value !== '');
  return { ...condition, op, value: op === 'in' ? values : (values[0] ?? '') };
}

interface ComparisonProps extends Pick<SingleConditionEditorProps, 'error' | 'onChange'> {
  tested: Field;
  value: FieldCondition;
}

function Comparison({ tested, value, error, onChange }: ComparisonProps): ReactElement {
  const ops = opsFor(tested.type).filter(
    (op) => op !== 'in' || takesSetting(tested.type, 'options') || op === value.op,
  );
  const { Comparand } = partsOf(tested.type);
  return (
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
  );
}
