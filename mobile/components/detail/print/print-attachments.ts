import { isTable, referencesIn, rowsOf, type Field, type Values } from '@form-approval/core';
import type { Attachment, FormRecord } from '@form-approval/core/api';

import { shrinkPhoto } from '@/components/files/shrink-photo';
import { attachmentUri } from '@/lib/files/attachments';
import { deviceFiles } from '@/lib/files/device-files';
import { isPicture } from '@/lib/files/file-info';
import { html, type Html } from '@/lib/print/html';

import { typed } from './print-values';

/** The page holds its pictures as text, all in a phone's memory at once. This is room for about a hundred receipts. */
const MOST_PICTURE_CHARACTERS = 30_000_000;

async function printablePicture(file: Attachment): Promise<string> {
  const uri = await attachmentUri(file.id, file);
  // A shrunk picture is a JPEG, in which anything transparent would turn black.
  const smaller = file.mime === 'image/jpeg' ? await shrinkPhoto(uri, file.mime) : undefined;
  try {
    return await deviceFiles.readAsDataUri(smaller ?? uri, file.mime);
  } finally {
    if (smaller) await deviceFiles.dropTemporary(smaller);
  }
}

/** The files in the order of the form, each with its place in it, such as "Expenses, line 2, Receipt". */
function placesOfFiles(fields: readonly Field[], values: Values): { id: string; place: string }[] {
  return fields.flatMap((field) => {
    if (!isTable(field))
      return referencesIn([field], values, 'attachment').map(({ id }) => ({ id, place: field.label }));
    return rowsOf(field, values[field.key]).flatMap((row, index) =>
      placesOfFiles(field.columns ?? [], row).map(({ id, place }) => ({
        id,
        place: `${field.label}, line ${index + 1}, ${place}`,
      })),
    );
  });
}

/** The attached pictures, on pages of their own. Every file that is left out is named, so that none goes unnoticed. */
export async function printAttachments({ template, attachments }: FormRecord, values: Values): Promise<Html> {
  const [figures, leftOut]: [Html[], Html[]] = [[], []];
  let room = MOST_PICTURE_CHARACTERS;
  // One at a time, since a decoded photo takes tens of megabytes.
  for (const { id, place } of placesOfFiles(template.fields, values)) {
    const file = attachments.find((attachment) => attachment.id === id);
    const caption = html`${typed(place)}: ${typed(file?.fileName)}`;
    const picture = file && isPicture(file) && room > 0 && (await printablePicture(file).catch(() => undefined));
    if (picture) {
      room -= picture.length;
      figures.push(
        html`<figure>
          <figcaption>${caption}</figcaption>
          <img alt="" src="${picture}" />
        </figure>`,
      );
    } else leftOut.push(html`<li>${caption}</li>`);
  }
  return html`${
    leftOut.length > 0 &&
    html`<h2>Attached, but not printed here</h2>
      <ul>
        ${leftOut}
      </ul>`
  }
  ${
    figures.length > 0 &&
    html`<h2 class="pictures">Attached pictures</h2>
      ${figures}`
  }`;
}
