import { EMPLOYEE_ROLE, type Scope } from '@form-approval/core';
import { useState, type ReactElement } from 'react';

import { PersonPicker } from '@/components/people/person-picker';
import { useDepartmentOptions } from '@/components/people/use-choices';
import { usePersonName } from '@/components/people/use-people';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { ErrorNotice } from '@/components/ui/error-notice';
import { FieldFrame } from '@/components/ui/field-frame';
import { MultiSelect } from '@/components/ui/multi-select';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';

import { useRoleOptions } from './use-role-options';

interface ScopeEditorProps {
  title: string;
  help: string;
  value: Scope;
  error: string | undefined;
  onChange: (scope: Scope) => void;
}

export function ScopeEditor({ title, help, value, error, onChange }: ScopeEditorProps): ReactElement {
  const [picking, setPicking] = useState(false);
  const departments = useDepartmentOptions();
  const options = departments.data ?? [];
  const set = (changes: Partial<Scope>): void => onChange({ ...value, ...changes });
  const { userIds } = value;
  return (
    <Section title={title}>
      <Text variant="small" color="muted">
        {help}
      </Text>
      {!!error && <Notice tone="danger" message={error} />}
      <ErrorNotice
        error={departments.isLoadingError ? departments.error : undefined}
        onRetry={() => void departments.refetch()}
      />
      <MultiSelect
        label="Roles"
        placeholder="None"
        options={useRoleOptions([EMPLOYEE_ROLE, ...value.roles])}
        values={value.roles}
        onChange={(roles) => set({ roles })}
      />
      <MultiSelect
        label="Departments"
        placeholder="None"
        help="Each includes those below it."
        options={options}
        values={value.departmentIds}
        onChange={(departmentIds) => set({ departmentIds })}
      />
      <FieldFrame label="People">
        <ChipGroup label="People">
          {userIds.map((id) => (
            <PersonChip key={id} id={id} onRemove={() => set({ userIds: userIds.filter((kept) => kept !== id) })} />
          ))}
          <Chip label="Add person" icon="add" onPress={() => setPicking(true)} />
        </ChipGroup>
      </FieldFrame>
      <MultiSelect
        label="Except departments"
        placeholder="None"
        help="Left out, whatever is chosen above."
        options={options}
        values={value.excludeDepartmentIds ?? []}
        onChange={(excludeDepartmentIds) => set({ excludeDepartmentIds })}
      />
      {picking && (
        <PersonPicker
          title={title}
          excludeIds={userIds}
          onClose={() => setPicking(false)}
          onPick={({ id }) => {
            set({ userIds: [...userIds, id] });
            setPicking(false);
          }}
        />
      )}
    </Section>
  );
}

function PersonChip({ id, onRemove }: { id: string; onRemove: () => void }): ReactElement {
  const name = usePersonName(id) ?? '…';
  return <Chip label={name} accessibilityLabel={`Remove ${name}`} trailingIcon="close" onPress={onRemove} />;
}
