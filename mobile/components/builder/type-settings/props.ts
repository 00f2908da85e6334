import type { Field } from '@form-approval/core';
import type { ReactElement } from 'react';

import type { EditingProps } from '@/components/builder/open-template';

export interface SettingProps extends EditingProps {
  field: Field;
  /** The key of the table, where the field is a column. */
  table: string | undefined;
  /** The other fields beside this one. */
  others: readonly Field[];
  errorOf: (setting: keyof Field) => string | undefined;
  set: (changes: Partial<Field>) => void;
}

/** One of the settings behind "More settings". */
export interface ExtraSetting {
  name: string;
  fits: boolean;
  isSet: boolean;
  editor: ReactElement;
}
