import { useQuery } from '@tanstack/react-query';
import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, type ReactElement } from 'react';

import { DraftForm } from '@/components/fill/draft-form';
import { ErrorState } from '@/components/ui/error-state';
import { Header } from '@/components/ui/header';
import { LoadingState } from '@/components/ui/loading-state';
import { Screen } from '@/components/ui/screen';
import { FormCurrency } from '@/hooks/use-display-context';
import { mayBeOnServer } from '@/lib/drafts/draft';
import { inTurn } from '@/lib/drafts/in-turn';
import { openDraft } from '@/lib/drafts/open-draft';
import { catchUp } from '@/lib/drafts/reconcile';
import { goBack } from '@/lib/navigation';
import { cachedRecord } from '@/lib/record-cache';
import { findDraft, useDraft } from '@/stores/drafts';

/** `id` is the record's. With `template`, a blank form is started unless the device has a draft of that id. */
export default function FormFillScreen(): ReactElement {
  const { id, template: templateId } = useLocalSearchParams<{ id: string; template?: string }>();
  const template = useDraft(id, (draft) => draft?.template);
  const edition = useDraft(id, (draft) => draft?.edition);

  const opening = useQuery({
    queryKey: ['open draft', id],
    queryFn: () => openDraft(id, templateId).then(() => true),
    staleTime: Infinity,
    gcTime: 0,
  });

  // On opening, and whenever the app or the network comes back: has another device been at this form?
  useQuery({
    queryKey: ['check draft', id],
    async queryFn() {
      const draft = findDraft(id);
      if (draft && mayBeOnServer(draft)) await inTurn(id, () => catchUp(id));
      return true;
    },
    enabled: opening.isSuccess,
    gcTime: 0,
  });

  // A draft goes when its form has been submitted or deleted.
  const isGone = opening.isSuccess && !template;
  useFocusEffect(
    useCallback(() => {
      if (!isGone) return;
      if (cachedRecord(id)?.serialNo) router.dismissTo(`/records/${id}`);
      else goBack();
    }, [id, isGone]),
  );

  if (template) {
    return (
      <FormCurrency value={cachedRecord(id)?.snapshot?.currency}>
        <DraftForm key={`${id} ${String(edition)}`} id={id} template={template} />
      </FormCurrency>
    );
  }
  return (
    <Screen header={<Header title="Form" />}>
      {opening.error ? <ErrorState error={opening.error} onRetry={() => void opening.refetch()} /> : <LoadingState />}
    </Screen>
  );
}
