import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { showToast } from '@/components/ui/toast';
import { api } from '@/lib/api';
import { describeError } from '@/lib/api/api-error';

import { applyAction } from './apply-action';

export function useSetAside(id: string): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => applyAction(id, api('POST /records/:id/set-aside', { params: { id } })),
    onSuccess: () => showToast('Set aside. It stays under Returned, and you can still resubmit it.'),
    onError: (error) => showToast(describeError(error), { tone: 'danger', title: 'Not set aside' }),
  });
}
