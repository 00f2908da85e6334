import { useState, type ReactElement } from 'react';

import { ShortSelect } from '@/components/ui/short-select';
import { SwitchRow } from '@/components/ui/switch-row';

import { useRoleOptions } from './use-role-options';

interface SecondChoiceProps {
  value: string | undefined;
  error: string | undefined;
  confidential: boolean;
  onChange: (role: string | undefined) => void;
}

export function SecondChoice({ confidential, ...select }: SecondChoiceProps): ReactElement {
  const { value, error, onChange } = select;
  const roles = useRoleOptions(value ? [value] : []);
  const [isWanted, setWanted] = useState(false);
  const isOn = isWanted || value !== undefined || !!error;
  const when = confidential ? 'the form must be kept from everyone on this step' : 'this step has nobody';

  function turn(on: boolean): void {
    setWanted(on);
    if (!on) onChange(undefined);
  }

  return (
    <>
      <SwitchRow label="Second choice" help={`Another role to ask when ${when}.`} value={isOn} onChange={turn} />
      {isOn && <ShortSelect label="Second-choice role" options={roles} {...select} />}
    </>
  );
}
