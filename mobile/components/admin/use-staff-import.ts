import { LIMITS } from '@form-approval/core';
import type { ImportResult } from '@form-approval/core/api';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';

import { api } from '@/lib/api';
import { ApiError } from '@/lib/api/api-error';

import { refreshPeople } from './people-data';

type Step = UseMutationResult<ImportResult, Error, DocumentPickerAsset>;

interface StaffImport {
  /** Asks for a file and previews it. */
  choose: UseMutationResult<void, Error, void>;
  preview: Step;
  apply: Step;
}

/** A phone's picker has made a copy. A browser's file still points at the disk, where it may change after the preview. */
async function takeIn({ file, ...picked }: DocumentPickerAsset): Promise<DocumentPickerAsset> {
  if ((picked.size ?? 0) > LIMITS.importBytes) {
    throw new ApiError({
      error: 'too_large',
      message: `A staff list can be at most ${LIMITS.importBytes / 1024 ** 2} MB.`,
    });
  }
  return { ...picked, file: file && new File([await file.arrayBuffer()], file.name) };
}

function upload({ file, uri, name, mimeType }: DocumentPickerAsset, dryRun: boolean): Promise<ImportResult> {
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
    const picked = (await getDocumentAsync()).assets?.[0];
    if (!picked) return;
    apply.reset();
    preview.reset();
    preview.mutate(await takeIn(picked));
  }

  const choose = useMutation({ mutationFn: pick });

  return { choose, preview, apply };
}
