import { LIMITS } from '../limits';
import { invalidField } from '../refusal';
import { checkLength, isBlankText } from '../text';
import { actorIdOf } from './flow';
import type { Flow } from './schema';
import { Transition, unchanged, type FlowContext, type Outcome } from './transition';

export function checkComment(body: string): string | undefined {
  return isBlankText(body) ? 'Write a comment.' : checkLength(body.trim(), LIMITS.commentLength);
}

/** A reject or a return needs a reason. */
export function checkReason(reason: string): string | undefined {
  return isBlankText(reason) ? 'Give a reason, so that the applicant knows why.' : checkComment(reason);
}

interface AddComment {
  actorId: string;
  commentId: string;
  body: string;
}

export function addComment(before: Flow, { actorId, commentId, body }: AddComment, context: FlowContext): Outcome {
  const earlier = before.timeline.find((event) => event.type === 'commented' && event.commentId === commentId);
  if (earlier && actorIdOf(earlier) === actorId) return unchanged(before);

  const transition = Transition.ofCommand('comment', before, { actorId }, context);
  if (earlier) throw invalidField('id', 'That id is taken.');
  const problem = checkComment(body);
  if (problem) throw invalidField('body', problem);
  transition.log({ type: 'commented', actorId, commentId, comment: body.trim() });
  return transition.finish();
}
