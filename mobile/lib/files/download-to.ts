import { File } from 'expo-file-system';

import { api } from '@/lib/api';
import { ApiError, unreachable } from '@/lib/api/api-error';
import { callHeaders, requireSameSession, serverUrl, TIMEOUT_MS } from '@/lib/api/http';
import { newId } from '@/lib/ids';

/** A failed download keeps no reply, and names its status only in its message. */
async function explain(error: unknown): Promise<unknown> {
  const status = /response has status:? (\d+)/.exec(String(error))?.[1];
  if (!status) return unreachable();
  if (status === '404') return new ApiError({ error: 'not_found', message: 'The file was not found.' });
  // An ordinary call finds out whether the session has ended.
  await api('GET /me');
  return error;
}

/** The system writes the reply straight to disk. The file takes its name only once it is whole. */
export async function downloadTo(file: File, path: string): Promise<void> {
  const headers = callHeaders();
  const arriving = new File(file.parentDirectory, `${newId()}.part`);
  const stalled = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  function onProgress(): void {
    clearTimeout(timer);
    timer = setTimeout(() => stalled.abort(), TIMEOUT_MS);
  }

  try {
    onProgress();
    await File.downloadFileAsync(serverUrl(path), arriving, { headers, signal: stalled.signal, onProgress });
    requireSameSession(headers);
  } catch (error) {
    if (arriving.exists) arriving.delete();
    throw error instanceof ApiError ? error : await explain(error);
  } finally {
    clearTimeout(timer);
  }
  await arriving.move(file, { overwrite: true });
}
