import {
  checkCondition,
  opsFor,
  withoutPosition,
  type Condition,
  type Field,
  type RulePlace,
} from '@form-approval/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Segments } from '@/components/ui/segments';
import { SwitchRow } from '@/components/ui/switch-row';
import { space } from '@/constants/theme';

import { firstConditionOn, SingleConditionEditor } from './single-condition-editor';

interface ConditionEditorProps {
  label: string;
  help: string;
  place: RulePlace;
  /** The fields in reach, nearest first. */
  fields: readonly Field[];
  value: Condition | undefined;
  error: string | undefined;
  onChange: (condition: Condition | undefined) => void;
}

export function ConditionEditor({ label, help, fields, value, ...editor }: ConditionEditorProps): ReactElement {
  const testable = fields.filter(({ type }) => opsFor(type).length > 0);
  return (
    <>
      <SwitchRow
        label={label}
        help={help}
        value={!!value}
        onChange={(on) => editor.onChange(on ? firstConditionOn(testable[0]) : undefined)}
      />
      {value && <Combination {...editor} testable={testable} value={value} />}
    </>
  );
}

const COMBINATIONS = [
  { value: 'all', label: 'All of these' },
  { value: 'any', label: 'Any of these' },
] as const;

interface CombinationProps extends Pick<ConditionEditorProps, 'place' | 'error'> {
  testable: readonly Field[];
  value: Condition;
  onChange: (condition: Condition) => void;
}

/** A card for each condition. One that stands alone is stored as itself. */
function Combination({ value, error, onChange, ...around }: CombinationProps): ReactElement {
  const needed = 'any' in value ? 'any' : 'all';
  const parts = 'any' in value ? value.any : 'all' in value ? value.all : [value];

  function combine(next: Condition[], how: 'all' | 'any' = needed): void {
    const only = next.length === 1 ? next[0] : undefined;
    onChange(only ?? (how === 'any' ? { any: next } : { all: next }));
  }

  function drawPart(part: Condition, index: number): ReactElement {
    const editor = {
      ...around,
      error: error && parts.length > 1 ? withoutPosition(checkCondition(part, around.place) ?? '') || undefined : error,
      onChange: (changed: Condition) => combine(parts.map((one, at) => (at === index ? changed : one))),
    };
    // An input holds its own text, so the cards start afresh when one comes or goes.
    return (
      <Card key={`${index} of ${parts.length}`} style={styles.part}>
        {'all' in part || 'any' in part ? (
          <Combination {...editor} value={part} />
        ) : (
          <SingleConditionEditor {...editor} value={part} />
        )}
        {parts.length > 1 && (
          <Button
            size="small"
            variant="dangerTinted"
            label="Remove condition"
            onPress={() => combine(parts.filter((_, at) => at !== index))}
          />
        )}
      </Card>
    );
  }

  return (
    <View style={styles.parts}>
      {parts.length > 1 && (
        <Segments
          label="What must hold"
          options={COMBINATIONS}
          value={needed}
          onChange={(how) => combine(parts, how)}
        />
      )}
      {parts.map(drawPart)}
      <Button
        size="small"
        variant="tinted"
        icon="add"
        label="Add a condition"
        onPress={() => combine([...parts, firstConditionOn(around.testable[0])])}
      />
    </View>
  );
}

const styles = StyleSheet.create({ parts: { gap: space.md }, part: { gap: space.lg } });
