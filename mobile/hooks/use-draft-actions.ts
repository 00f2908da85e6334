import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';

import { showToast } from '@/components/ui/toast';
import { describeError, fieldErrors, hasCode } from '@/lib/api-error';
import { saveDraft, submitDraft } from '@/lib/drafts/save-draft';
import { haptic } from '@/lib/haptics';
import { findDraft, isWritten, updateDraft } from '@/stores/drafts';
import type { FormStore } from '@/stores/form';

import { useOnline } from './use-online';

export interface DraftActions {
  save: () => void;
  submit: () => void;
  saving: boolean;
  submitting: boolean;
  /** Why the last action failed, unless the fields say so themselves. */
  error: Error | undefined;
  retry: () => void;
}

/** Save Draft and Submit. Both carry on if the user leaves the screen. */
export function useDraftActions(id: string, store: FormStore): DraftActions {
  const online = useOnline();

  // The form also closes because its draft has gone, and Form Detail then speaks for itself.
  const hasLeft = useRef(false);
  useEffect(() => {
    hasLeft.current = false;
    return () => void (hasLeft.current = findDraft(id) !== undefined);
  }, [id]);

  function report(error: Error): void {
    if (hasCode(error, 'unauthenticated')) return;
    // After these two the form opens afresh, without this footer's message.
    if (hasCode(error, 'template_changed', 'stale_revision')) showToast(error.message, { tone: 'warning' });
    else if (hasLeft.current) showToast(describeError(error), { tone: 'danger', title: 'Your form was not sent' });
    haptic('error');
    store.getState().showRefusals(fieldErrors(error));
  }

  async function saveOnDevice(): Promise<void> {
    updateDraft(id, findDraft(id)?.state === 'untouched' ? { state: 'changed' } : {});
    if (await isWritten(id)) showToast('Draft saved on this device');
  }

  async function saveEverywhere(): Promise<void> {
    await saveDraft(id);
    if (findDraft(id)) showToast('Draft saved');
  }

  const saving = useMutation({
    mutationKey: ['save', id],
    mutationFn: online ? saveEverywhere : saveOnDevice,
    onError: report,
  });
  const submitting = useMutation({
    mutationKey: ['submit', id],
    mutationFn: () => submitDraft(id),
    onSuccess() {
      haptic('success');
      if (hasLeft.current) showToast('Your form was submitted');
    },
    onError: report,
  });

  function save(): void {
    submitting.reset();
    saving.mutate();
  }

  function submit(): void {
    Keyboard.dismiss();
    saving.reset();
    submitting.reset();
    if (store.getState().validate()) submitting.mutate();
    else haptic('error');
  }

  // A submit that was begun before this screen opened counts too.
  const isSubmitting = useIsMutating({ mutationKey: ['submit', id] }) > 0;
  useEffect(() => store.setState({ locked: isSubmitting }), [store, isSubmitting]);

  const error = submitting.error ?? saving.error ?? undefined;
  return {
    save,
    submit,
    saving: useIsMutating({ mutationKey: ['save', id] }) > 0,
    submitting: isSubmitting,
    error: Object.keys(fieldErrors(error)).length > 0 ? undefined : error,
    retry: submitting.error ? submit : save,
  };
}
