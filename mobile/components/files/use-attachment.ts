import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { showToast } from '@/components/ui/toast';
import { describeError } from '@/lib/api/api-error';
import { attachmentUri, readAttachment, thumbnailUri } from '@/lib/files/attachments';
import { isPicture, type FileInfo } from '@/lib/files/file-info';
import type { SharedFile } from '@/lib/files/share-file';

export interface AttachedFile extends FileInfo {
  id: string;
}

/** Where a picture can be drawn from at its full size. */
export function usePictureUri(file: AttachedFile): UseQueryResult<string> {
  return useQuery({ queryKey: ['picture', file.id], queryFn: () => attachmentUri(file.id, file) });
}

/** Where a picture's tile can be drawn from. Other files are not fetched until they are asked for. */
export function useThumbnailUri(file: AttachedFile): UseQueryResult<string> {
  return useQuery({ queryKey: ['thumbnail', file.id], queryFn: () => thumbnailUri(file.id), enabled: isPicture(file) });
}

/** Fetches the file and gives it to `openFile` or `shareFile`. */
export function useOpenOrShareFile(
  file: AttachedFile,
  receive: (file: SharedFile) => Promise<void>,
): { handOver: () => void; busy: boolean } {
  const { mutate, isPending } = useMutation({
    mutationFn: () => receive(readAttachment(file.id, file)),
    onError: (error) => showToast(describeError(error), { tone: 'danger' }),
  });
  return { handOver: () => mutate(), busy: isPending };
}

/** The files that a value names. One that another device has not uploaded yet has no name. */
export function attachedFiles(ids: readonly string[], files: Record<string, FileInfo>): AttachedFile[] {
  return ids.map((id) => ({ id, fileName: 'File not uploaded', mime: '', sizeBytes: 0, ...files[id] }));
}
