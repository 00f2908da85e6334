// The start of the product's main job, for the tests that walk through it on another engine or database.
import type { TestCompany } from './company';
import type { TemplateSketch } from './forms';

export const SIGNED_CLAIM = {
  name: 'Signed claim',
  fields: [
    { key: 'purpose', label: 'Purpose', type: 'text', required: true },
    { key: 'amount', label: 'Amount', type: 'money', required: true },
    { key: 'receipts', label: 'Receipts', type: 'attachment', required: true },
    { key: 'signed', label: 'Signature', type: 'signature', required: true },
  ],
  route: [{ name: 'Manager', approverType: 'manager', rule: 'any' }],
} satisfies TemplateSketch;

/** Invites Nora Newcomer, who reports to the manager, and gives the path of her invitation's link. */
export async function inviteNewcomer({ code, admin, manager }: TestCompany): Promise<string> {
  const body = { name: 'Nora Newcomer', email: 'nora.newcomer@example.com', managerId: manager.id };
  const { invitationCode } = await admin.api.call('POST /users', { body });
  return `/join#${new URLSearchParams({ company: code, email: body.email, code: invitationCode }).toString()}`;
}
