import { useIsMutating, useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import type { FormStore } from '@/components/fields/form-store';
import { showToast } from '@/components/ui/toast';
import { useOnline } from '@/hooks/use-online';
import { describeError, fieldErrors, hasCode } from '@/lib/api/api-error';
import { refreshOpenLists } from '@/lib/cache/kept-lists';
import { haptic } from '@/lib/device/haptics';

import { findDraft, formOf, isWritten, updateDraft } from './draft-store';
import { keepBothVersions, saveDraft, submitDraft } from './draft-sync';

/** What stands in the way of an action: a value that is still on its way, or another device's version. */
type DraftDialog = 'pending' | 'versions';

export interface DraftActions {
  save: () => void;
  /** Saves this device's version as a draft of its own. */
  keepBoth: () => void;
  submit: () => void;
  /** Does not wait for values that are still on their way. */
  submitNow: () => void;
  saving: boolean;
  /** Why the last action failed, unless the fields say so themselves. */
  error: Error | undefined;
  retry: () => void;
  dialog: DraftDialog | undefined;
  showDialog: (dialog: DraftDialog | undefined) => void;
}

/** Save Draft and Submit. Both carry on if the user leaves the screen. */
export function useDraftActions(id: string, store: FormStore): DraftActions {
  const online = useOnline();
  const [dialog, setDialog] = useState<DraftDialog>();

  // The form also closes because its draft has gone, and Form Detail then speaks for itself.
  const hasLeft = useRef(false);
  useEffect(() => {
    hasLeft.current = false;
    return () => void (hasLeft.current = findDraft(id) !== undefined);
  }, [id]);

  function report(error: Error): void {
    if (hasCode(error, 'unauthenticated')) return;
    if (hasLeft.current) showToast(describeError(error), { tone: 'danger', title: 'Your form was not sent' });
    haptic('error');
    store.getState().showRefusals(fieldErrors(error));
    // The server may have worked with a newer list than the form shows.
    refreshOpenLists();
  }

  function reportConflict(): void {
    haptic('error');
    if (!hasLeft.current) setDialog('versions');
    else showToast('It was also changed on another device.', { tone: 'danger', title: 'Your form was not sent' });
  }

  async function saveOnDevice(draftId: string): Promise<void> {
    updateDraft(draftId, (draft) => ({ ...draft, isKept: true }));
    if (await isWritten(draftId)) showToast('Draft saved on this device');
  }

  async function saveEverywhere(draftId: string): Promise<void> {
    const result = await saveDraft(draftId);
    if (result.outcome === 'saved') {
      const problems = Object.values(result.missingFiles).join('\n');
      if (problems) showToast(problems, { tone: 'danger', title: 'A file was not saved' });
      else showToast('Draft saved');
      formOf(draftId).getState().showRefusals(result.missingFiles);
    } else if (result.outcome === 'conflict') {
      // A second draft beside a returned form could file it twice, so there the user chooses.
      if (findDraft(draftId)?.round) reportConflict();
      else await saveApart();
    }
  }

  const saveAs = online ? saveEverywhere : saveOnDevice;

  async function saveApart(): Promise<void> {
    const ownId = await keepBothVersions(id);
    if (!hasLeft.current) router.replace(`/fill/${ownId}`);
    await saveAs(ownId);
  }

  const saving = useMutation({
    mutationKey: ['save', id],
    mutationFn: (place: 'in place' | 'apart') => (place === 'apart' ? saveApart() : saveAs(id)),
    onError: report,
  });
  const submitting = useMutation({
    mutationFn: () => submitDraft(id),
    onSuccess({ outcome }) {
      if (outcome === 'conflict') reportConflict();
      else {
        haptic('success');
        if (hasLeft.current) showToast('Your form was submitted');
      }
    },
    onError: report,
  });

  function clearLastAction(): void {
    setDialog(undefined);
    saving.reset();
    submitting.reset();
  }

  function save(): void {
    clearLastAction();
    saving.mutate('in place');
  }

  function keepBoth(): void {
    clearLastAction();
    saving.mutate('apart');
  }

  function submitNow(): void {
    clearLastAction();
    if (store.getState().validate()) submitting.mutate();
    else haptic('error');
  }

  function submit(): void {
    Keyboard.dismiss();
    if (Object.keys(store.getState().pending).length > 0) setDialog('pending');
    else submitNow();
  }

  const error = submitting.error ?? saving.error ?? undefined;
  return {
    save,
    keepBoth,
    submit,
    submitNow,
    // A save that was begun before this screen opened counts too.
    saving: useIsMutating({ mutationKey: ['save', id] }) > 0,
    error: Object.keys(fieldErrors(error)).length > 0 ? undefined : error,
    retry: submitting.error ? submit : save,
    dialog,
    showDialog: setDialog,
  };
}
