import { ESTIMATE_SAMPLES, estimateDuration } from '@form-approval/core';
import type { Reply } from '@form-approval/core/api';
import type { CompanyDb } from '../db';

export async function estimateFor(db: CompanyDb, templateId: string): Promise<Reply<'GET /records/:id/estimate'>> {
  const rounds = await db
    .selectFrom('records')
    .select('approvedInMs')
    .where('templateId', '=', templateId)
    .where('approvedInMs', 'is not', null)
    .orderBy('updatedAt', 'desc')
    .limit(ESTIMATE_SAMPLES.max)
    .$narrowType<{ approvedInMs: number }>()
    .execute();
  return { withinMs: estimateDuration(rounds.map(({ approvedInMs }) => approvedInMs)), samples: rounds.length };
}
