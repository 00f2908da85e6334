import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useSetAside } from '@/components/records/use-set-aside';
import { Notice } from '@/components/ui/notice';
import { recordQuery } from '@/lib/cache/record-cache';
import { goBack } from '@/lib/navigation';

export function ReturnedNotice({ id, by, reason }: { id: string; by: string; reason: string }): ReactElement {
  const canSetAside = useQuery(recordQuery(id)).data?.actions.includes('set_aside');
  const settingAside = useSetAside(id);
  const action = { label: 'Set aside', onPress: () => settingAside.mutate(undefined, { onSuccess: () => goBack() }) };
  return (
    <Notice
      tone="warning"
      icon="undo"
      title={`Returned by ${by}`}
      message={reason}
      action={canSetAside ? action : undefined}
    />
  );
}
