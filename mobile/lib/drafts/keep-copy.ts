import { referencesIn, renameFiles } from '@form-approval/core';

import { hasCode } from '@/lib/api-error';
import { attachmentUri } from '@/lib/files/attachments';
import { deviceFiles } from '@/lib/files/device-files';
import type { FileInfo } from '@/lib/files/file-info';
import { newId } from '@/lib/ids';
import { putDraft } from '@/stores/drafts';

import { newDraft, type Draft } from './draft';

/** False for a file that neither this device nor the server has. */
async function copyFile(id: string, copyId: string, info: FileInfo): Promise<boolean> {
  try {
    await deviceFiles.keep(copyId, await attachmentUri(id, info));
    return true;
  } catch (error) {
    if (hasCode(error, 'not_found')) return false;
    throw error;
  }
}

/** Keeps the content, files included, as a draft of its own. Gives that draft's id. */
export async function keepCopy({ template, content }: Draft, note: string): Promise<string> {
  const copyIds = new Map<string, string>();
  const files: Record<string, FileInfo> = {};
  for (const { id } of referencesIn(template.fields, content.values, 'attachment')) {
    const [info, copyId] = [content.files[id], newId()];
    if (!info || !(await copyFile(id, copyId, info))) continue;
    copyIds.set(id, copyId);
    files[copyId] = info;
  }
  const values = renameFiles(template.fields, content.values, (id) => copyIds.get(id));
  const copy = newDraft(newId(), template, { ...content, values, files });
  putDraft({ ...copy, state: 'changed', notes: [note] });
  return copy.id;
}
