import { findField, type FieldErrors, type Reference } from '@form-approval/core';

import { api } from '@/lib/api';
import { ApiError, hasCode } from '@/lib/api/api-error';
import { attachmentUri } from '@/lib/files/attachments';
import { deviceFiles } from '@/lib/files/device-files';
import type { FileInfo } from '@/lib/files/file-info';
import { sendFile } from '@/lib/files/send-file';
import { newId } from '@/lib/ids';
import { useUploads } from '@/stores/uploads';

import type { Draft } from './draft';
import { listDrafts, loadDrafts } from './draft-store';
import { listStepDrafts } from './step-drafts';

interface FileSource {
  /** The files that were attached on this device, by id. */
  known: Record<string, FileInfo>;
  onSent: (fileId: string) => void;
}

export function refusedFields(fields: FieldErrors): ApiError {
  return new ApiError({ error: 'invalid', message: 'Some fields need your attention.', fields });
}

/** An error on each field that names one of these files. Only the device that attached a file knows its name. */
export function describeMissingFiles(
  { template, content }: Pick<Draft, 'template' | 'content'>,
  missing: readonly Reference[],
): FieldErrors {
  const errors: FieldErrors = {};
  for (const { path } of missing) {
    const sentences = missing
      .filter((file) => file.path === path)
      .map(({ id, fieldKey }) => {
        const fileName = content.files[id]?.fileName;
        const label = findField(template.fields, fieldKey)?.label ?? fieldKey;
        return `${fileName ? `“${fileName}”` : `A file in “${label}”`} is neither on the server nor on this device.`;
      });
    errors[path] = [...new Set(sentences), 'Remove it and attach it again.'].join(' ');
  }
  return errors;
}

/** False if this device does not have the file. */
async function uploadFile(
  recordId: string,
  { id, fieldKey, path }: Reference,
  { known, onSent }: FileSource,
  report: (share: number) => void,
): Promise<boolean> {
  const info = known[id];
  if (!info) return false;
  const { fileName } = info;

  function post(file: Blob): Promise<unknown> {
    const body = new FormData();
    for (const [name, text] of Object.entries({ recordId, fieldKey, id, fileName })) body.append(name, text);
    body.append('file', file);
    return api('POST /attachments', { body, onUploadProgress: ({ progress }) => report(progress ?? 0) });
  }
  try {
    if (!(await sendFile(id, info, post))) return false;
  } catch (error) {
    const refusal = (problem: string): ApiError => refusedFields({ [path]: `“${fileName}”: ${problem}` });
    if (error instanceof RangeError) throw refusal('The picture is damaged.');
    throw hasCode(error, 'invalid', 'too_large') ? refusal(error.message) : error;
  }
  onSent(id);
  return true;
}

/** Sends a form's files one at a time, so that a dropped connection costs at most one. Gives those that it lacks. */
export async function uploadFiles(id: string, files: readonly Reference[], source: FileSource): Promise<Reference[]> {
  const fileIds = files.map((file) => file.id);
  const missing = [];
  try {
    for (const [index, file] of files.entries()) {
      // The last byte has left long before the server says that it has the file.
      const report = (share: number): void => useUploads.setState({ [id]: { fileIds, sent: index + share * 0.95 } });
      report(0);
      if (!(await uploadFile(id, file, source, report))) missing.push(file);
    }
  } finally {
    useUploads.setState({ [id]: undefined });
  }
  return missing;
}

/** A file belongs to one record, so another draft needs a copy. Gives its id. The copy of a missing file is missing too. */
export async function copyFile(id: string, info: FileInfo | undefined): Promise<string> {
  const copyId = newId();
  try {
    if (info) await deviceFiles.keep(copyId, await attachmentUri(id, info));
  } catch (error) {
    if (!hasCode(error, 'not_found')) throw error;
  }
  return copyId;
}

/** A preview, or a kill at the wrong moment, can leave files that no draft names. */
export async function sweepDraftFiles(): Promise<void> {
  const kept = await deviceFiles.keptIds();
  if (!(await loadDrafts()).isComplete) return;
  const contents = [...(await listStepDrafts()), ...listDrafts().map(({ content }) => content)];
  const named = new Set(contents.flatMap(({ files }) => Object.keys(files)));
  await deviceFiles.release(kept.filter((id) => !named.has(id)));
}
