import { valueAs } from '@form-approval/core';
import type { ReactElement } from 'react';

import { NumberInput } from './number-input';
import { NumberSetting } from './number-setting';
import type { ComparandProps, EditorProps, FieldParts } from './parts';
import { useNextKey } from './use-next-key';
import { useOpenForm } from './use-open-form';

export function NumberEditor(props: EditorProps & { currency?: string }): ReactElement {
  const locked = useOpenForm((state) => state.locked);
  const nextKey = useNextKey(props.address);
  return <NumberInput {...props} locked={locked} nextKey={nextKey} />;
}

function NumberComparand({ value, frame, onChange }: ComparandProps): ReactElement {
  return <NumberSetting {...frame} initial={valueAs('number', value)} onChange={onChange} />;
}

export const number: FieldParts = { Editor: NumberEditor, width: 'narrow', Comparand: NumberComparand };
