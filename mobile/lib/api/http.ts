import { APP_VERSION, APP_VERSION_HEADER } from '@form-approval/core';
import type { ErrorBody } from '@form-approval/core/api';
import axios, { type AxiosRequestConfig } from 'axios';

import { useIsOutdated } from '@/stores/outdated';
import { endSession, useSession } from '@/stores/session';

import { ApiError, unreachable } from './api-error';
import { serverOrigin } from './server-address';

export const TIMEOUT_MS = 30_000;

/** The full address of a path from the server's root, such as an attachment's `url`. */
export function serverUrl(path: string): string {
  return serverOrigin() + path;
}

/** What every call says of the app and its user. */
export function callHeaders(): Record<string, string> {
  const { token } = useSession.getState();
  return { [APP_VERSION_HEADER]: APP_VERSION, ...(!!token && { Authorization: `Bearer ${token}` }) };
}

function readErrorBody(body: unknown): ErrorBody | undefined {
  try {
    const text = body instanceof ArrayBuffer ? new TextDecoder().decode(body) : body;
    const parsed = (typeof text === 'string' ? JSON.parse(text) : text) as Partial<ErrorBody>;
    return parsed.error && parsed.message ? (parsed as ErrorBody) : undefined;
  } catch {
    return undefined;
  }
}

/**
 * Turns the body of a failed reply into an error, and ends the session if that is what it says. Calls that cannot go
 * through `callServer`, such as streams, pass their failures here with the `callHeaders()` that they sent.
 */
export function failureOf(body: unknown, sentHeaders: Record<string, string>): ApiError {
  const refusal = readErrorBody(body);
  // A proxy or a Wi-Fi portal answered in the server's place.
  if (!refusal) return unreachable();
  const error = new ApiError(refusal);
  if (error.code === 'update_required') useIsOutdated.setState(true, true);
  if (isCurrentSession(sentHeaders)) {
    if (error.code === 'company_suspended') endSession('suspended');
    if (error.code === 'unauthenticated' && sentHeaders.Authorization) endSession('expired');
  }
  return error;
}

function isCurrentSession(sentHeaders: Record<string, string>): boolean {
  return sentHeaders.Authorization === callHeaders().Authorization;
}

/** A reply meant for the last user must never reach the next one. */
export function requireSameSession(sentHeaders: Record<string, string>): void {
  if (isCurrentSession(sentHeaders)) return;
  throw new ApiError({ error: 'unauthenticated', message: 'You have been signed out.' });
}

type CallConfig = Omit<AxiosRequestConfig, 'headers'> & { url: string; headers?: Record<string, string> };

/**
 * One call to a path from the server's root. It rejects with an ApiError only. A call is given up after 30 seconds,
 * and an upload (FormData) or a download (`responseType: 'arraybuffer'`) after 30 seconds without progress.
 */
export async function callServer<Data>(config: CallConfig): Promise<Data> {
  const headers = callHeaders();
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  let timer = setTimeout(abort, TIMEOUT_MS);
  let settled = false;

  function extend(): void {
    clearTimeout(timer);
    if (!settled) timer = setTimeout(abort, TIMEOUT_MS);
  }
  const whileTransferring: AxiosRequestConfig = {
    onUploadProgress(event) {
      extend();
      config.onUploadProgress?.(event);
    },
    onDownloadProgress: extend,
  };
  const isTransfer = config.data instanceof FormData || config.responseType === 'arraybuffer';
  if (config.signal?.aborted) abort();
  config.signal?.addEventListener?.('abort', abort);

  const url = serverUrl(config.url);
  const response = await axios
    .request<Data>({
      ...config,
      ...(isTransfer && whileTransferring),
      url,
      headers: { ...headers, Prefer: 'brief-records', ...config.headers },
      signal: controller.signal,
      validateStatus: null,
    })
    .catch(() => undefined);
  settled = true;
  clearTimeout(timer);

  requireSameSession(headers);
  if (!response) throw unreachable();
  if (response.status >= 300) throw failureOf(response.data, headers);
  // The API never sends pages, but a Wi-Fi portal does.
  if (!isTransfer && String(response.headers['content-type']).startsWith('text/html')) throw unreachable();
  return response.data;
}
