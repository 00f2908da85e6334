import { checkValue, displayAnswer, normalizeValue, textShapeOf, valueAs, type Field } from '@form-approval/core';
import { useState, type ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';

import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { showToast } from '@/components/ui/toast';
import { Touchable } from '@/components/ui/touchable';
import { size } from '@/constants/theme';

import type { ComparandProps, EditorProps, FieldParts, ValueProps } from './parts';
import { keypadFor, linkFor } from './text-formats';
import { useNextKey } from './use-next-key';
import { useOpenForm } from './use-open-form';

/** A text that fits its format shows in that format's own spelling. Any other stays as it was typed. */
function tidy(field: Field, text: string): string {
  const shape = textShapeOf(field);
  const stored = String(normalizeValue(field, text));
  return shape?.fits(stored) ? (shape.display?.(stored) ?? stored) : text;
}

function TextEditor({ field, address, value, frame, onChange, onDone }: EditorProps): ReactElement {
  const locked = useOpenForm((state) => state.locked);
  const shape = textShapeOf(field);
  const multiline = field.multiline && !shape;
  const nextKey = useNextKey(address, multiline);
  // The text stays as typed until the user leaves. Rewriting it sooner would move the caret.
  const [typing, setTyping] = useState<string>();

  function edit(text: string): void {
    if (shape) setTyping(text);
    onChange(shape?.complete?.(text) ?? text);
  }

  return (
    <TextField
      {...frame}
      {...keypadFor(field)}
      {...nextKey}
      readOnly={locked}
      multiline={multiline}
      placeholder={field.mask && shape?.example}
      value={typing ?? tidy(field, valueAs('text', value) ?? '')}
      onChangeText={edit}
      onBlur={() => {
        setTyping(undefined);
        onDone();
      }}
    />
  );
}

function openLink(link: string): void {
  Linking.openURL(link).catch(() => showToast('No app on this device can open it.', { tone: 'warning' }));
}

/** Only a text that fits its format becomes a link, so no other scheme can be opened. */
function TextValue({ field, value, context }: ValueProps): ReactElement {
  const shown = displayAnswer(field, value, context);
  const link = !checkValue(field, value) && linkFor(field, shown);
  if (!link) return <Text selectable>{shown}</Text>;
  return (
    <Touchable role="link" style={styles.link} onPress={() => openLink(link)}>
      <Text color="accent">{shown}</Text>
    </Touchable>
  );
}

function TextComparand({ value, frame, onChange }: ComparandProps): ReactElement {
  return <TextField {...frame} value={String(value)} onChangeText={onChange} />;
}

const styles = StyleSheet.create({
  link: {
    minHeight: size.touch,
    minWidth: size.touch,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    justifyContent: 'center',
  },
});

export const text: FieldParts = { Editor: TextEditor, Value: TextValue, Comparand: TextComparand };
