import {
  describeFunction,
  FieldNames,
  findMistake,
  FUNCTION_NAMES,
  kindOf,
  LIMITS,
  translateSpan,
  type RulePlace,
  type Span,
} from '@form-approval/core';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Chip, ChipGroup } from '@/components/ui/chip';
import { OptionSheet } from '@/components/ui/option-sheet';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { radius, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import { useListsFor } from '@/lib/cache/kept-lists';

import { SampleResult } from './sample-result';

const FUNCTIONS = FUNCTION_NAMES.map((name) => {
  const { usage, purpose } = describeFunction(name);
  return { value: `${name}()`, label: usage, detail: purpose };
});

/** Whether the text ends on a field inside a function's brackets, so that whatever comes next is another argument. */
const awaitsComma = (text: string): boolean => /[a-z]\([^()]*\{\}$/i.test(text.replace(/\{[^{}]*\}/g, '{}'));

interface FormulaFieldProps {
  place: RulePlace;
  /** Shown while the formula is empty. */
  example: string;
  /** With keys, as it is stored. */
  value: string;
  /** What Publish found. The field finds most mistakes itself, as they are typed. */
  error: string | undefined;
  onChange: (formula: string) => void;
}

/** A formula, typed and shown with the fields' labels. */
export function FormulaField({ place, example, value, error, onChange }: FormulaFieldProps): ReactElement {
  const styles = useStyles();
  const [typed, setTyped] = useState('');
  const [inserting, setInserting] = useState<'field' | 'function'>();
  const selection = useRef<Span>(undefined);
  const names = new FieldNames(place);
  // What was typed stays as it is, until the formula or a label changes under it.
  const text = names.toKeys(typed) === value ? typed : names.toLabels(value);
  const lists = useListsFor(place.fields);
  const mistake = value.trim() ? findMistake({ formula: value }, { ...place, lists }) : undefined;
  const fields = names.all
    .filter(({ field }) => field !== place.decides)
    .map(({ name, field }) => ({ value: `{${name}}`, label: name, detail: kindOf(field.type).name }));

  function edit(next: string): void {
    setTyped(next);
    onChange(names.toKeys(next));
  }

  function insert(piece: string): void {
    const { start, end } = selection.current ?? { start: text.length, end: text.length };
    const takesArguments = FUNCTIONS.some((one) => one.value === piece && one.label !== piece);
    const before = text.slice(0, start);
    const inserted = awaitsComma(before) ? `, ${piece}` : piece;
    const cursor = start + inserted.length - Number(takesArguments);
    selection.current = { start: cursor, end: cursor };
    setInserting(undefined);
    edit(before + inserted + text.slice(end));
  }

  return (
    <View style={styles.block}>
      <TextField
        label="Formula"
        help={value ? undefined : `As in a spreadsheet, such as ${example}`}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        maxLength={2 * LIMITS.formulaLength}
        style={styles.input}
        value={text}
        error={mistake?.message ?? error}
        onChangeText={edit}
        onSelectionChange={({ nativeEvent }) => (selection.current = nativeEvent.selection)}
      />
      {!!value.trim() && (
        <View style={styles.verdict}>
          {mistake ? (
            <MarkedText text={text} span={translateSpan(mistake.span, value, text)} />
          ) : (
            <SampleResult formula={value} place={place} lists={lists} names={names} />
          )}
        </View>
      )}
      <ChipGroup label="Insert">
        <Chip label="Field" accessibilityLabel="Insert a field" icon="add" onPress={() => setInserting('field')} />
        <Chip
          label="Function"
          accessibilityLabel="Insert a function"
          icon="add"
          onPress={() => setInserting('function')}
        />
      </ChipGroup>
      {inserting && (
        <OptionSheet
          title={`Insert a ${inserting}`}
          options={inserting === 'field' ? fields : FUNCTIONS}
          selected={[]}
          onPick={insert}
          onClose={() => setInserting(undefined)}
        />
      )}
    </View>
  );
}

/** The formula again, with its mistake marked. One that lies in what is missing at the end is marked with dots. */
function MarkedText({ text, span: { start, end } }: { text: string; span: Span }): ReactElement {
  const styles = useStyles();
  return (
    <Text variant="small" color="secondary">
      {text.slice(0, start)}
      <Text testID="formula-mistake" variant="smallStrong" color="danger" style={styles.marked}>
        {text.slice(start, end) || ' …'}
      </Text>
      {text.slice(end)}
    </Text>
  );
}

const useStyles = themedStyles((colors) => ({
  block: { gap: space.sm },
  input: { minHeight: 72 },
  verdict: { gap: space.xs, padding: space.md, borderRadius: radius.sm, backgroundColor: colors.fill },
  marked: { textDecorationLine: 'underline' },
}));
