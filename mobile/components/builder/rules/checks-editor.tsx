import {
  columnKey,
  findField,
  LIMITS,
  type Check,
  type FieldPlace,
  type RulePlace,
  type TemplateDefinition,
} from '@form-approval/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { EditingProps } from '@/components/builder/open-template';
import { problemAt } from '@/components/builder/words';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { SwitchRow } from '@/components/ui/switch-row';
import { TextField } from '@/components/ui/text-field';
import { space } from '@/constants/theme';

import { FormulaField } from './formula-field';

interface ChecksEditorProps extends EditingProps {
  /** The key of the field that shows the messages, or `table.column`. */
  fieldKey: string;
  place: RulePlace;
}

/** The template's checks on one field. */
export function ChecksEditor({ editing, fieldKey, place }: ChecksEditorProps): ReactElement {
  const { checks = [] } = editing.definition;
  const own = checks.filter(({ field }) => field === fieldKey);
  const setChecks = (next: Check[]): void => editing.change({ checks: next.length > 0 ? next : undefined });
  const add = (): void => setChecks([...checks, { formula: '', message: '', field: fieldKey }]);
  const remove = (...gone: Check[]): void => setChecks(checks.filter((check) => !gone.includes(check)));
  const isFull = checks.length >= LIMITS.checksPerTemplate;

  function drawCheck(check: Check): ReactElement {
    const index = checks.indexOf(check);
    const set = (changes: Partial<Check>): void =>
      setChecks(checks.map((one) => (one === check ? { ...check, ...changes } : one)));
    return (
      <Card key={index} style={styles.check}>
        <FormulaField
          place={place}
          example="{Advance} <= {Total}"
          value={check.formula}
          error={problemAt(editing.problems, `checks.${index}.formula`)}
          onChange={(formula) => set({ formula })}
        />
        <TextField
          label="Message"
          help="Shown on this field while the formula is false."
          maxLength={LIMITS.textLength}
          value={check.message}
          error={problemAt(editing.problems, `checks.${index}.message`)}
          onChangeText={(message) => set({ message })}
        />
        {own.length > 1 && (
          <Button size="small" variant="dangerTinted" label="Remove check" onPress={() => remove(check)} />
        )}
      </Card>
    );
  }

  return (
    <>
      <SwitchRow
        label="Accept only if…"
        help="Checks it against other fields, with a message of your own."
        value={own.length > 0}
        disabled={isFull && own.length === 0}
        onChange={(on) => (on ? add() : remove(...own))}
      />
      {own.map(drawCheck)}
      {own.length > 0 && !isFull && (
        <Button size="small" variant="tinted" icon="add" label="Add a check" onPress={add} />
      )}
    </>
  );
}

/** Where the problems of the checks on a field, or on any of its columns, are found. */
export function checkPathsOn({ checks = [] }: TemplateDefinition, { key, table }: FieldPlace): string[] {
  const fieldKey = table ? columnKey(table, key) : key;
  return checks.flatMap(({ field }, index) => (`${field}.`.startsWith(`${fieldKey}.`) ? `checks.${index}` : []));
}

/** A program can save a check for a field that does not exist, and no field's screen would show it. */
export function StrayChecks({ editing: { definition, change } }: EditingProps): ReactElement | null {
  const { fields, checks = [] } = definition;
  const kept = checks.filter(({ field }) => findField(fields, field));
  if (kept.length === checks.length) return null;
  return (
    <>
      <Notice tone="danger" message="A check belongs to a field that this form does not have." />
      <Button size="small" variant="dangerTinted" label="Remove that check" onPress={() => change({ checks: kept })} />
    </>
  );
}

const styles = StyleSheet.create({ check: { gap: space.lg } });
