import type { ReactElement } from 'react';

import { FieldFrame } from '@/components/ui/field-frame';
import { Text } from '@/components/ui/text';

import type { EditorProps, FieldParts } from './parts';

function UnknownEditor({ frame }: EditorProps): ReactElement {
  return (
    <FieldFrame {...frame} errorHidden>
      <Text color="muted">Update the app to fill in this field.</Text>
    </FieldFrame>
  );
}

/** Stands in for a type that a newer server knows. */
export const unknown: FieldParts = { Editor: UnknownEditor };
