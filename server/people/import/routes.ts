import { invalidField, LIMITS, Refusal } from '@form-approval/core';
import type { FastifyRequest } from 'fastify';
import { route, type App } from '../../http';
import { importPeople, previewImport } from './import-people';
import { SAMPLE_STAFF_LIST } from './sample';

export function importRoutes(app: App): void {
  // One at a time, which bounds the memory that imports take.
  let lastImport: Promise<unknown> = Promise.resolve();

  route(app, 'POST /users/import', async ({ services, caller, query, request }) => {
    const { fileName, bytes } = await receiveFile(request);
    const result = lastImport.then(async () => {
      const { readStaffList } = await import('./read-staff-list');
      const list = await readStaffList(fileName, bytes);
      return query.dryRun === 'true' ? previewImport(services, caller, list) : importPeople(services, caller, list);
    });
    lastImport = result.then(ignore, ignore);
    return result;
  });

  route(app, 'GET /users/import/sample', ({ reply }) => {
    void reply
      .type('text/csv; charset=utf-8')
      .header('content-disposition', 'attachment; filename="sample-staff-list.csv"');
    return SAMPLE_STAFF_LIST;
  });
}

async function receiveFile(request: FastifyRequest): Promise<{ fileName: string; bytes: Buffer }> {
  const part = await request.file({ limits: { fileSize: LIMITS.importBytes } }).catch(ignore);
  const bytes = await part?.toBuffer().catch(ignore);
  // `toBuffer` misses a cut that falls between two chunks, and would hand over the shortened list.
  if (part?.file.truncated) {
    throw new Refusal('too_large', `A staff list may be at most ${LIMITS.importBytes / 1024 ** 2} MB.`);
  }
  if (!part || !bytes) throw invalidField('file', 'Attach a whole .xlsx or .csv file, as the multipart field "file".');
  return { fileName: part.filename, bytes };
}

function ignore(): undefined {}
