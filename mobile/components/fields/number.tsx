import {
  continueNumberEdit,
  readNumberEdit,
  readTypedNumber,
  startNumberEdit,
  writeTypedNumber,
  type NumberEdit,
} from '@form-approval/core';
import { useState, type ReactElement } from 'react';
import { Platform, type TextInputProps } from 'react-native';

import { TextField } from '@/components/ui/text-field';
import { locale } from '@/lib/device/locale';

import type { EditorProps, FieldParts } from './parts';
import { useOpenForm } from './use-open-form';

const DECIMAL_PAD: TextInputProps = { inputMode: 'decimal' };
/** The decimal pad has no minus key. */
const SIGNED_PAD: TextInputProps = {
  keyboardType: Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' } as const),
};

type NumberProps = Omit<EditorProps, 'address'> & { currency?: string };

/** Needs no open form around it. */
export function NumberInput(props: NumberProps & { locked?: boolean }): ReactElement {
  const { field, value, frame, currency, locked, onChange, onDone } = props;
  const type = field.type === 'money' ? 'money' : 'number';
  // The text stays as typed until the user leaves. Then it shows the number that it was read as.
  const [typing, setTyping] = useState<NumberEdit>();

  function edit(text: string): void {
    const edited = continueNumberEdit(typing ?? startNumberEdit(value, locale), text);
    const read = readNumberEdit(edited, (figures) => readTypedNumber(figures, type, locale, currency));
    setTyping(edited);
    onChange(read);
    // More digits cannot mend this one, so it need not wait.
    if (field.max !== undefined && field.max >= 0 && Number(read) > field.max) onDone();
  }

  return (
    <TextField
      {...frame}
      {...(type === 'money' || (field.min ?? -1) >= 0 ? DECIMAL_PAD : SIGNED_PAD)}
      readOnly={locked}
      prefix={currency}
      autoCorrect={false}
      autoComplete="off"
      value={typing?.text ?? writeTypedNumber(value, locale)}
      onChangeText={edit}
      onBlur={() => {
        setTyping(undefined);
        onDone();
      }}
    />
  );
}

export function NumberEditor(props: NumberProps): ReactElement {
  const locked = useOpenForm((state) => state.locked);
  return <NumberInput {...props} locked={locked} />;
}

export const number: FieldParts = { Editor: NumberEditor };
