import { X509Certificate } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, rename, writeFile } from 'node:fs/promises';
import { isIP } from 'node:net';
import { createSecureContext } from 'node:tls';
import { CommandError } from './command-error';

export interface Certificate {
  cert: string;
  key: string;
}

const DAY_MS = 86_400_000;
const LOOPBACK_NAMES = ['localhost', '127.0.0.1', '::1'];
const LIFETIME_DAYS = 365;
const RENEW_DAYS_EARLY = 30;

export async function readCertificate(certFile: string, keyFile: string): Promise<Certificate> {
  try {
    const certificate = { cert: await readFile(certFile, 'utf8'), key: await readFile(keyFile, 'utf8') };
    createSecureContext(certificate);
    return certificate;
  } catch (cause) {
    throw new CommandError(`${certFile} and ${keyFile} are not a PEM certificate and its key.`, { cause });
  }
}

export async function makeSelfSignedCertificate(host: string): Promise<Certificate> {
  const { generate } = await import('selfsigned');
  const altNames = [...new Set([...LOOPBACK_NAMES, host])].map((name) =>
    isIP(name) ? { type: 7 as const, ip: name } : { type: 2 as const, value: name },
  );
  const pems = await generate([{ name: 'commonName', value: 'form-approval' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    notAfterDate: new Date(Date.now() + LIFETIME_DAYS * DAY_MS),
    extensions: [
      { name: 'basicConstraints', cA: false },
      { name: 'extKeyUsage', serverAuth: true },
      { name: 'subjectAltName', altNames },
    ],
  });
  return { cert: pems.cert, key: pems.private };
}

function stillServes(pem: string, host: string): boolean {
  const certificate = new X509Certificate(pem);
  const matchedName = isIP(host) ? certificate.checkIP(host) : certificate.checkHost(host);
  // One that was made while the clock was ahead is not valid yet.
  const hasBegun = Date.parse(certificate.validFrom) <= Date.now();
  return (
    matchedName !== undefined && hasBegun && Date.parse(certificate.validTo) - Date.now() > RENEW_DAYS_EARLY * DAY_MS
  );
}

/** Keeps the certificate between starts, so that a browser warns only once. One file holds it and its key. */
export async function keptSelfSignedCertificate(file: string, host: string): Promise<Certificate> {
  if (existsSync(file)) {
    const kept = await readCertificate(file, file);
    if (stillServes(kept.cert, host)) return kept;
  }
  const certificate = await makeSelfSignedCertificate(host);
  // Another server on the same folder must never read half a file.
  const unfinished = `${file}.${process.pid}`;
  await writeFile(unfinished, `${certificate.cert}\n${certificate.key}\n`, { mode: 0o600, flush: true });
  await rename(unfinished, file);
  return certificate;
}
