import { invalidField } from '@form-approval/core';
import { hash, verify } from '@node-rs/argon2';
import { queueHashing } from './hashing-queue';

const KEYBOARD_RUNS = [
  '01234567890123456789012345678901234567890',
  'abcdefghijklmnopqrstuvwxyz',
  'qwertyuiopasdfghjklzxcvbnm',
];
const SHORTEST_REPEATED_PART = 5;

let commonPasswords: Promise<Set<string>> | undefined;

/** Argon2id with the library's defaults, which are OWASP's: 19 MiB and two passes. */
export function hashPassword(companyId: string, password: string): Promise<string> {
  // Keyboards differ in how they compose accented letters.
  return queueHashing(companyId, () => hash(password.normalize('NFKC')));
}

/** Takes as long without a stored hash, so that the time does not tell who has an account. */
export async function isPasswordRight(
  companyId: string,
  password: string,
  storedHash: string | null | undefined,
): Promise<boolean> {
  if (storedHash) return queueHashing(companyId, () => verify(storedHash, password.normalize('NFKC')));
  await hashPassword(companyId, password);
  return false;
}

export async function refuseCommonPassword(field: string, password: string): Promise<void> {
  commonPasswords ??= import('@zxcvbn-ts/language-common').then(
    ({ dictionary }) => new Set(dictionary['passwords-common']),
  );
  const common = await commonPasswords;
  const lowered = password.toLowerCase();
  const repeatedPart = /^(.+?)\1+$/su.exec(lowered)?.[1] ?? lowered;
  if (
    common.has(lowered) ||
    common.has(repeatedPart) ||
    repeatedPart.length < SHORTEST_REPEATED_PART ||
    KEYBOARD_RUNS.some((run) => run.includes(repeatedPart))
  ) {
    throw invalidField(field, 'This password is too common. Try a few unrelated words.');
  }
}
