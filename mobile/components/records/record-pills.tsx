import { RECORD_STATUS_LABELS, type RecordStatus } from '@form-approval/core';
import type { ReactElement } from 'react';

import { StatusPill } from '@/components/ui/status-pill';

import { STATUS_TONES } from './progress';

export function RecordStatusPill({ status }: { status: RecordStatus }): ReactElement {
  return <StatusPill label={RECORD_STATUS_LABELS[status]} tone={STATUS_TONES[status]} />;
}

export function UrgentPill(): ReactElement {
  return <StatusPill label="Urgent" tone="danger" icon="flag" />;
}
