import { formatDay, type Company } from '@form-approval/core';
import type { Invitation } from '@form-approval/core/api';

import { invitationUrl } from '@/components/account/invitation-link';
import { serverOrigin } from '@/lib/api/server-address';
import { html, type Html } from '@/lib/print/html';
import { printHtml } from '@/lib/print/print-html';

import { qrCodeSvg } from './qr-code';

async function slip(company: Company, invitation: Invitation): Promise<Html> {
  const qr = await qrCodeSvg(invitationUrl({ ...invitation, companyCode: company.code }));
  return html`<section>
    <img alt="QR code" src="data:image/svg+xml,${encodeURIComponent(qr)}" />
    <div>
      <h2>${invitation.name}</h2>
      <p>${invitation.email}</p>
      <p>Company code <b>${company.code}</b></p>
      <p>Invitation code <b>${invitation.invitationCode}</b></p>
    </div>
    <footer>
      To join ${company.name}, scan the code with your phone's camera, or open ${serverOrigin()} and register. It works
      once, until ${formatDay(invitation.expiresAt)}.
    </footer>
  </section>`;
}

/** Prints slips to cut apart and hand out, eight to a page. */
export async function printInvitations(company: Company, invitations: readonly Invitation[]): Promise<void> {
  const slips = await Promise.all(invitations.map((invitation) => slip(company, invitation)));
  await printHtml(
    `Invitations to ${company.name}`,
    html`<style>
        main {
          display: grid;
          grid-template-columns: 1fr 1fr;
        }
        section {
          display: grid;
          grid-template-columns: 36mm minmax(0, 1fr);
          gap: 2mm;
          padding: 3mm;
          border: 0.5pt dashed #8e8e93;
          break-inside: avoid;
        }
        img {
          width: 36mm;
          height: 36mm;
        }
        h2 {
          margin: 1mm 0 0;
          font-size: 11pt;
        }
        p {
          margin: 0 0 1mm;
          font-size: 8pt;
        }
        b {
          display: block;
          font: bold 10pt monospace;
        }
        footer {
          grid-column: 1 / -1;
          font-size: 8pt;
        }
      </style>
      <main>${slips}</main>`,
  );
}
