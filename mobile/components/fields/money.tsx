import { chosenCurrency } from '@form-approval/core';
import type { ReactElement } from 'react';

import { number, NumberEditor } from './number';
import type { EditorProps, FieldParts } from './parts';
import { useFormDisplay } from './use-form-display';

function MoneyEditor(props: EditorProps): ReactElement {
  const { currency, answers } = useFormDisplay([props.field], props.address.row);
  return <NumberEditor {...props} currency={chosenCurrency(props.field, answers) ?? currency} />;
}

export const money: FieldParts = { ...number, Editor: MoneyEditor };
