import { open } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { notFound } from '@form-approval/core';
import contentDisposition from 'content-disposition';
import type { Caller } from '../accounts/authenticate';
import type { AttachmentRow } from '../db/tables/attachments';
import { API_HEADERS } from '../http/security-headers';
import { findRecord, isVisible } from '../records/stored-record';
import type { Services } from '../services';
import { pathOfFile } from './files';
import { isShownInline, OPAQUE_TYPE } from './media-types';
import { isShownTo } from './record-attachments';

export interface Download {
  headers: Record<string, string | number>;
  content: Readable;
}

export async function downloadAttachment(services: Services, caller: Caller, id: string): Promise<Download> {
  const { db, user, company } = caller;
  const row = await db.selectFrom('attachments').selectAll().where('id', '=', id).executeTakeFirst();
  const record = row && (await findRecord(services, db, row.recordId));
  if (!record || !isShownTo(user.id, record, row) || !(await isVisible(services, db, caller, record))) {
    throw notFound('file');
  }
  const file = await open(pathOfFile(services, company.id, row.storedAs));
  return { headers: headersFor(row), content: file.createReadStream() };
}

function headersFor({ fileName, mime, sizeBytes }: AttachmentRow): Download['headers'] {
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
