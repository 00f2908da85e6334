import { isSetAside } from './flow';
import { requireActor } from './policy';
import type { Flow } from './schema';
import { Transition, unchanged, type FlowContext, type Outcome } from './transition';

/** The form stays returned and can be resubmitted, but no longer asks for its applicant's attention. */
export function setAside(before: Flow, actorId: string, context: FlowContext): Outcome {
  requireActor('set_aside', before, actorId);
  if (isSetAside(before)) return unchanged(before);

  const transition = Transition.ofCommand('set_aside', before, { actorId }, context);
  transition.log({ type: 'set_aside', actorId });
  return transition.finish();
}
