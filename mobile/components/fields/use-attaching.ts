import { checkFileCount, valueAs } from '@form-approval/core';
import { useState } from 'react';

import { takeInFile, type PickedFile } from '@/components/files/take-in-file';

import { inputName, valueAt, type Address } from './form-state';
import type { FormStore } from './form-store';
import { useFormStore, useOpenForm } from './use-open-form';

interface Attaching {
  attach: (picked: PickedFile[]) => Promise<void>;
  detach: (id: string) => void;
  busy: boolean;
  /** Why files of the last batch were left out. */
  problem: string | undefined;
}

const idsIn = (value: unknown): string[] => valueAs('attachment', value) ?? [];

/**
 * Adds files to an attachment field one by one, so that each is in the draft as soon as it is on the device. Gives why
 * any were left out.
 */
export function attachFiles(store: FormStore, address: Address, batch: PickedFile[]): Promise<string | undefined> {
  async function attachOne(picked: PickedFile): Promise<string | undefined> {
    const state = store.getState();
    const tooMany = checkFileCount(idsIn(valueAt(state, state.content.values, address)).length + 1);
    const taken = tooMany ? { problem: tooMany } : await takeInFile(picked);
    if ('problem' in taken) return `“${picked.fileName}” was not attached. ${taken.problem}`;
    state.change(address, (ids) => [...idsIn(ids), taken.id], { files: { [taken.id]: taken.info } });
    return undefined;
  }

  async function attachAll(): Promise<string | undefined> {
    const problems = [];
    for (const picked of batch) problems.push(await attachOne(picked));
    return problems.filter(Boolean).join('\n') || undefined;
  }

  const outcome = attachAll();
  store.getState().awaitValue(
    address,
    outcome.then((problem) => !problem),
  );
  return outcome;
}

export function useAttaching(address: Address): Attaching {
  const store = useFormStore();
  const { change, visit } = store.getState();
  const busy = useOpenForm(({ pending }) => inputName(address) in pending);
  const [problem, setProblem] = useState<string>();
  const attach = (batch: PickedFile[]): Promise<void> => attachFiles(store, address, batch).then(setProblem);

  function detach(id: string): void {
    change(address, (ids) => idsIn(ids).filter((other) => other !== id));
    visit(address);
    setProblem(undefined);
  }

  return { attach, detach, busy, problem };
}
