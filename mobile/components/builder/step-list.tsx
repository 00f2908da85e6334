import {
  choosingFieldOf,
  LIMITS,
  managerLabel,
  moveItem,
  renumber,
  stepAt,
  withRoute,
  type RouteStep,
} from '@form-approval/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { usePersonName } from '@/components/people/use-people';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useDisplayContext } from '@/hooks/use-display-context';

import { ItemSummary } from './item-summary';
import type { Editing, EditingProps } from './open-template';
import { Reorderable } from './reorderable';
import { describeCondition } from './rules/describe-rules';
import { nameOfField, nameOfRole, problemAt } from './words';

function openStep({ id }: Editing, step: number): void {
  router.push({ pathname: '/admin/templates/[id]/step', params: { id, step } });
}

export function StepList({ editing }: EditingProps): ReactElement {
  const { definition, problems, change } = editing;
  const { route, confidential } = definition;
  const isFull = route.length >= LIMITS.stepsPerRoute;

  function add(): void {
    const approverType = route.length === 0 && !confidential ? 'manager' : 'role';
    change({ route: renumber([...route, { order: 0, approverType, rule: 'any' }]) });
    openStep(editing, route.length + 1);
  }

  const rows = route.map((step, index) => {
    const problem = problemAt(problems, `route.${index}`);
    const content = <StepSummary editing={editing} step={step} problem={problem} />;
    return { key: String(index), name: stepAt(route, step.order).name, invalid: !!problem, content };
  });

  return (
    <>
      {!!problems.route && <Notice tone="danger" message={problems.route} />}
      {confidential && route.some(({ approverType }) => approverType === 'manager' || approverType === 'head') && (
        <Notice
          tone="warning"
          message="This form is confidential, but a step sends it to the applicant’s manager or department head."
        />
      )}
      <Text color="muted">Steps are asked in turn. The form is approved when the last one is.</Text>
      {rows.length > 0 && (
        <Reorderable rows={rows} onMove={(from, to) => change(withRoute(definition, moveItem(route, from, to)))} />
      )}
      <Button
        variant="outline"
        icon="add"
        label={isFull ? `At most ${LIMITS.stepsPerRoute} steps` : 'Add step'}
        disabled={isFull}
        onPress={add}
      />
      {rows.length > 0 && (
        <Button
          variant="tinted"
          icon="alt-route"
          label="Try the route"
          onPress={() => router.push({ pathname: '/admin/templates/[id]/try-route', params: { id: editing.id } })}
        />
      )}
    </>
  );
}

function StepSummary({ editing, step, problem }: EditingProps & { step: RouteStep; problem?: string }): ReactElement {
  const { route, fields } = editing.definition;
  const { order, approverType, approverRef, rule, when, level, alongside, distinct, verb } = step;
  const field = choosingFieldOf(editing.definition, order);
  const person = usePersonName(approverType === 'user' ? approverRef : undefined);
  const who = {
    manager: `The applicant’s ${managerLabel(level).toLowerCase()}`,
    head: 'The head of the applicant’s department',
    field: field ? `The person chosen in “${nameOfField(field)}”` : 'A person chosen on the form',
    user: person ?? 'A person',
    role: approverRef ? `${nameOfRole(approverRef)} · ${rule === 'all' ? 'all of them' : 'any one'}` : 'A role',
  };
  const details = [
    who[approverType],
    alongside && 'alongside the step before',
    distinct && 'a different person',
    verb && `“${verb}”`,
  ];
  return (
    <ItemSummary
      title={`${order}. ${stepAt(route, order).name || 'Untitled step'}`}
      detail={details.filter(Boolean).join(' · ')}
      condition={describeCondition(when, { fields }, useDisplayContext())}
      problem={problem}
      onPress={() => openStep(editing, order)}
    />
  );
}
