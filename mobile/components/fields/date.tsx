import type { ReactElement } from 'react';

import { DayInput } from '@/components/ui/day-input';

import type { EditorProps, FieldParts } from './parts';

/** A browser reports a year as it is typed, 0002 before 2027, so any text is handed back to the input. */
export function typedDay(value: unknown): string | undefined {
  return typeof value === 'string' ? value : undefined;
}

function DateEditor({ value, frame, onChange, onDone }: EditorProps): ReactElement {
  return <DayInput {...frame} value={typedDay(value)} onChange={onChange} onBlur={onDone} />;
}

export const date: FieldParts = { Editor: DateEditor };
