import { LIMITS } from '@form-approval/core';
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';

import { ApiError } from '@/lib/api/api-error';

/** Gives nothing if the user cancels. */
export async function pickSpreadsheet(): Promise<DocumentPickerAsset | undefined> {
  // Systems disagree on a CSV's media type, so any file may be picked and the server judges it.
  const picked = (await getDocumentAsync()).assets?.[0];
  if (!picked) return undefined;
  if ((picked.size ?? 0) > LIMITS.importBytes) {
    const message = `A file to import may be at most ${LIMITS.importBytes / 1024 ** 2} MB.`;
    throw new ApiError({ error: 'too_large', message });
  }
  // A phone's picker has made a copy. A browser's file still points at the disk, where it may change after a preview.
  return { ...picked, file: picked.file && new File([await picked.file.arrayBuffer()], picked.file.name) };
}

export function asUpload({ file, uri, name, mimeType }: DocumentPickerAsset): FormData {
  const body = new FormData();
  // A phone's FormData reads the file from its address.
  body.append('file', file ?? ({ uri, name, type: mimeType ?? 'application/octet-stream' } as unknown as Blob));
  return body;
}
