// What approvers have typed into their steps' fields. It outlasts the screen, the process and an expired session.
import { create } from 'zustand';

import type { FormContent } from '@/components/fields/form-state';
import { deviceMemory } from '@/lib/device/device-memory';
import { currentOwner } from '@/stores/session';

/** By owner, record and step. The values are only the step's own. */
type StepDrafts = Record<string, FormContent>;

/** Past this many, those typed longest ago are dropped. A colleague will have decided their steps. */
const MOST_KEPT = 50;

const useStepDrafts = create<{ drafts?: StepDrafts }>(() => ({}));
const memory = deviceMemory<StepDrafts>('step-drafts', {}, (drafts) => useStepDrafts.setState({ drafts }));
const restored = memory.read().then((drafts) => useStepDrafts.setState({ drafts }));

const entries = (): [string, FormContent][] => Object.entries(useStepDrafts.getState().drafts ?? {});
const isOwn = (place: string): boolean => place.startsWith(`${currentOwner()}/`);

async function replaceAll(kept: [string, FormContent][]): Promise<void> {
  useStepDrafts.setState({ drafts: Object.fromEntries(kept.slice(-MOST_KEPT)) });
  await memory.update(() => useStepDrafts.getState().drafts ?? {});
}

/** Until the device's storage has been read, a step's form would start blank. */
export function useAreStepDraftsRestored(): boolean {
  return useStepDrafts(({ drafts }) => drafts !== undefined);
}

export function findStepDraft(place: string): FormContent | undefined {
  return useStepDrafts.getState().drafts?.[place];
}

export function setStepDraft(place: string, content: FormContent | undefined): void {
  const others = entries().filter(([other]) => other !== place);
  void replaceAll(content ? [...others, [place, content]] : others);
}

export async function listStepDrafts(): Promise<FormContent[]> {
  await restored;
  return entries().flatMap(([place, content]) => (isOwn(place) ? content : []));
}

export async function eraseStepDrafts(): Promise<void> {
  await restored;
  await replaceAll(entries().filter(([place]) => !isOwn(place)));
}
