import { LIMITS } from '../../limits';
import { isSetOfStrings, type FieldKind } from './kind';

export function checkFileCount(count: number): string | undefined {
  return count > LIMITS.attachmentsPerField ? `Attach at most ${LIMITS.attachmentsPerField} files.` : undefined;
}

export function checkFileSize(sizeBytes: number): string | undefined {
  if (sizeBytes === 0) return 'The file is empty.';
  return sizeBytes > LIMITS.attachmentBytes
    ? `A file can be at most ${LIMITS.attachmentBytes / 1024 ** 2} MB.`
    : undefined;
}

export const attachment: FieldKind<string[]> = {
  accepts: isSetOfStrings,
  expected: 'Attach files.',
  check: (value) => checkFileCount(value.length),
  display: (value, { nameOf }) => value.map((id) => nameOf(id) ?? 'File').join(', '),
};
