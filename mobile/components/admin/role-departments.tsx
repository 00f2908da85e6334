import { canBeScoped, keepRoleScopes, roleLabel, scopeOfRole } from '@form-approval/core';
import { useState, type ReactElement } from 'react';

import { useDepartmentOptions } from '@/components/people/use-choices';
import { MultiSelect } from '@/components/ui/multi-select';
import { SwitchRow } from '@/components/ui/switch-row';

type RoleScopes = Record<string, string[]>;

interface RoleDepartmentsProps {
  /** The roles that are ticked. */
  roles: readonly string[];
  value: RoleScopes;
  error?: string;
  onChange: (roleScopes: RoleScopes) => void;
}

/** Limits a person's roles to some departments. A company of one department never sees it. */
export function RoleDepartments({
  roles,
  value: roleScopes,
  error,
  onChange,
}: RoleDepartmentsProps): ReactElement | null {
  const options = useDepartmentOptions().data ?? [];
  const [isWanted, setWanted] = useState(false);
  const scopable = roles.filter(canBeScoped);
  const isOn = isWanted || scopable.some((role) => scopeOfRole({ roleScopes }, role));
  if (scopable.length === 0 || (options.length < 2 && !isOn)) return null;

  function turn(on: boolean): void {
    setWanted(on);
    if (!on) onChange({});
  }

  function setDepartments(role: string, ids: string[]): void {
    setWanted(true);
    onChange(keepRoleScopes({ ...roleScopes, [role]: ids }, (other) => other !== role || ids.length > 0) ?? {});
  }

  return (
    <>
      <SwitchRow
        label="Only for some departments"
        help="They then approve and browse only the forms sent from those, and from the ones below."
        value={isOn}
        error={error}
        onChange={turn}
      />
      {isOn &&
        scopable.map((role) => (
          <MultiSelect
            key={role}
            label={`${roleLabel(role)} for`}
            placeholder="The whole company"
            options={options}
            values={scopeOfRole({ roleScopes }, role) ?? []}
            onChange={(ids) => setDepartments(role, ids)}
          />
        ))}
    </>
  );
}
