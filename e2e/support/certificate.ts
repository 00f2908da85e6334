import { createHash, X509Certificate } from 'node:crypto';
import { join } from 'node:path';
import { Agent, setGlobalDispatcher } from 'undici';
import { keptSelfSignedCertificate } from '../../server/cli/certificate';
import { temporaryFolder } from './temporary';

export interface TestCertificate {
  /** Holds the certificate and its key. */
  file: string;
  /** What Chromium takes to trust this one key, as a service worker and the HTTP cache require. */
  publicKeyHash: string;
}

async function makeCertificate(): Promise<TestCertificate> {
  const file = join(temporaryFolder(), 'certificate.pem');
  const { cert } = await keptSelfSignedCertificate(file, '127.0.0.1');
  setGlobalDispatcher(new Agent({ connect: { ca: cert } }));
  const publicKey = new X509Certificate(cert).publicKey.export({ type: 'spki', format: 'der' });
  return { file, publicKeyHash: createHash('sha256').update(publicKey).digest('base64') };
}

let certificate: Promise<TestCertificate> | undefined;

/** The certificate that this process's servers present, and that its `fetch` and its browsers trust. */
export function testCertificate(): Promise<TestCertificate> {
  return (certificate ??= makeCertificate());
}
