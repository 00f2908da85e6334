import { describeRoles, EMPLOYEE_ROLE, heldRoles, roleLabel, standInRoles, type User } from '@form-approval/core';
import { useState, type ReactElement } from 'react';

import { useRoleNames } from '@/components/people/use-choices';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { FieldFrame } from '@/components/ui/field-frame';
import { Notice } from '@/components/ui/notice';
import { TextField } from '@/components/ui/text-field';

/** Only what the admin has ticked and unticked, so that the person's other roles stay as the server has them. */
interface RoleEdits {
  addRoles: string[];
  removeRoles: string[];
}

export const NO_ROLE_EDITS: RoleEdits = { addRoles: [], removeRoles: [] };

export function tickedRoles(person: User | undefined, { addRoles, removeRoles }: RoleEdits): string[] {
  return [...(person ? heldRoles(person) : []), ...addRoles].filter((role) => !removeRoles.includes(role));
}

interface RoleChipsProps {
  /** Absent for someone new. */
  person?: User;
  value: RoleEdits;
  onChange: (edits: RoleEdits) => void;
  error?: string;
}

export function RoleChips({ person, value: { addRoles, removeRoles }, onChange, error }: RoleChipsProps): ReactElement {
  const saved = person ? heldRoles(person) : [];
  const ticked = tickedRoles(person, { addRoles, removeRoles });
  const covered = person ? standInRoles(person).filter((role) => !ticked.includes(role)) : [];
  const roles = useRoleNames([...saved, ...addRoles]).filter((role) => role !== EMPLOYEE_ROLE);
  // The name being typed, while the dialog is open.
  const [newRole, setNewRole] = useState<string>();

  function setTicked(role: string, isTicked: boolean): void {
    const isOther = (other: string): boolean => other !== role;
    const edits = { addRoles: addRoles.filter(isOther), removeRoles: removeRoles.filter(isOther) };
    if (isTicked !== saved.includes(role)) edits[isTicked ? 'addRoles' : 'removeRoles'].push(role);
    onChange(edits);
  }

  function addRole(): void {
    const role = newRole?.trim().toLowerCase();
    if (role) setTicked(role, true);
    setNewRole(undefined);
  }

  return (
    <FieldFrame
      label="Roles"
      help="A role's holders approve the steps that name it. Admins manage people and templates."
      error={error}
    >
      <ChipGroup label="Roles">
        {roles.map((role) => (
          <Chip
            key={role}
            label={roleLabel(role)}
            selected={ticked.includes(role)}
            onPress={() => setTicked(role, !ticked.includes(role))}
          />
        ))}
        <Chip label="New role" icon="add" onPress={() => setNewRole('')} />
      </ChipGroup>
      {covered.length > 0 && (
        <Notice
          title={`Stands in for ${describeRoles(covered)}`}
          message="They approve for each until someone else holds it, but cannot browse by it and get no confidential forms. Tick a role that they really hold."
        />
      )}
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
