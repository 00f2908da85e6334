import { serverUrl } from '@/lib/api/http';

export interface InvitationLink {
  companyCode: string;
  email: string;
  invitationCode: string;
}

/** Everything follows the `#`, which a browser never sends, so no server or proxy can log it. */
export function invitationUrl({ companyCode, email, invitationCode }: InvitationLink): string {
  return serverUrl(`/join#${new URLSearchParams({ company: companyCode, email, code: invitationCode }).toString()}`);
}

/** Takes a link, or a whole message that holds one. Only the codes are read, never the server's address. */
export function readInvitationUrl(text: string): InvitationLink | undefined {
  const parts = new URLSearchParams(/join#(\S*)/.exec(text)?.[1]);
  const [companyCode, email, invitationCode] = ['company', 'email', 'code'].map((key) => parts.get(key));
  return companyCode && email && invitationCode ? { companyCode, email, invitationCode } : undefined;
}
