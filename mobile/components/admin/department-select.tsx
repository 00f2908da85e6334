import type { ReactElement } from 'react';

import { useDepartmentOptions } from '@/components/people/use-choices';
import { Select } from '@/components/ui/select';
import type { SelectProps } from '@/components/ui/short-select';
import { describeError } from '@/lib/api/api-error';

/** With no choice it shows the top department, which is where the server puts whatever has none. */
export function DepartmentSelect({ value, error, ...select }: Omit<SelectProps<string>, 'options'>): ReactElement {
  const departments = useDepartmentOptions();
  const options = departments.data ?? [];
  const failure = departments.isLoadingError ? describeError(departments.error) : undefined;
  return <Select {...select} options={options} value={value ?? options[0]?.value} error={error ?? failure} />;
}
