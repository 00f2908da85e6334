import { withFallback, wordsOfCode, type RecordStatus, type StepState } from '@form-approval/core';

import type { IconName } from '@/components/ui/icon';
import type { ColorName, Tone } from '@/constants/theme';

export const STATUS_TONES = withFallback<RecordStatus, Tone>(
  {
    draft: 'neutral',
    submitted: 'accent',
    in_review: 'accent',
    approved: 'success',
    rejected: 'danger',
    returned: 'warning',
    withdrawn: 'neutral',
  },
  () => 'neutral',
);

export interface StepLook {
  label: string;
  tone: Tone;
  /** A step without one shows its number. */
  icon?: IconName;
  /** The colour of its piece of a step bar. A step that the form has not come to has none. */
  bar?: ColorName;
}

export const STEP_LOOKS = withFallback<StepState, StepLook>(
  {
    approved: { label: 'Approved', tone: 'success', icon: 'check', bar: 'success' },
    rejected: { label: 'Rejected', tone: 'danger', icon: 'close', bar: 'danger' },
    returned: { label: 'Returned', tone: 'warning', icon: 'undo', bar: 'warning' },
    withdrawn: { label: 'Withdrawn', tone: 'neutral', icon: 'remove', bar: 'outline' },
    current: { label: 'Pending', tone: 'accent', bar: 'accentMark' },
    upcoming: { label: 'To come', tone: 'neutral' },
    skipped: { label: 'Skipped', tone: 'neutral', icon: 'redo', bar: 'outline' },
    left_out: { label: 'Not needed', tone: 'neutral', icon: 'redo' },
    not_reached: { label: 'Not reached', tone: 'neutral' },
    stopped: { label: 'Stopped', tone: 'neutral', icon: 'remove', bar: 'outline' },
  },
  (state) => ({ label: wordsOfCode(state), tone: 'neutral' }),
);
