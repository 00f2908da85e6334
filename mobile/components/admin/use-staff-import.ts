import type { ImportResult } from '@form-approval/core/api';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { DocumentPickerAsset } from 'expo-document-picker';

import { api } from '@/lib/api';
import { asUpload, pickSpreadsheet } from '@/lib/files/pick-spreadsheet';

import { refreshPeople } from './people-data';

type Step = UseMutationResult<ImportResult, Error, DocumentPickerAsset>;

interface StaffImport {
  /** Asks for a file and previews it. */
  choose: UseMutationResult<void, Error, void>;
  preview: Step;
  apply: Step;
}

function upload(file: DocumentPickerAsset, dryRun: boolean): Promise<ImportResult> {
  return api('POST /users/import', { query: { dryRun: dryRun ? 'true' : 'false' }, body: asUpload(file) });
}

export function useStaffImport(): StaffImport {
  const preview = useMutation({ mutationFn: (file: DocumentPickerAsset) => upload(file, true) });
  const apply = useMutation({
    mutationFn: (file: DocumentPickerAsset) => upload(file, false),
    onSettled: refreshPeople,
  });

  async function pick(): Promise<void> {
    const picked = await pickSpreadsheet();
    if (!picked) return;
    apply.reset();
    preview.reset();
    preview.mutate(picked);
  }

  const choose = useMutation({ mutationFn: pick });

  return { choose, preview, apply };
}
