import { requireActor } from './policy';
import type { Flow } from './schema';
import { currentStepOf, onStep } from './steps';
import { Transition, unchanged, type FlowContext, type Outcome } from './transition';

export function withdraw(before: Flow, actorId: string, context: FlowContext): Outcome {
  requireActor('withdraw', before, actorId);
  if (before.status === 'withdrawn') return unchanged(before);

  const transition = Transition.ofCommand('withdraw', before, { actorId }, context);
  transition.log({ type: 'withdrawn', ...onStep(currentStepOf(before)), actorId });
  transition.endRound('withdrawn');
  return transition.finish();
}
