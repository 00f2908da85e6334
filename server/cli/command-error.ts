import { inspect } from 'node:util';
import { Refusal } from '@form-approval/core';

/** A failure that the operator can mend. */
export class CommandError extends Error {
  override name = 'CommandError';
}

const EXPECTED_ERRORS = new Set(['CommandError', 'StoreSetupError', 'StoreUnavailableError']);

function flagOf(field: string): string {
  return `--${field.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`)}`;
}

function withCauses(error: Error & { code?: unknown }): string {
  // A refused connection to a name with several addresses has a code but no message.
  const message = error.message || String(error.code);
  return error.cause instanceof Error ? `${message} (${withCauses(error.cause)})` : message;
}

/** A sentence for what the operator or the system got wrong, and a stack trace only for a fault of this program. */
export function describeFailure(error: unknown): string {
  if (error instanceof Refusal) {
    const problems = Object.entries(error.details.fields ?? {}).map(([field, text]) => `${flagOf(field)}: ${text}`);
    return problems.join('\n       ') || error.message;
  }
  // Errors from the system and from the databases carry a code.
  const isExpected = error instanceof Error && (EXPECTED_ERRORS.has(error.name) || 'code' in error);
  return isExpected ? withCauses(error) : inspect(error);
}
