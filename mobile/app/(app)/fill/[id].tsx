import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, type ReactElement } from 'react';

import { DraftForm } from '@/components/drafts/draft-form';
import { useDraft } from '@/components/drafts/draft-store';
import { useOpenDraft } from '@/components/drafts/use-open-draft';
import { ErrorState } from '@/components/ui/error-state';
import { Header } from '@/components/ui/header';
import { LoadingState } from '@/components/ui/loading-state';
import { Screen } from '@/components/ui/screen';
import { cachedRecord } from '@/lib/cache/record-cache';
import { goBack } from '@/lib/navigation';

/** `id` is the record's. With `template`, a blank form is started unless the device has a draft of that id. */
export default function FormFillScreen(): ReactElement {
  const { id, template: templateId } = useLocalSearchParams<{ id: string; template?: string }>();
  const template = useDraft(id, (draft) => draft?.template);
  const opening = useOpenDraft(id, templateId);

  // A draft goes when its form has been submitted or deleted.
  const isGone = opening.isSuccess && !template;
  useFocusEffect(
    useCallback(() => {
      if (!isGone) return;
      if (cachedRecord(id)?.serialNo) router.dismissTo(`/records/${id}`);
      else goBack();
    }, [id, isGone]),
  );

  if (template) return <DraftForm key={id} id={id} template={template} />;
  return (
    <Screen header={<Header title="Form" />}>
      {opening.error ? <ErrorState error={opening.error} onRetry={() => void opening.refetch()} /> : <LoadingState />}
    </Screen>
  );
}
