import { createHash, randomUUID, type Hash } from 'node:crypto';
import { stat } from 'node:fs/promises';
import { isUniqueViolation, StoreUnavailableError, type Tx } from '../db';
import type { AttachmentRow } from '../db/tables/attachments';
import { pathOfFile, writeDurably } from '../file-store/files';
import { discardFiles, forgetStray, noteStray } from '../file-store/stray-files';
import { withRecord } from '../records/act-on-record';
import type { Services } from '../services';
import type { Caller } from '../sessions/authenticate';
import { admitUpload, idInUse, type Placement } from './admit-upload';
import { sniffType } from './media-types';
import type { Upload } from './receive-upload';

/** Stores a file and then its row, so an attachment never lacks its file. A repeat gives the first result. */
export async function uploadAttachment(services: Services, caller: Caller, upload: Upload): Promise<AttachmentRow> {
  const { id = randomUUID(), fieldKey, fileName } = upload;
  const recordId = upload.recordId.toLowerCase();
  const storedAs = randomUUID();
  const path = pathOfFile(services, caller.company.id, storedAs);

  // Asked before the file is read, to refuse quickly, and after, since the form may have moved on meanwhile.
  const ifAdmitted = <Result>(write: (tx: Tx, place: Placement) => Promise<Result>): Promise<Result | AttachmentRow> =>
    withRecord(services, caller, recordId, async (tx, record, { now }) => {
      const admission = await admitUpload(tx, record, { id, fieldKey, userId: caller.user.id, now });
      return 'earlier' in admission ? admission.earlier : write(tx, admission);
    });

  const earlier = await ifAdmitted((tx) => tx.applyAll([noteStray(tx, [storedAs], services.clock())]));
  if (earlier) return earlier;

  let mayBeStored = false;
  try {
    const hash = createHash('sha256');
    await writeDurably(path, hashing(upload.content, hash));
    const sha256 = hash.digest('hex');
    const [mime, { size: sizeBytes }] = await Promise.all([sniffType(path, upload.claimedType), stat(path)]);
    const attachment = await ifAdmitted(async (tx, place) => {
      const createdAt = services.clock().toISOString();
      const row = { id, recordId, fieldKey, fileName, mime, sizeBytes, sha256, storedAs, createdAt, ...place };
      await tx.applyAll([tx.insertInto('attachments').values(row), forgetStray(tx, storedAs)]);
      return row;
    });
    mayBeStored = attachment.storedAs === storedAs;
    return attachment;
  } catch (error) {
    // A commit may have gone through though its answer was lost. If it did not, the sweep removes the file.
    mayBeStored = error instanceof StoreUnavailableError;
    throw isUniqueViolation(error) ? idInUse() : error;
  } finally {
    if (!mayBeStored) await discardFiles(services, caller.company.id, [storedAs]);
  }
}

async function* hashing(content: AsyncIterable<Buffer>, hash: Hash): AsyncGenerator<Buffer> {
  for await (const chunk of content) {
    hash.update(chunk);
    yield chunk;
  }
}
