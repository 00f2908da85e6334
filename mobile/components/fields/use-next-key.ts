import { answerColumnsOf, isBlank, isTable, kindOf, linesOf, type Field } from '@form-approval/core';
import { useEffect, useRef, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';

import type { BareInputProps } from '@/components/ui/bare-input';

import { findPage, pagesOf } from './form-pages';
import { inputName, isRequiredAt, valueAt, type Address, type FormState } from './form-state';
import { useFormStore, useOpenForm } from './use-open-form';

interface Input {
  field: Field;
  address: Address;
}

/** The cells that can be filled in: those of the open row, a checklist's answers, or an approver's in every row. */
function cellsOf({ rowIds, openRows, resolved }: FormState, table: Field): Input[] {
  const lines = linesOf(table);
  return (rowIds[table.key] ?? []).flatMap((id, index) => {
    const row = resolved.rows[table.key]?.[index];
    const isOpen = id === openRows[table.key] || table.step !== resolved.step;
    if (!row || (!table.fixedRows && !isOpen)) return [];
    const columns = table.fixedRows ? answerColumnsOf(lines[index] ?? {}, row, isOpen) : row.shown;
    return columns.map((field) => ({ field, address: { key: field.key, row: { table: table.key, id } } }));
  });
}

/** The next input on the page that is typed in. The way there stops at any other that still needs its answer. */
function findNext(state: FormState, from: Address): Input | undefined {
  const { shown, step } = state.resolved;
  const fields = step === undefined ? (findPage(pagesOf(state.fields, shown), state.pageId)?.fields ?? []) : shown;
  for (const field of fields.slice(fields.findIndex(({ key }) => key === (from.row?.table ?? from.key)))) {
    if (!shown.includes(field)) continue;
    const inputs = isTable(field) ? cellsOf(state, field) : [{ field, address: { key: field.key } }];
    const later = inputs.slice(inputs.findIndex(({ address }) => inputName(address) === inputName(from)) + 1);
    const next = later.find((input) => !input.field.computed && (isTyped(input.field) || isMissing(state, input)));
    if (next) return next;
  }
  return undefined;
}

function isTyped({ type }: Field): boolean {
  return kindOf(type).typed ?? false;
}

function isMissing(state: FormState, { field, address }: Input): boolean {
  return isRequiredAt(state, field, address) && isBlank(field.type, valueAt(state, state.content.values, address));
}

/** The props that let the keyboard's return key lead to an input, and on from it. In a paragraph that key stays a new line. */
export function useNextKey(address: Address, multiline = false): BareInputProps {
  const store = useFormStore();
  const ref = useRef<TextInput>(null);
  // The key's name is settled once, so that no keystroke has every input search the form.
  const [hasNext] = useState(() => !!findNext(store.getState(), address));
  const request = useOpenForm(({ target }) =>
    target?.typing && target.name === inputName(address) ? target : undefined,
  );
  useEffect(() => {
    if (!request) return;
    ref.current?.focus();
    // Otherwise the input would take the keyboard again whenever it came back into view.
    store.setState({ target: undefined });
  }, [request, store]);

  function goOn(): void {
    const next = findNext(store.getState(), address);
    const typing = !!next && isTyped(next.field);
    if (!typing) Keyboard.dismiss();
    if (next) store.setState({ target: { name: inputName(next.address), typing } });
  }

  if (multiline) return { ref };
  return { ref, enterKeyHint: hasNext ? 'next' : 'done', submitBehavior: 'submit', onSubmitEditing: goOn };
}
