import {
  continueNumberEdit,
  readNumberEdit,
  readTypedNumber,
  startNumberEdit,
  writeTypedNumber,
  type Field,
  type NumberEdit,
} from '@form-approval/core';
import { useState, type ReactElement } from 'react';
import { Platform, type TextInputProps } from 'react-native';

import type { BareInputProps } from '@/components/ui/bare-input';
import { TextField } from '@/components/ui/text-field';
import { locale } from '@/lib/device/locale';

import type { EditorProps } from './parts';

/** The decimal pad has no minus key. */
const SIGNED_PAD: TextInputProps = {
  keyboardType: Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' } as const),
};

function keypadFor({ min = -1, decimals }: Field, isAmount: boolean): TextInputProps {
  if (isAmount) return { inputMode: 'decimal' };
  return min < 0 ? SIGNED_PAD : { inputMode: decimals === 0 ? 'numeric' : 'decimal' };
}

interface NumberInputProps extends Omit<EditorProps, 'address'> {
  /** Given for an amount. */
  currency?: string;
  locked?: boolean;
  nextKey?: BareInputProps;
}

/** Needs no open form around it. */
export function NumberInput(props: NumberInputProps): ReactElement {
  const { field, value, frame, currency, locked, nextKey, onChange, onDone } = props;
  const type = currency ? 'money' : 'number';
  // The text stays as typed until the user leaves. Then it shows the number that it was read as.
  const [typed, setTyped] = useState<{ edited: NumberEdit; read: unknown }>();
  // The form may change the value meanwhile, as it clears a rate when another currency is tapped.
  const typing = typed?.read === value ? typed?.edited : undefined;

  function edit(text: string): void {
    const edited = continueNumberEdit(typing ?? startNumberEdit(value, locale), text);
    const read = readNumberEdit(edited, (figures) => readTypedNumber(figures, type, locale, currency));
    setTyped({ edited, read });
    onChange(read);
    // More digits cannot mend this one, so it need not wait.
    if (field.max !== undefined && field.max >= 0 && Number(read) > field.max) onDone();
  }

  return (
    <TextField
      {...frame}
      {...keypadFor(field, !!currency)}
      {...nextKey}
      readOnly={locked}
      prefix={currency}
      autoCorrect={false}
      autoComplete="off"
      value={typing?.text ?? writeTypedNumber(value, locale)}
      onChangeText={edit}
      onBlur={() => {
        setTyped(undefined);
        onDone();
      }}
    />
  );
}
