import type { Invitation } from '@form-approval/core/api';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { SuccessDialog } from '@/components/ui/success-dialog';
import { useMe } from '@/stores/session';

import { saveInvitationList } from './invitation-list';
import { PrintInvitations } from './print-invitations';

interface HandOutDialogProps {
  title: string;
  /** What has just happened. */
  outcome: string;
  invitations: readonly Invitation[];
  onClose: () => void;
}

/** The one time that freshly issued invitations can be printed or saved. Open for as long as it is mounted. */
export function HandOutDialog({ title, outcome, invitations, onClose }: HandOutDialogProps): ReactElement {
  const { company } = useMe();
  const saving = useMutation({ mutationFn: () => saveInvitationList(company, invitations) });
  const anyone = invitations.length > 0;
  const message = anyone
    ? `${outcome} Print the invitations, or save them for a mail merge. They are shown only now.`
    : outcome;
  return (
    <SuccessDialog visible holdsInput title={title} message={message} onClose={onClose}>
      <PrintInvitations invitations={invitations} />
      {anyone && (
        <Button
          label="Save as CSV"
          icon="download"
          variant="tinted"
          loading={saving.isPending}
          onPress={() => saving.mutate()}
        />
      )}
      <ErrorNotice error={saving.error} />
      <Button label="Done" variant="grey" onPress={onClose} />
    </SuccessDialog>
  );
}
