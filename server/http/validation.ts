import { Refusal, type FieldErrors } from '@form-approval/core';
import type { z } from 'zod';

const MAX_REPORTED_PROBLEMS = 100;

/** Reads a caller's input, or refuses it with a message for each faulty field. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const fields: FieldErrors = {};
  for (const { path, message } of result.error.issues.slice(0, MAX_REPORTED_PROBLEMS)) {
    fields[path.join('.') || 'body'] ??= message;
  }
  const [key, message] = Object.entries(fields)[0] ?? [];
  throw new Refusal('invalid', `Check "${String(key)}": ${String(message)}`, { fields });
}
