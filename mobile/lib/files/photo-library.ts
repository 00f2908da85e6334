import type { PickedFile } from './take-in-file';

/** Only iOS needs this: everywhere else the file picker offers the photo library too. */
export const pickFromLibrary: (() => Promise<PickedFile[]>) | undefined = undefined;
