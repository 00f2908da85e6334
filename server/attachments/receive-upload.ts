import type { Readable } from 'node:stream';
import type { MultipartFile } from '@fastify/multipart';
import { checkFileSize, invalidField, LIMITS, Refusal } from '@form-approval/core';
import { endpoints, type Parsed } from '@form-approval/core/api';
import type { FastifyRequest } from 'fastify';
import { parseInput, storableText } from '../http';

/** Ample for the text parts and the boundaries around a file. */
const ENVELOPE_BYTES = 64 * 1024;
const SILENCE_MS = 60_000;
/** What browsers and `fetch` escape in the name of a file part. */
const FORM_DATA_ESCAPES = /%(22|0A|0D)/g;

export interface Upload extends Parsed<'POST /attachments', 'upload'> {
  fileName: string;
  claimedType: string;
  /** Fails, with a refusal, if the file is empty, too large or cut short. */
  content: AsyncIterable<Buffer>;
}

/** Reads the text parts, and leaves the file on the wire until `use` asks for its content. */
export async function receiveUpload<Result>(
  request: FastifyRequest,
  use: (upload: Upload) => Promise<Result>,
): Promise<Result> {
  try {
    const part = await filePartOf(request);
    const texts = Object.entries(part.fields).flatMap(([name, field]) =>
      field && 'value' in field ? [[name, storableText(String(field.value))]] : [],
    );
    const parts = parseInput(endpoints['POST /attachments'].upload, {
      fileName: storableText(
        ((part.filename as string | undefined) ?? '').replace(FORM_DATA_ESCAPES, decodeURIComponent),
      ),
      ...Object.fromEntries(texts),
    });
    const content = checkedContent(part.file, parts.fieldKey, Number(request.headers['content-length']));
    return await use({ ...parts, fileName: parts.fileName || 'file', claimedType: part.mimetype, content });
  } finally {
    // Browsers read no answer until they have sent everything, so what was not needed is read and dropped.
    request.raw.unpipe().resume();
  }
}

async function filePartOf(request: FastifyRequest): Promise<MultipartFile> {
  // The size is checked below, where the file can be refused at once. This only keeps the parser's limit out of the way.
  const options = { preservePath: true, limits: { fileSize: Infinity } };
  const part = await request.file(options).catch(() => undefined);
  if (!part) throw invalidField('file', 'Send recordId and fieldKey, then the file, as multipart/form-data.');
  return part;
}

async function* checkedContent(file: Readable, fieldKey: string, bodyBytes: number): AsyncGenerator<Buffer> {
  function refuseBadSize(sizeBytes: number): void {
    const problem = checkFileSize(sizeBytes);
    if (!problem) return;
    throw new Refusal(sizeBytes > 0 ? 'too_large' : 'invalid', problem, { fields: { [fieldKey]: problem } });
  }
  if (bodyBytes > LIMITS.attachmentBytes + ENVELOPE_BYTES) refuseBadSize(bodyBytes);

  const silence = setTimeout(() => file.destroy(), SILENCE_MS);
  let sizeBytes = 0;
  try {
    for await (const chunk of file as AsyncIterable<Buffer>) {
      silence.refresh();
      if (chunk.length > 0) refuseBadSize((sizeBytes += chunk.length));
      yield chunk;
    }
  } catch (error) {
    throw error instanceof Refusal ? error : invalidField(fieldKey, 'The file did not arrive whole. Send it again.');
  } finally {
    clearTimeout(silence);
  }
  refuseBadSize(sizeBytes);
}
