import { checkFileCount, valueAs } from '@form-approval/core';
import { useState } from 'react';

import { takeInFile, type PickedFile } from '@/components/files/take-in-file';

import { inputName, valueAt, type Address } from './form-store';
import { useFormStore, useOpenForm } from './use-open-form';

interface Attaching {
  attach: (picked: PickedFile[]) => Promise<void>;
  detach: (id: string) => void;
  busy: boolean;
  /** Why files of the last batch were left out. */
  problem: string | undefined;
}

const idsIn = (value: unknown): string[] => valueAs('attachment', value) ?? [];

/** Adds files to an attachment field one by one, so that each is in the draft as soon as it is on the device. */
export function useAttaching(address: Address): Attaching {
  const store = useFormStore();
  const { change, visit, awaitValue } = store.getState();
  const busy = useOpenForm(({ pending }) => inputName(address) in pending);
  const [problem, setProblem] = useState<string>();

  async function attachOne(picked: PickedFile): Promise<string | undefined> {
    const state = store.getState();
    const tooMany = checkFileCount(idsIn(valueAt(state, state.content.values, address)).length + 1);
    const taken = tooMany ? { problem: tooMany } : await takeInFile(picked);
    if ('problem' in taken) return `“${picked.fileName}” was not attached. ${taken.problem}`;
    change(address, (ids) => [...idsIn(ids), taken.id], { files: { [taken.id]: taken.info } });
    return undefined;
  }

  async function attachAll(batch: PickedFile[]): Promise<boolean> {
    const problems = [];
    for (const picked of batch) problems.push(await attachOne(picked));
    setProblem(problems.filter(Boolean).join('\n') || undefined);
    return !problems.some(Boolean);
  }

  async function attach(batch: PickedFile[]): Promise<void> {
    const arrival = attachAll(batch);
    awaitValue(address, arrival);
    await arrival;
  }

  function detach(id: string): void {
    change(address, (ids) => idsIn(ids).filter((other) => other !== id));
    visit(address);
    setProblem(undefined);
  }

  return { attach, detach, busy, problem };
}
