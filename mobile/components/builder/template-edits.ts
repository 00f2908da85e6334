import { EVERYONE, NOBODY, type FieldPlace, type TemplateDefinition, type UnreadableNumber } from '@form-approval/core';
import { hashKey } from '@tanstack/react-query';
import { create } from 'zustand';

import { deviceMemory } from '@/lib/device/device-memory';
import { newId } from '@/lib/ids';
import { currentOwner, ownerKey, useMe } from '@/stores/session';

/** A minimum or a maximum that was typed and is no number, which a definition cannot hold. */
export interface UnreadableLimit extends FieldPlace {
  bound: 'min' | 'max';
  value: UnreadableNumber;
}

/** An admin's changes that the server does not have yet. */
export interface TemplateEdit {
  definition: TemplateDefinition;
  /** The working copy that they build on: 0 for a template that was never saved. */
  revision: number;
  /** Nothing is saved while there is one, or its field would have no limit. */
  unreadableLimits?: UnreadableLimit[];
  /** A save that was sent and has had no reply, so the server may or may not have it. */
  unanswered?: TemplateDefinition;
}

type EditsById = Record<string, TemplateEdit>;

const NONE: EditsById = {};

export const BLANK_TEMPLATE: TemplateDefinition = {
  name: '',
  description: '',
  category: 'admin',
  confidential: false,
  fields: [],
  route: [],
  useScope: EVERYONE,
  browseScope: NOBODY,
};

const useEdits = create<Record<string, EditsById>>(() => ({}));
const memory = deviceMemory<Record<string, EditsById>>('template-edits', {}, (edits) => useEdits.setState(edits, true));
void memory.read().then((kept) => useEdits.setState((madeSince) => ({ ...kept, ...madeSince })));

/** Like drafts, edits outlast the screen, the process and the session, and open only for their owner. */
export function useTemplateEdits(): EditsById {
  const owner = ownerKey(useMe());
  return useEdits((byOwner) => byOwner[owner]) ?? NONE;
}

export function editOf(id: string): TemplateEdit | undefined {
  return useEdits.getState()[currentOwner()]?.[id];
}

export function setEdit(id: string, edit: TemplateEdit | undefined): void {
  const owner = currentOwner();
  const { [id]: _replaced, ...others } = useEdits.getState()[owner] ?? NONE;
  useEdits.setState({ [owner]: edit ? { ...others, [id]: edit } : others });
  void memory.update(() => useEdits.getState());
}

/** Does nothing if the template has no edit. */
export function updateEdit(id: string, changes: Partial<TemplateEdit>): void {
  const edit = editOf(id);
  if (edit) setEdit(id, { ...edit, ...changes });
}

/** A blank template that nothing was put in is not listed, and is dropped when the next template is started. */
export function isUntouched({ definition, revision }: TemplateEdit): boolean {
  return revision === 0 && hashKey([definition]) === hashKey([BLANK_TEMPLATE]);
}

/** Gives the new template's id. */
export function startTemplate(source?: TemplateDefinition): string {
  const edits = Object.entries(useEdits.getState()[currentOwner()] ?? NONE);
  for (const [abandonedId] of edits.filter(([, edit]) => isUntouched(edit))) setEdit(abandonedId, undefined);

  const id = newId();
  const definition = source ? { ...source, name: `${source.name} (copy)` } : BLANK_TEMPLATE;
  setEdit(id, { definition, revision: 0 });
  return id;
}
