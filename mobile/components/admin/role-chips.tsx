import { EMPLOYEE_ROLE, roleLabel } from '@form-approval/core';
import { useState, type ReactElement } from 'react';

import { Chip, ChipGroup } from '@/components/ui/chip';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { FieldFrame } from '@/components/ui/field-frame';
import { TextField } from '@/components/ui/text-field';

import { useRoleNames } from './use-choices';

interface RoleChipsProps {
  value: string[];
  onChange: (roles: string[]) => void;
  error?: string;
}

export function RoleChips({ value, onChange, error }: RoleChipsProps): ReactElement {
  const roles = useRoleNames(value).filter((role) => role !== EMPLOYEE_ROLE);
  // The name being typed, while the dialog is open.
  const [newRole, setNewRole] = useState<string>();

  function addRole(): void {
    const role = newRole?.trim().toLowerCase();
    if (role && !value.includes(role)) onChange([...value, role]);
    setNewRole(undefined);
  }

  return (
    <FieldFrame
      label="Roles"
      help="A role's holders approve the steps that name it. Admins manage people and templates."
      error={error}
    >
      <ChipGroup label="Roles">
        {roles.map((role) => {
          const held = value.includes(role);
          return (
            <Chip
              key={role}
              label={roleLabel(role)}
              selected={held}
              onPress={() => onChange(held ? value.filter((kept) => kept !== role) : [...value, role])}
            />
          );
        })}
        <Chip label="New role" icon="add" onPress={() => setNewRole('')} />
      </ChipGroup>
      <ConfirmDialog
        visible={newRole !== undefined}
        holdsInput
        title="New role"
        confirmLabel="Add"
        onConfirm={addRole}
        onClose={() => setNewRole(undefined)}
      >
        <TextField
          label="Role name"
          autoFocus
          maxLength={40}
          value={newRole}
          onChangeText={setNewRole}
          onSubmitEditing={addRole}
        />
      </ConfirmDialog>
    </FieldFrame>
  );
}
