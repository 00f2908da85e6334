import { create } from 'zustand';

export interface UploadRun {
  /** The files being sent, in order. */
  fileIds: string[];
  /** How many have arrived. The fraction is the share of the next one that has. */
  sent: number;
}

/** The uploads under way, by draft id. */
export const useUploads = create<Record<string, UploadRun | undefined>>(() => ({}));

/** How much of the file has been sent, from 0 to 1, or undefined if it is not being sent. */
export function useUploadProgress(fileId: string): number | undefined {
  return useUploads((runs) => {
    const run = Object.values(runs).find((one) => one?.fileIds.includes(fileId));
    return run && Math.min(1, Math.max(0, run.sent - run.fileIds.indexOf(fileId)));
  });
}
