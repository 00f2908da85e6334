import { LIMITS } from '@form-approval/core';
import type { ImportResult } from '@form-approval/core/api';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';

import { api } from '@/lib/api';
import { ApiError } from '@/lib/api-error';

import { refreshPeople } from './people-data';

type Step = UseMutationResult<ImportResult, Error, DocumentPickerAsset>;

interface StaffImport {
  /** Asks for a file and previews it. */
  choose: UseMutationResult<void, Error, void>;
  preview: Step;
  apply: Step;
}

async function upload(
  { file, uri, name, mimeType, size = 0 }: DocumentPickerAsset,
  dryRun: boolean,
): Promise<ImportResult> {
  if (size > LIMITS.importBytes) {
    throw new ApiError({
      error: 'too_large',
      message: `A staff list can be at most ${LIMITS.importBytes / 1024 ** 2} MB.`,
    });
  }
  const body = new FormData();
  // A phone's FormData reads the file from its address.
  body.append('file', file ?? ({ uri, name, type: mimeType ?? 'application/octet-stream' } as unknown as Blob));
  return api('POST /users/import', { query: { dryRun: dryRun ? 'true' : 'false' }, body });
}

export function useStaffImport(): StaffImport {
  const preview = useMutation({ mutationFn: (file: DocumentPickerAsset) => upload(file, true) });
  const apply = useMutation({
    mutationFn: (file: DocumentPickerAsset) => upload(file, false),
    onSettled: refreshPeople,
  });

  async function pick(): Promise<void> {
    // Systems disagree on a CSV's media type, so any file may be picked and the server judges it.
    const file = (await getDocumentAsync()).assets?.[0];
    if (!file) return;
    apply.reset();
    preview.mutate(file);
  }

  const choose = useMutation({ mutationFn: pick });

  return { choose, preview, apply };
}
