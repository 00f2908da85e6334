import { extname } from 'node:path';
import { invalidField, LIMITS, Refusal } from '@form-approval/core';
import type { FastifyRequest } from 'fastify';
import pLimit from 'p-limit';
import { CompanyQueues } from '../support/company-queues';
import { fileRefusal } from './file-refusal';

const UNREAD_FORMATS = ['.xls', '.ods', '.numbers', '.pdf'];

export interface SpreadsheetFile {
  /** Otherwise it is delimited text. */
  isWorkbook: boolean;
  bytes: Buffer;
}

/** This bounds the memory that imports take. */
const oneAtATime = pLimit(1);
/** Each company has only one file in that line, so companies take turns. */
const queues = new CompanyQueues(1);

/** Receives the uploaded file, and hands it to `use` when its turn comes. */
export async function withSpreadsheet<Result>(
  request: FastifyRequest,
  companyId: string,
  use: (file: SpreadsheetFile) => Promise<Result>,
): Promise<Result> {
  const part = await request.file({ limits: { fileSize: LIMITS.importBytes } }).catch(() => undefined);
  const bytes = await part?.toBuffer().catch(() => undefined);
  // `toBuffer` misses a cut that falls between two chunks, and would hand over the shortened file.
  if (part?.file.truncated) {
    throw new Refusal('too_large', `A file to import may be at most ${LIMITS.importBytes / 1024 ** 2} MB.`);
  }
  if (!part || !bytes) throw invalidField('file', 'Attach a whole .xlsx or .csv file, as the multipart field "file".');

  const extension = extname(part.filename).toLowerCase();
  if (UNREAD_FORMATS.includes(extension)) {
    throw fileRefusal(`A ${extension} file cannot be read. Save it as .xlsx or as CSV UTF-8.`);
  }
  return queues.run(companyId, () => oneAtATime(() => use({ isWorkbook: extension === '.xlsx', bytes })));
}
