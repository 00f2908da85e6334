import { isIPv4 } from 'node:net';

/** Whether traffic to this host stays on the machine, and so needs no TLS. */
export function isLoopback(host: string): boolean {
  return host === 'localhost' || host === '::1' || (isIPv4(host) && host.startsWith('127.'));
}
