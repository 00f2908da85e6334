import { countOf, trimText, type Rewording } from '@form-approval/core';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TextField } from '@/components/ui/text-field';

interface OptionsEditorProps {
  initial: string[];
  error: string | undefined;
  onChange: (options: string[], rewording?: Rewording) => void;
}

const linesOf = (text: string): string[] => text.split('\n').map(trimText);

const isDistinctOption = (lines: string[], line: string): boolean =>
  line !== '' && lines.indexOf(line) === lines.lastIndexOf(line);

/** The line that an edit touched, unless it touched several, or added or removed one. */
function onlyChangedLine(before: string[], after: string[]): number | undefined {
  const changed = after.flatMap((line, index) => (line === before[index] ? [] : [index]));
  return before.length === after.length && changed.length === 1 ? changed[0] : undefined;
}

/** One option a line. Typing within a line rewords that option. */
export function OptionsEditor({ initial, error, onChange }: OptionsEditorProps): ReactElement {
  const [text, setText] = useState(initial.join('\n'));
  // What each line last said while it was an option of its own: on the way it may be empty, or the same as another.
  const lastWording = useRef(new Map<number, string>());

  function edit(typed: string): void {
    const [before, after] = [linesOf(text), linesOf(typed)];
    const wordings = lastWording.current;
    setText(typed);
    if (before.join('\n') === after.join('\n')) return;
    before.forEach((line, index) => isDistinctOption(before, line) && wordings.set(index, line));

    const index = onlyChangedLine(before, after);
    if (index === undefined) wordings.clear();
    const [from, to] = index === undefined ? [] : [wordings.get(index), after[index]];
    const isReworded = from && to && isDistinctOption(after, to) && !after.includes(from);
    onChange(after.filter(Boolean), isReworded ? { from, to } : undefined);
  }

  return (
    <TextField
      label="Options"
      help={`${countOf(linesOf(text).filter(Boolean).length, 'option')}, one on each line. You can paste a list.`}
      style={styles.box}
      multiline
      value={text}
      error={error}
      onChangeText={edit}
    />
  );
}

const styles = StyleSheet.create({ box: { minHeight: 192 } });
