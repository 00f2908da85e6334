import type { Company } from '@form-approval/core';
import type { Invitation } from '@form-approval/core/api';

import { invitationUrl } from '@/components/account/invitation-link';
import { shareFile } from '@/lib/files/share-file';

const HEADINGS = ['Name', 'Email', 'Link', 'Company code', 'Invitation code'];

/** Saves a spreadsheet with one row a person, for a mail merge. */
export async function saveInvitationList(company: Company, invitations: readonly Invitation[]): Promise<void> {
  const { stringify } = await import('csv-stringify/browser/esm/sync');
  const rows = invitations.map(({ name, email, invitationCode }) => [
    name,
    email,
    invitationUrl({ companyCode: company.code, email, invitationCode }),
    company.code,
    invitationCode,
  ]);
  const content = stringify([HEADINGS, ...rows], {
    bom: true,
    escape_formulas: true,
    record_delimiter: 'windows',
    quoted_string: true,
  });
  await shareFile({ name: 'Invitations.csv', mime: 'text/csv', content });
}
