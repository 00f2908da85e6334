import { LIMITS } from '../../limits';
import { countOf } from '../../text';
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
  name: 'Photos or files',
  accepts: isSetOfStrings,
  expected: 'Attach files.',
  check: (value) => checkFileCount(value.length),
  refersTo: 'attachment',
  isCopied: () => false,
  display: (value, { nameOf }) => value.map((id) => nameOf(id) ?? 'File').join(', '),
  digest: (value) => countOf(value.length, 'file'),
  exportCell: (value) => value.length,
  sample: (_, id) => [id],
};
