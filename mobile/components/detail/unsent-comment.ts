import { checkComment, isBlankText } from '@form-approval/core';
import type { FormRecord } from '@form-approval/core/api';

import { applyAction } from '@/components/records/apply-action';
import { api } from '@/lib/api';
import { ApiError } from '@/lib/api/api-error';

import { useUnsentWords, type UnsentWords } from './unsent-words';

export async function postComment(recordId: string, { text, id, markSent }: UnsentWords): Promise<void> {
  const problem = checkComment(text);
  if (problem) throw new ApiError({ error: 'invalid', message: `Your comment cannot be sent. ${problem}` });
  await api('POST /records/:id/comments', { params: { id: recordId }, body: { id, body: text } });
  markSent();
}

interface PostUnsentComment {
  hasComment: boolean;
  /** Sends what is in the comment box, then makes the call and shows its result. */
  act: (call: () => Promise<FormRecord>) => Promise<void>;
}

/** For the actions that end a task. After one the form may be closed or off the screen, too late for a comment. */
export function usePostUnsentComment(recordId: string): PostUnsentComment {
  const words = useUnsentWords(recordId, 'comment');
  const hasComment = !isBlankText(words.text);
  return {
    hasComment,
    act: (call) => applyAction(recordId, hasComment ? postComment(recordId, words).then(call) : call()),
  };
}
