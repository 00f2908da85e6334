import type { RouteStep, TemplateDefinition } from '@form-approval/core';
import type { ReactElement } from 'react';

import { PersonSelect } from '@/components/people/person-select';
import { ShortSelect } from '@/components/ui/short-select';
import { SwitchRow } from '@/components/ui/switch-row';

import { useRoleOptions } from './use-role-options';
import { fieldOptions } from './words';

export interface StepSettingProps {
  definition: TemplateDefinition;
  step: RouteStep;
  errorOf: (setting: keyof RouteStep) => string | undefined;
  set: (changes: Partial<RouteStep>) => void;
}

const APPROVER_TYPES = [
  { value: 'manager', label: 'Manager' },
  { value: 'head', label: 'Department head' },
  { value: 'role', label: 'Role' },
  { value: 'user', label: 'Person' },
  { value: 'field', label: 'Person chosen on the form' },
] as const;

const HELP: Partial<Record<RouteStep['approverType'], string>> = {
  manager: 'The applicant’s manager, or else their department’s head.',
  head: 'The head of the applicant’s department, or else of the nearest one above it.',
};

/** Whom a step asks. */
export function StepApprover({ definition, step, errorOf, set }: StepSettingProps): ReactElement {
  const { approverType, approverRef, rule } = step;
  const roles = useRoleOptions(approverType === 'role' && approverRef ? [approverRef] : []);
  const approver = {
    value: approverRef,
    error: errorOf('approverRef'),
    required: true,
    onChange: (chosen?: string) => set({ approverRef: chosen }),
  };

  function changeType(type = approverType): void {
    if (type !== approverType) set({ approverType: type, approverRef: undefined, level: undefined, rule: 'any' });
  }

  return (
    <>
      <ShortSelect
        label="Who approves"
        help={HELP[approverType]}
        options={APPROVER_TYPES}
        value={approverType}
        onChange={changeType}
      />
      {approverType === 'user' && <PersonSelect label="Person" {...approver} />}
      {approverType === 'field' && (
        <ShortSelect
          label="Person field"
          help="A required field in which a person is chosen."
          options={fieldOptions(definition.fields.filter(({ type }) => type === 'user'))}
          {...approver}
        />
      )}
      {approverType === 'role' && <ShortSelect label="Role" options={roles} {...approver} />}
      {(approverType === 'role' || !!errorOf('rule')) && (
        <SwitchRow
          label="All of them must approve"
          help="Otherwise any one holder of the role decides."
          value={rule === 'all'}
          error={errorOf('rule')}
          onChange={(all) => set({ rule: all ? 'all' : 'any' })}
        />
      )}
    </>
  );
}
