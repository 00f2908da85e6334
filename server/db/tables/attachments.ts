export interface AttachmentRow {
  id: string;
  recordId: string;
  fieldKey: string;
  fileName: string;
  mime: string;
  sizeBytes: number;
  /** In hex. A file that 0.1.0 stored has none. */
  sha256: string | null;
  /** The generated name of its file. */
  storedAs: string;
  /** What names it: nothing yet, the applicant's saved values, or a submitted round, which keeps it for good. */
  heldBy: 'nothing' | 'draft' | 'round';
  /** The approver who uploaded it to their step's field. The applicant's files have none. */
  approverId: string | null;
  createdAt: string;
}

/** A file that may be on the disk with no attachment, being on its way in or out. A crash leaves it to the sweep. */
export interface StrayFileRow {
  storedAs: string;
  since: string;
}

export interface AttachmentTables {
  attachments: AttachmentRow;
  strayFiles: StrayFileRow;
}
