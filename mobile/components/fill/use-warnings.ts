import { claimsIn, referencesIn } from '@form-approval/core';
import type { FormWarning } from '@form-approval/core/api';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { FormState } from '@/components/fields/form-state';
import type { FormStore } from '@/components/fields/form-store';
import { api } from '@/lib/api';

import { useSettled } from './use-settled';

/** All that a warning can be about. It is empty if there is nothing. */
function describeClaims({ fields, resolved: { values } }: FormState): string {
  const claims = [...claimsIn(fields, values), ...referencesIn(fields, values, 'attachment')];
  return claims.length > 0 ? JSON.stringify(claims) : '';
}

/** The days and receipts in the form that were already claimed. The server is asked again only when those change. */
export function useWarnings(store: FormStore, templateId: string, recordId: string): FormWarning[] | undefined {
  const claims = useSettled(store, describeClaims);
  const { data } = useQuery({
    queryKey: ['form warnings', recordId, claims],
    queryFn({ signal }) {
      const { resolved, content } = store.getState();
      const digests = Object.entries(content.files).flatMap(([id, { sha256 }]) =>
        sha256 ? [[id, sha256] as const] : [],
      );
      const body = { values: resolved.values, recordId, digests: Object.fromEntries(digests) };
      return api('POST /templates/:id/warnings', { params: { id: templateId }, body, signal });
    },
    enabled: claims !== '',
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return claims ? data?.warnings : undefined;
}
