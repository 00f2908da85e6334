import { checkFileSize } from '@form-approval/core';
import { getDocumentAsync } from 'expo-document-picker';

import { newId } from '@/lib/ids';

import { deviceFiles } from './device-files';
import type { FileInfo } from './file-info';
import { shrinkPhoto } from './shrink-photo';

export interface PickedFile {
  uri: string;
  fileName: string;
  mime: string;
}

/** What cameras write. Screenshots and drawings are left exactly as they are. */
const PHOTO_TYPES = /^image\/(jpeg|heic|heif)$/;

export async function pickFiles(): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ multiple: true, base64: false });
  return (assets ?? []).map(({ uri, name, mimeType }) => ({
    uri,
    fileName: name,
    mime: mimeType || 'application/octet-stream',
  }));
}

async function withPhotoShrunk(picked: PickedFile): Promise<PickedFile> {
  if (!PHOTO_TYPES.test(picked.mime)) return picked;
  // A photo that this device cannot decode is still worth attaching.
  const uri = await shrinkPhoto(picked.uri, picked.mime).catch(() => undefined);
  return uri ? { uri, mime: 'image/jpeg', fileName: picked.fileName.replace(/\.hei[cf]$/i, '.jpg') } : picked;
}

/** Checks a file's size and keeps a copy on the device, under the id that it will be uploaded with. */
export async function takeInFile(picked: PickedFile): Promise<{ id: string; info: FileInfo } | { problem: string }> {
  const { uri, fileName, mime } = await withPhotoShrunk(picked);
  try {
    const sizeBytes = await deviceFiles.sizeOf(uri);
    const problem = checkFileSize(sizeBytes);
    if (problem) return { problem };
    const id = newId();
    await deviceFiles.keep(id, uri);
    return { id, info: { fileName, mime, sizeBytes } };
  } catch {
    return { problem: 'It could not be stored. Free some space on this device and try again.' };
  } finally {
    // The system clears any that stay behind when it needs the room.
    await Promise.allSettled([...new Set([picked.uri, uri])].map((one) => deviceFiles.dropTemporary(one)));
  }
}
