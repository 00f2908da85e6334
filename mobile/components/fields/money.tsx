import type { ReactElement } from 'react';

import { useDisplayContext } from '@/hooks/use-display-context';

import { NumberEditor } from './number';
import type { EditorProps, FieldParts } from './parts';

function MoneyEditor(props: EditorProps): ReactElement {
  return <NumberEditor {...props} currency={useDisplayContext().currency} />;
}

export const money: FieldParts = { Editor: MoneyEditor };
