import { checkFileSize } from '@form-approval/core';
import { withoutPosition } from '@form-approval/core/pictures';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import { deviceFiles } from '@/lib/files/device-files';
import type { FileInfo } from '@/lib/files/file-info';
import { newId } from '@/lib/ids';

import { shrinkPhoto } from './shrink-photo';

export interface PickedFile {
  uri: string;
  source: 'camera' | 'library' | 'files';
  fileName: string;
  mime: string;
}

type Outcome = { id: string; info: FileInfo } | { problem: string };

/** What cameras write. Screenshots and drawings keep their pixels. */
const PHOTO_TYPES = /^image\/(jpeg|heic|heif)$/;

export async function pickFiles(type = '*/*'): Promise<PickedFile[]> {
  // Android would copy a file of any size on its main thread, before the app could refuse it.
  const copyToCacheDirectory = Platform.OS !== 'android';
  const { assets } = await getDocumentAsync({ type, multiple: true, base64: false, copyToCacheDirectory });
  return (assets ?? []).map(({ uri, name, mimeType }) => ({
    uri,
    source: 'files',
    fileName: name,
    mime: mimeType || 'application/octet-stream',
  }));
}

/** What was picked as a file, such as a scan, is never shrunk. */
async function withPhotoShrunk(picked: PickedFile): Promise<PickedFile> {
  if (picked.source === 'files' || !PHOTO_TYPES.test(picked.mime)) return picked;
  // A photo that this device cannot decode is still worth attaching.
  const uri = await shrinkPhoto(picked.uri, picked.mime).catch(() => undefined);
  if (!uri) return picked;
  return { ...picked, uri, mime: 'image/jpeg', fileName: picked.fileName.replace(/\.hei[cf]$/i, '.jpg') };
}

/** Only a warning depends on it, so a file is still taken without one. */
function digestOf(content: Uint8Array<ArrayBuffer>): Promise<string | undefined> {
  return digest(CryptoDigestAlgorithm.SHA256, content).then(
    (hash) => Array.from(new Uint8Array(hash), (byte) => byte.toString(16).padStart(2, '0')).join(''),
    () => undefined,
  );
}

/** Checks a file's size and keeps a copy, with no position in it, under the id that it will be uploaded with. */
export async function takeInFile(picked: PickedFile): Promise<Outcome> {
  const { uri, fileName, mime } = await withPhotoShrunk(picked);
  const temporaries = new Set([picked.uri, uri]);
  try {
    // A huge file is refused unread. Android gives 0 as the size of a file that it has yet to fetch.
    const tooLarge = checkFileSize((await deviceFiles.sizeOf(uri)) || 1);
    if (tooLarge) return { problem: tooLarge };

    const content = new Uint8Array(await deviceFiles.read(uri));
    const picture = withoutPosition(content);
    const sizeBytes = (picture ?? content).length;
    const problem = checkFileSize(sizeBytes);
    if (problem) return { problem };

    const [id, cleanUri] = [newId(), picture ? deviceFiles.writeTemporary(picture.buffer, mime) : uri];
    temporaries.add(cleanUri);
    await deviceFiles.keep(id, cleanUri);
    return { id, info: { fileName, mime, sizeBytes, sha256: await digestOf(picture ?? content) } };
  } catch (error) {
    if (error instanceof RangeError) return { problem: 'The picture is damaged.' };
    return { problem: 'It could not be stored. Free some space on this device and try again.' };
  } finally {
    // The system clears any that stay behind when it needs the room.
    await Promise.allSettled([...temporaries].map((one) => deviceFiles.dropTemporary(one)));
  }
}
