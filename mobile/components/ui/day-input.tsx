import type { ReactElement } from 'react';

import { MomentInput, type MomentInputProps } from './moment-input';

export function DayInput(props: Omit<MomentInputProps, 'mode'>): ReactElement {
  return <MomentInput {...props} mode="date" />;
}
