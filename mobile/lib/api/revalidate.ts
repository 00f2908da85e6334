import axios, { getAdapter, type AxiosAdapter } from 'axios';

import { useSession } from '@/stores/session';

const KEPT_REPLIES = 12;

/** The latest replies that had an ETag, by address, as they came and with the least recently used first. */
const replies = new Map<string, { etag: string; text: unknown }>();

useSession.subscribe(({ token }, previous) => {
  if (token !== previous.token) replies.clear();
});

/**
 * Sends back the ETag of a reply that it has seen, and turns the 304 into that reply. The system's HTTP cache cannot do
 * this, since the server forbids it to store what would outlast the session.
 */
export const revalidatingAdapter: AxiosAdapter = async (config) => {
  const address = axios.getUri(config);
  const known = replies.get(address);
  if (known) config.headers.set('If-None-Match', known.etag);

  const received = await getAdapter(axios.defaults.adapter)(config);
  const response = known && received.status === 304 ? { ...received, status: 200, data: known.text } : received;

  const etag: unknown = response.headers.etag;
  replies.delete(address);
  if (response.status === 200 && typeof etag === 'string') replies.set(address, { etag, text: response.data });
  for (const oldest of [...replies.keys()].slice(0, -KEPT_REPLIES)) replies.delete(oldest);
  return response;
};
