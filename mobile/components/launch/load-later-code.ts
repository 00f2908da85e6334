import { create } from 'zustand';

import type * as LaterCode from './later-code';

// Not React's lazy, which keeps a spinner up for 300 ms and never tries again after a failure.
export const useLaterCode = create<{ code?: typeof LaterCode; failed?: boolean }>(() => ({}));

/** It never fails, and is safe to call again. */
export function loadLaterCode(): Promise<void> {
  useLaterCode.setState({ failed: false });
  return import('./later-code').then(
    (code) => useLaterCode.setState({ code }),
    () => useLaterCode.setState({ failed: true }),
  );
}
