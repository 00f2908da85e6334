import { checkFileCount, valueAs } from '@form-approval/core';
import { useState } from 'react';

import { takeInFile, type PickedFile } from '@/lib/files/take-in-file';
import { valueAt, type Address } from '@/stores/form';

import { useFormStore } from './use-open-form';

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
  const { change, visit, countArrivals } = store.getState();
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string>();

  async function attachOne(picked: PickedFile): Promise<string | undefined> {
    const state = store.getState();
    const tooMany = checkFileCount(idsIn(valueAt(state, state.content.values, address)).length + 1);
    const taken = tooMany ? { problem: tooMany } : await takeInFile(picked);
    if ('problem' in taken) return `“${picked.fileName}” was not attached. ${taken.problem}`;
    change(address, (ids) => [...idsIn(ids), taken.id], { files: { [taken.id]: taken.info } });
    return undefined;
  }

  async function attach(batch: PickedFile[]): Promise<void> {
    setBusy(true);
    countArrivals(1);
    const problems = [];
    for (const picked of batch) problems.push(await attachOne(picked));
    countArrivals(-1);
    setBusy(false);
    setProblem(problems.filter(Boolean).join('\n') || undefined);
  }

  function detach(id: string): void {
    change(address, (ids) => idsIn(ids).filter((other) => other !== id));
    visit(address);
    setProblem(undefined);
  }

  return { attach, detach, busy, problem };
}
