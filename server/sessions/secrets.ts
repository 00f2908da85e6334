import { hash, randomBytes, randomInt } from 'node:crypto';

/** No characters that look alike on paper, and no vowels, so that a code spells no word. */
const CODE_ALPHABET = 'BCDFGHJKMNPQRSTVWXYZ2346789';

/** Groups of four characters for a person to type, such as `K7QD-9XMB`. A group holds 19 bits. */
export function randomCode(groups: number): string {
  const character = (): string => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length));
  return Array.from({ length: groups }, () => character() + character() + character() + character()).join('-');
}

export function randomToken(): string {
  return randomBytes(32).toString('base64url');
}

/** For random secrets, which need no slow hash. */
export function hashSecret(secret: string): string {
  return hash('sha256', secret, 'base64url');
}
