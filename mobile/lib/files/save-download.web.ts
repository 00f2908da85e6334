import { EXPORT_MIME_TYPES } from '@form-approval/core';

import { send } from '@/lib/api';

import type { saveDownload as onPhone } from './save-download';
import { shareFile } from './share-file';

/** A link cannot carry the token, so a browser fetches the file and then saves it. */
export const saveDownload: typeof onPhone = async (name, query, title, format) => {
  const content = await send<ArrayBuffer>(name, { query: query as object | undefined }, 'arraybuffer');
  await shareFile({ name: `${title}.${format}`, mime: EXPORT_MIME_TYPES[format], content });
};
