import { LIMITS, renumber, stepAt, type RouteStep } from '@form-approval/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PersonSelect } from '@/components/people/person-select';
import { FieldFrame } from '@/components/ui/field-frame';
import { Segments } from '@/components/ui/segments';
import { ShortSelect } from '@/components/ui/short-select';
import { SwitchRow } from '@/components/ui/switch-row';
import { TextField } from '@/components/ui/text-field';

import { ItemScreen, MissingItem } from './item-screen';
import type { EditingProps } from './open-template';
import { ConditionEditor } from './rules/condition-editor';
import { SecondChoice } from './second-choice';
import { useRoleOptions } from './use-role-options';
import { nameOfTemplate, problemAt } from './words';

const APPROVER_TYPES = [
  { value: 'manager', label: 'Manager' },
  { value: 'role', label: 'Role' },
  { value: 'user', label: 'Person' },
] as const;

export function StepScreen({ editing: { definition, problems, change } }: EditingProps): ReactElement {
  const order = Number(useLocalSearchParams<{ step: string }>().step);
  const { route, fields } = definition;
  const step = route[order - 1];
  const roles = useRoleOptions(step?.approverType === 'role' && step.approverRef ? [step.approverRef] : []);
  if (!step) return <MissingItem title="This step was removed" />;

  const errorOf = (setting: keyof RouteStep): string | undefined =>
    problemAt(problems, `route.${order - 1}.${setting}`);
  const set = (changes: Partial<RouteStep>): void =>
    change({ route: route.map((one) => (one === step ? { ...step, ...changes } : one)) });
  const approver = {
    value: step.approverRef,
    error: errorOf('approverRef'),
    required: true,
    onChange: (approverRef?: string) => set({ approverRef }),
  };

  return (
    <ItemScreen
      title={stepAt(route, order).name || 'Untitled step'}
      subtitle={`Step ${order} of ${nameOfTemplate(definition)}`}
      consequence="Forms already submitted keep their route."
      onRemove={() => change({ route: renumber(route.filter((one) => one !== step)) })}
    >
      <TextField
        label="Step name"
        help="Shown on the timeline, such as “Budget check”."
        maxLength={LIMITS.nameLength}
        value={step.name ?? ''}
        error={errorOf('name')}
        onChangeText={(name) => set({ name: name || undefined })}
      />
      <FieldFrame
        label="Who approves"
        help={step.approverType === 'manager' ? 'The applicant’s manager, or else their department’s head.' : undefined}
      >
        <Segments
          label="Who approves"
          options={APPROVER_TYPES}
          value={step.approverType}
          onChange={(approverType) =>
            approverType !== step.approverType && set({ approverType, approverRef: undefined, rule: 'any' })
          }
        />
      </FieldFrame>
      {step.approverType === 'user' && <PersonSelect label="Person" {...approver} />}
      {step.approverType === 'role' && (
        <>
          <ShortSelect label="Role" options={roles} {...approver} />
          <SwitchRow
            label="All of them must approve"
            help="Otherwise any one holder of the role decides."
            value={step.rule === 'all'}
            onChange={(all) => set({ rule: all ? 'all' : 'any' })}
          />
        </>
      )}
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
    </ItemScreen>
  );
}
