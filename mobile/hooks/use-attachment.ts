import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { showToast } from '@/components/ui/toast';
import { describeError } from '@/lib/api-error';
import { attachmentUri, shareAttachment } from '@/lib/files/attachments';
import { isPicture, type FileInfo } from '@/lib/files/file-info';

export interface AttachedFile extends FileInfo {
  id: string;
}

/** Where a picture can be drawn from. Other files are not fetched until they are asked for. */
export function usePictureUri(file: AttachedFile): UseQueryResult<string> {
  return useQuery({
    queryKey: ['picture', file.id],
    queryFn: () => attachmentUri(file.id, file),
    enabled: isPicture(file),
  });
}

export function useShareFile(file: AttachedFile): { share: () => void; sharing: boolean } {
  const { mutate, isPending } = useMutation({
    mutationFn: () => shareAttachment(file.id, file),
    onError: (error) => showToast(describeError(error), { tone: 'danger' }),
  });
  return { share: () => mutate(), sharing: isPending };
}

/** The files that a value names. One that another device has not uploaded yet has no name. */
export function attachedFiles(ids: readonly string[], files: Record<string, FileInfo>): AttachedFile[] {
  return ids.map((id) => ({ id, fileName: 'File not uploaded', mime: '', sizeBytes: 0, ...files[id] }));
}
