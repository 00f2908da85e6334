import { EVERYONE, NOBODY, type TemplateDefinition } from '@form-approval/core';
import { create } from 'zustand';

import { deviceMemory } from '@/lib/device-memory';
import { newId } from '@/lib/ids';

import { currentOwner, ownerKey, useMe } from './session';

/** An admin's changes that the server does not have yet. */
export interface TemplateEdit {
  definition: TemplateDefinition;
  /** The working copy that they build on: 0 for a template that was never saved. */
  revision: number;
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

const memory = deviceMemory<Record<string, EditsById>>('template-edits', {});
const useEdits = create<Record<string, EditsById>>(() => ({}));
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

/** Gives the new template's id. */
export function startTemplate(source?: TemplateDefinition): string {
  const id = newId();
  const definition = source ? { ...source, name: `${source.name} (copy)` } : BLANK_TEMPLATE;
  setEdit(id, { definition, revision: 0 });
  return id;
}
