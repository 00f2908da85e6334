import { LIMITS } from '@form-approval/core';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { PickedFile } from './take-in-file';

/** The system's own picker, which needs no permission. Full quality hands over the original, to be shrunk only once. */
export async function pickFromLibrary(): Promise<PickedFile[]> {
  const { assets } = await launchImageLibraryAsync({
    allowsMultipleSelection: true,
    selectionLimit: LIMITS.attachmentsPerField,
    quality: 1,
  });
  return (assets ?? []).map(({ uri, fileName, mimeType }) => ({
    uri,
    source: 'library',
    fileName: fileName ?? 'Photo.jpg',
    mime: mimeType ?? 'image/jpeg',
  }));
}
