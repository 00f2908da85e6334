import type { ComponentProps, ReactNode } from 'react';

import type * as LaterCode from './later-code';
import { useLaterCode } from './load-later-code';

export function OfflineKit(): ReactNode {
  const code = useLaterCode((state) => state.code);
  return code && <code.OfflineKit />;
}

export function SignOutButton(props: ComponentProps<typeof LaterCode.SignOutButton>): ReactNode {
  const code = useLaterCode((state) => state.code);
  return code && <code.SignOutButton {...props} />;
}
