import { withSteps } from '@form-approval/core';
import type { FormRecord } from '@form-approval/core/api';
import type { QueryKey } from '@tanstack/react-query';

/** Brings an answer that version 0.1.0 stored on the device into today's shape, so that it still opens offline. */
export function upgradeCachedAnswer([name]: QueryKey, answer: unknown): unknown {
  if (name !== 'GET /records/:id') return answer;
  const { steps, template } = answer as Partial<FormRecord>;
  return template && !steps ? withSteps(answer as Omit<FormRecord, 'steps'>, template.route) : answer;
}
