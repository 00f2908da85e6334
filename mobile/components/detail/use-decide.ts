import type { Approval, Decision, Values } from '@form-approval/core';
import { use } from 'react';

import { api } from '@/lib/api';

import { StepFormContext } from './step-form';
import { usePostUnsentComment } from './unsent-comment';

interface Deciding {
  hasComment: boolean;
  decide: (decision: Decision, comment?: string) => Promise<void>;
}

/** Sends a decision after what is in the comment box. An approval takes the step's fields along. */
export function useDecide({ id: approvalId, recordId: id }: Approval): Deciding {
  const form = use(StepFormContext);
  const { hasComment, act } = usePostUnsentComment(id);
  return {
    hasComment,
    decide(decision, comment) {
      const post = (values?: Values): Promise<void> =>
        act(() =>
          api('POST /records/:id/decision', { params: { id }, body: { approvalId, decision, comment, values } }),
        );
      return form && decision === 'approved' ? form.send(post) : post();
    },
  };
}
