import { pickFiles, type PickedFile } from './take-in-file';

/** Asked for pictures, the file picker of Android or of a browser opens on the user's photos. */
export async function pickFromLibrary(): Promise<PickedFile[]> {
  return (await pickFiles('image/*')).map((picked) => ({ ...picked, source: 'library' }));
}
