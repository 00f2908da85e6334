import { isBlank, valueAs, type Point } from '@form-approval/core';
import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Dialog } from '@/components/ui/dialog';
import { FieldFrame, useControlStyles } from '@/components/ui/field-frame';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radius, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import { html, type Html } from '@/lib/print/html';

import type { EditorProps, FieldParts, ValueProps } from './parts';
import { SignatureInk, SignaturePad } from './signature-pad';
import { SIGNATURE_BOX, SIGNATURE_VIEW_BOX, signaturePath } from './signature-path';

/** The pad opens in a dialog. In the page, a thumb that meant to scroll would scribble on it. */
function SignatureEditor({ field, value, frame, onChange, onDone }: EditorProps): ReactElement {
  const control = useControlStyles();
  const styles = useStyles();
  const [signing, setSigning] = useState(false);
  const signed = isBlank('signature', value) ? undefined : valueAs('signature', value);

  function keep(strokes: Point[][]): void {
    onChange(isBlank('signature', { strokes }) ? undefined : { strokes });
  }

  function finish(): void {
    setSigning(false);
    onDone();
  }

  return (
    <FieldFrame {...frame}>
      <Touchable
        aria-label={`${field.label}: ${signed ? 'Signed' : 'Tap to sign'}`}
        style={[control.box, styles.trigger, !signed && styles.unsigned, !!frame.error && control.invalid]}
        onPress={() => {
          Keyboard.dismiss();
          setSigning(true);
        }}
      >
        {signed ? (
          <View style={styles.ink}>
            <SignatureInk strokes={signed.strokes} />
          </View>
        ) : (
          <>
            <Icon name="draw" color="accent" />
            <Text variant="strong" color="accent">
              Tap to sign
            </Text>
          </>
        )}
      </Touchable>
      {signing && <SigningDialog title={field.label} start={signed?.strokes ?? []} onChange={keep} onClose={finish} />}
    </FieldFrame>
  );
}

interface SigningDialogProps {
  title: string;
  start: Point[][];
  /** Called as each stroke ends, so that nothing drawn is lost with the app. */
  onChange: (strokes: Point[][]) => void;
  onClose: () => void;
}

function SigningDialog({ title, start, onChange, onClose }: SigningDialogProps): ReactElement {
  const [strokes, setStrokes] = useState(start);

  function change(next: Point[][]): void {
    setStrokes(next);
    onChange(next);
  }

  return (
    <Dialog visible holdsInput pinned title={title} message="Sign with your finger." onClose={onClose}>
      <SignaturePad strokes={strokes} onStroke={(stroke) => change([...strokes, stroke])} />
      <ButtonRow>
        <Button label="Clear" variant="grey" disabled={strokes.length === 0} onPress={() => change([])} />
        <Button label="Done" onPress={onClose} />
      </ButtonRow>
    </Dialog>
  );
}

function SignatureValue({ field, value }: ValueProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={`${field.label}: Signed`} style={[styles.ink, styles.framed]}>
      <SignatureInk strokes={valueAs('signature', value)?.strokes ?? []} />
    </View>
  );
}

function printSignature(value: unknown): Html {
  return html`<svg viewBox="${SIGNATURE_VIEW_BOX}" stroke-width="${SIGNATURE_BOX.pen}">
    <path d="${signaturePath(valueAs('signature', value)?.strokes ?? [])}" />
  </svg>`;
}

const useStyles = themedStyles((colors) => ({
  trigger: { minHeight: 80, justifyContent: 'center', gap: space.sm },
  unsigned: { borderStyle: 'dashed' },
  ink: { width: 220, maxWidth: '100%' },
  framed: { borderRadius: radius.sm, borderWidth: 1, borderColor: colors.rule, backgroundColor: colors.raised },
}));

export const signature: FieldParts = {
  Editor: SignatureEditor,
  Value: SignatureValue,
  width: 'wide',
  print: printSignature,
};
