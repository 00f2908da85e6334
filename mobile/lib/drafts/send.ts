import { referencesIn, withUntickedBoxes, type FieldErrors, type Reference } from '@form-approval/core';
import type { FormRecord } from '@form-approval/core/api';

import { api } from '@/lib/api';
import { ApiError, hasCode } from '@/lib/api-error';
import { deviceFiles } from '@/lib/files/device-files';
import { storeRecord } from '@/lib/record-cache';
import { findDraft, updateDraft } from '@/stores/drafts';
import { useUploads } from '@/stores/uploads';

import type { Draft } from './draft';

/** Every step looks the draft up afresh: the user may have typed on, deleted it or signed out. */
export function requireDraft(id: string): Draft {
  const draft = findDraft(id);
  if (!draft) throw new ApiError({ error: 'not_found', message: 'This draft has been deleted.' });
  return draft;
}

export function refusedFields(fields: FieldErrors): ApiError {
  return new ApiError({ error: 'invalid', message: 'Some fields need your attention.', fields });
}

/** Saves the answers as they stand. They go before the files, since the server keeps only the files that they name. */
export async function postAnswers(id: string): Promise<FormRecord> {
  const { template, content, revision } = requireDraft(id);
  const sent = { values: withUntickedBoxes(template.fields, content.values), urgent: content.urgent };
  updateDraft(id, { sent });
  const record = await api('POST /records', {
    body: { id, templateId: template.id, templateVersion: template.version, revision, ...sent },
  });
  updateDraft(id, { revision: record.revision, sent: undefined });
  storeRecord(record);
  return record;
}

/** False if this device does not have the file. */
async function upload(
  recordId: string,
  { id, fieldKey, path }: Reference,
  report: (share: number) => void,
): Promise<boolean> {
  const info = requireDraft(recordId).content.files[id];
  const file = info && (await deviceFiles.uploadPart(id, info));
  if (!file) return false;

  const body = new FormData();
  for (const [name, text] of Object.entries({ recordId, fieldKey, id, fileName: info.fileName }))
    body.append(name, text);
  body.append('file', file);
  try {
    await api('POST /attachments', { body, onUploadProgress: ({ progress }) => report(progress ?? 0) });
    return true;
  } catch (error) {
    throw hasCode(error, 'invalid', 'too_large')
      ? refusedFields({ [path]: `“${info.fileName}”: ${error.message}` })
      : error;
  }
}

/**
 * Sends the files that the record names and lacks, one at a time, so that a dropped connection costs at most one.
 * Gives those that are not on this device either.
 */
export async function uploadMissingFiles({ id, template, values, attachments }: FormRecord): Promise<Reference[]> {
  const held = new Set(attachments.map((file) => file.id));
  const missing = referencesIn(template.fields, values, 'attachment').filter((file) => !held.has(file.id));
  const fileIds = missing.map((file) => file.id);
  const absent = [];
  try {
    for (const [index, file] of missing.entries()) {
      // The last byte has left long before the server says that it has the file.
      const report = (share: number): void => useUploads.setState({ [id]: { fileIds, sent: index + share * 0.95 } });
      report(0);
      if (!(await upload(id, file, report))) absent.push(file);
    }
  } finally {
    useUploads.setState({ [id]: undefined });
  }
  return absent;
}
