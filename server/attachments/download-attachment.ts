import { open } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { notFound } from '@form-approval/core';
import contentDisposition from 'content-disposition';
import type { AttachmentRow } from '../db/tables/attachments';
import { pathOfFile } from '../file-store/files';
import { API_HEADERS } from '../http/security-headers';
import { isShownTo } from '../records/record-attachments';
import { findRecord, isVisible } from '../records/stored-record';
import type { Services } from '../services';
import type { Caller } from '../sessions/authenticate';
import { isShownInline, OPAQUE_TYPE } from './media-types';
import { thumbnailOf } from './thumbnails';

export interface Download {
  headers: Record<string, string | number>;
  content: Readable | Buffer;
}

export async function downloadAttachment(services: Services, caller: Caller, id: string): Promise<Download> {
  const row = await findVisibleAttachment(services, caller, id);
  const file = await open(pathOfFile(services, caller.company.id, row.storedAs));
  return { headers: headersFor(row), content: file.createReadStream() };
}

export async function downloadThumbnail(services: Services, caller: Caller, id: string): Promise<Download> {
  const content = await thumbnailOf(services, caller.company.id, await findVisibleAttachment(services, caller, id));
  if (!content) throw notFound('thumbnail');
  const headers = headersFor({ fileName: 'thumbnail.webp', mime: 'image/webp', sizeBytes: content.length });
  return { headers, content };
}

async function findVisibleAttachment(services: Services, caller: Caller, id: string): Promise<AttachmentRow> {
  const { db, user } = caller;
  const row = await db.selectFrom('attachments').selectAll().where('id', '=', id).executeTakeFirst();
  const record = row && (await findRecord(services, db, row.recordId));
  if (!record || !isShownTo(user.id, record, row) || !(await isVisible(services, db, caller, record))) {
    throw notFound('file');
  }
  return row;
}

function headersFor({
  fileName,
  mime,
  sizeBytes,
}: Pick<AttachmentRow, 'fileName' | 'mime' | 'sizeBytes'>): Download['headers'] {
  const isInline = isShownInline(mime);
  return {
    'content-type': isInline ? mime : OPAQUE_TYPE,
    'content-length': sizeBytes,
    // The plain name is for old clients and stays in ASCII. The exact one follows it, escaped.
    'content-disposition': contentDisposition(fileName, {
      type: isInline ? 'inline' : 'attachment',
      fallback: fileName.replace(/[^ -~]/g, '_'),
    }),
    'content-security-policy': `${API_HEADERS['content-security-policy']}; sandbox`,
    'cross-origin-resource-policy': 'same-origin',
  };
}
