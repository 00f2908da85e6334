import { LIMITS, stepAt, withRoute, type RouteStep } from '@form-approval/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { TextField } from '@/components/ui/text-field';

import { ItemScreen, MissingItem } from './item-screen';
import { MoreStepSettings } from './more-step-settings';
import type { EditingProps } from './open-template';
import { ConditionEditor } from './rules/condition-editor';
import { SecondChoice } from './second-choice';
import { StepApprover } from './step-approver';
import { nameOfTemplate, problemAt } from './words';

/** A step that ran alongside the removed one must not join the steps before that. */
function withoutStep(route: readonly RouteStep[], removed: RouteStep): RouteStep[] {
  return route
    .filter((step) => step !== removed)
    .map((step) => (step.order === removed.order + 1 && !removed.alongside ? { ...step, alongside: undefined } : step));
}

export function StepScreen({ editing: { definition, problems, change } }: EditingProps): ReactElement {
  const order = Number(useLocalSearchParams<{ step: string }>().step);
  const { route, fields } = definition;
  const step = route[order - 1];
  if (!step) return <MissingItem title="This step was removed" />;

  const errorOf = (setting: keyof RouteStep): string | undefined =>
    problemAt(problems, `route.${order - 1}.${setting}`);
  const set = (changes: Partial<RouteStep>): void =>
    change({ route: route.map((one) => (one === step ? { ...step, ...changes } : one)) });
  const settingProps = { definition, step, errorOf, set };

  return (
    <ItemScreen
      title={stepAt(route, order).name || 'Untitled step'}
      subtitle={`Step ${order} of ${nameOfTemplate(definition)}`}
      consequence="Forms already submitted keep their route."
      onRemove={() => change(withRoute(definition, withoutStep(route, step)))}
    >
      <TextField
        label="Step name"
        help="Shown on the timeline, such as “Budget check”."
        maxLength={LIMITS.nameLength}
        value={step.name ?? ''}
        error={errorOf('name')}
        onChangeText={(name) => set({ name: name || undefined })}
      />
      <StepApprover {...settingProps} />
      <ConditionEditor
        label="Ask only if…"
        help="If that field is left empty or hidden, the step is asked."
        place={{ fields }}
        fields={fields}
        value={step.when}
        error={errorOf('when')}
        onChange={(when) => set({ when })}
      />
      <SecondChoice
        value={step.secondChoice}
        error={errorOf('secondChoice')}
        confidential={definition.confidential}
        onChange={(secondChoice) => set({ secondChoice })}
      />
      <MoreStepSettings {...settingProps} />
    </ItemScreen>
  );
}
