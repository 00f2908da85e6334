import { RECORD_STATUS_LABELS } from '@form-approval/core';
import type { RelatedForm, Reply } from '@form-approval/core/api';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { MenuRow } from '@/components/ui/menu-row';
import { apiQuery } from '@/lib/cache/queries';

/** Never stored on the device, where it would outlast the reader's right to these forms. */
export function useRelatedForms(id: string | undefined): Reply<'GET /records/:id/related'> | undefined {
  const query = apiQuery('GET /records/:id/related', { params: { id: id ?? '' } });
  return useQuery({ ...query, enabled: !!id, meta: { persist: false } }).data;
}

export function RelatedFormRow({ id, title, serialNo, status, canOpen }: RelatedForm): ReactElement {
  return (
    <MenuRow
      icon="link"
      label={title}
      detail={[serialNo, RECORD_STATUS_LABELS[status]].join(' · ')}
      onPress={canOpen ? () => router.push(`/records/${id}`) : undefined}
    />
  );
}
