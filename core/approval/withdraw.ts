import { requireAction, requireActor } from './actions';
import type { Flow } from './schema';
import { Transition, unchanged, type FlowContext, type Outcome } from './transition';

export function withdraw(before: Flow, actorId: string, context: FlowContext): Outcome {
  requireActor('withdraw', before, actorId);
  if (before.status === 'withdrawn') return unchanged(before);
  requireAction('withdraw', before, actorId, context.now);

  const transition = new Transition(before, context);
  transition.log({ type: 'withdrawn', step: before.currentStep, actorId });
  transition.endRound('withdrawn');
  return transition.finish();
}
