import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { FormStore } from '@/components/fields/form-store';
import { canShowWhole } from '@/components/fields/understood';
import { ProgressBar } from '@/components/files/progress-bar';
import { OnwardButton } from '@/components/fill/onward-button';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { ConnectHint } from '@/components/ui/connect-hint';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useOnline } from '@/hooks/use-online';
import { useUploads } from '@/stores/uploads';

import { hasUnsavedWork } from './draft';
import { useDraft } from './draft-store';
import type { DraftActions } from './use-draft-actions';

interface DraftFooterProps {
  id: string;
  store: FormStore;
  actions: DraftActions;
}

export function DraftFooter({ id, store, actions }: DraftFooterProps): ReactElement {
  const { save, submit, saving, error, retry } = actions;
  const online = useOnline();
  const submitting = useStore(store, ({ locked }) => locked);
  const fields = useStore(store, (state) => state.fields);
  const isResubmit = useDraft(id, (draft) => !!draft?.round);
  const isAtRisk = useDraft(id, (draft, writeFailed) => writeFailed && !!draft && hasUnsavedWork(draft));
  return (
    <>
      {isAtRisk && (
        <Notice
          tone="danger"
          title="Not saved on this device"
          message="Its storage is full or blocked. Save Draft while online keeps the form on the server."
        />
      )}
      <UploadStatus id={id} />
      {online ? <ErrorNotice error={error} onRetry={retry} /> : <ConnectHint />}
      <ButtonRow>
        <Button size="large" variant="grey" label="Save Draft" loading={saving} disabled={submitting} onPress={save} />
        <OnwardButton
          store={store}
          label={isResubmit ? 'Resubmit' : 'Submit'}
          loading={submitting}
          disabled={!online || !canShowWhole(fields)}
          onPress={submit}
        />
      </ButtonRow>
    </>
  );
}

function UploadStatus({ id }: { id: string }): ReactElement | null {
  const run = useUploads((runs) => runs[id]);
  if (!run) return null;
  const label = `Uploading file ${Math.floor(run.sent) + 1} of ${run.fileIds.length}`;
  return (
    <>
      <Text variant="small" color="secondary">
        {label}
      </Text>
      <ProgressBar label={label} share={run.sent / run.fileIds.length} />
    </>
  );
}
