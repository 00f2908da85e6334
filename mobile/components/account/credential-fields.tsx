import { PASSWORD_LENGTH } from '@form-approval/core';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { TextField, type TextFieldProps } from '@/components/ui/text-field';

type Props = Omit<TextFieldProps, 'label'> & { label?: string };

export function EmailField(props: Props): ReactElement {
  return (
    <TextField
      label="Work e-mail"
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function CodeField(props: TextFieldProps): ReactElement {
  // Codes are Latin letters and digits, whatever script the phone usually types.
  const keyboardType = Platform.OS === 'ios' ? 'ascii-capable' : undefined;
  return (
    <TextField
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      keyboardType={keyboardType}
      {...props}
    />
  );
}

export function PasswordField({ isNew, ...props }: Props & { isNew?: boolean }): ReactElement {
  const [shown, setShown] = useState(false);
  return (
    <TextField
      label="Password"
      help={isNew ? `At least ${PASSWORD_LENGTH.min} characters. A few words work well.` : undefined}
      secureTextEntry={!shown}
      passwordRules={isNew ? `minlength: ${PASSWORD_LENGTH.min}; maxlength: ${PASSWORD_LENGTH.max};` : undefined}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={shown ? 'visibility-off' : 'visibility'}
          label={shown ? 'Hide characters' : 'Show characters'}
          color="muted"
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
