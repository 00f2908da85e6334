import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ProgressBar } from '@/components/files/progress-bar';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { ConnectHint } from '@/components/ui/connect-hint';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import type { DraftActions } from '@/hooks/use-draft-actions';
import { useOnline } from '@/hooks/use-online';
import { useDraft } from '@/stores/drafts';
import type { FormStore } from '@/stores/form';
import { useUploads } from '@/stores/uploads';

interface FillFooterProps {
  id: string;
  store: FormStore;
  actions: DraftActions;
}

export function FillFooter({ id, store, actions }: FillFooterProps): ReactElement {
  const { save, submit, saving, submitting, error, retry } = actions;
  const online = useOnline();
  const isAttaching = useStore(store, ({ arrivals }) => arrivals > 0);
  const isResubmit = useDraft(id, (draft) => !!draft?.round);
  const isAtRisk = useDraft(id, (draft, writeFailed) => writeFailed && draft?.state === 'changed');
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
        <Button
          size="large"
          label={isResubmit ? 'Resubmit' : 'Submit'}
          loading={submitting}
          disabled={!online || isAttaching}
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
