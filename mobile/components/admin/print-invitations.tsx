import { countOf } from '@form-approval/core';
import type { Invitation } from '@form-approval/core/api';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Button, type ButtonProps } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { useMe } from '@/stores/session';

import { printInvitations } from './invitation-slips';

/** Sixty pages, which a phone can still lay out. */
const SLIPS_PER_JOB = 480;

interface PrintInvitationsProps {
  invitations: readonly Invitation[];
  variant?: ButtonProps['variant'];
}

/** One button for each print job that the invitations need. */
export function PrintInvitations({ invitations, variant }: PrintInvitationsProps): ReactElement {
  const { company } = useMe();
  const printing = useMutation({
    mutationFn: (start: number) => printInvitations(company, invitations.slice(start, start + SLIPS_PER_JOB)),
  });
  const total = invitations.length;
  const starts = Array.from({ length: Math.ceil(total / SLIPS_PER_JOB) }, (_, job) => job * SLIPS_PER_JOB);

  function labelOf(start: number): string {
    if (starts.length > 1) return `Print ${start + 1} to ${Math.min(total, start + SLIPS_PER_JOB)}`;
    return total === 1 ? 'Print' : `Print ${countOf(total, 'invitation')}`;
  }

  return (
    <>
      {starts.map((start) => (
        <Button
          key={start}
          label={labelOf(start)}
          icon="print"
          variant={variant}
          loading={printing.isPending && printing.variables === start}
          onPress={() => printing.mutate(start)}
        />
      ))}
      <ErrorNotice error={printing.error} />
    </>
  );
}
