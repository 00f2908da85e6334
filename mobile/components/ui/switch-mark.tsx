import type { ReactElement } from 'react';
import { Switch } from 'react-native-paper';

import { usePalette } from '@/hooks/use-theme';

export function SwitchMark({ on }: { on: boolean }): ReactElement {
  return <Switch value={on} color={usePalette().accentFill} />;
}
