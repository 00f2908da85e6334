import { LIMITS } from '../limits';
import { invalidField } from '../refusal';
import { checkLength } from '../text';
import { requireAction } from './actions';
import type { Flow } from './schema';
import { Transition, unchanged, type FlowContext, type Outcome } from './transition';

export function checkComment(body: string): string | undefined {
  return body.trim() === '' ? 'Write a comment.' : checkLength(body.trim(), LIMITS.commentLength);
}

/** A reject or a return needs a reason. */
export function checkReason(reason: string): string | undefined {
  return reason.trim() === '' ? 'Give a reason, so that the applicant knows why.' : checkComment(reason);
}

interface AddComment {
  actorId: string;
  commentId: string;
  body: string;
}

export function addComment(before: Flow, { actorId, commentId, body }: AddComment, context: FlowContext): Outcome {
  const isRetry = before.timeline.some((event) => event.commentId === commentId && event.actorId === actorId);
  if (isRetry) return unchanged(before);
  requireAction('comment', before, actorId, context.now);
  if (before.timeline.some((event) => event.commentId === commentId)) throw invalidField('id', 'That id is taken.');
  const problem = checkComment(body);
  if (problem) throw invalidField('body', problem);

  const transition = new Transition(before, context);
  transition.log({ type: 'commented', actorId, commentId, comment: body.trim() });
  return transition.finish();
}
