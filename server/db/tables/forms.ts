import type { RecordStatus, Segment, Template } from '@form-approval/core';

export interface TemplateRow {
  id: string;
  status: Template['status'];
  /** The latest published version, or 0. */
  version: number;
  revision: number;
  updatedAt: string;
  /** JSON. Null while it equals the latest published version. */
  workingCopy: string | null;
}

/** Never changes once written. */
export interface TemplateVersionRow {
  templateId: string;
  version: number;
  publishedAt: string;
  /** JSON. */
  definition: string;
}

/** A whole record is one row, so an action is one read and one write. */
export interface RecordRow {
  id: string;
  templateId: string;
  templateVersion: number;
  applicantId: string;
  serialNo: string | null;
  urgent: 0 | 1;
  revision: number;
  createdAt: string;
  updatedAt: string;
  /** Orders My Forms and Browse: see `listPosition`. */
  position: string;
  /** Submitted, and not confidential. */
  browsable: 0 | 1;
  /** These four follow from the flow, and are kept for the indexes. */
  status: RecordStatus;
  segment: Segment;
  waitingPosition: string | null;
  approvedInMs: number | null;
  /** JSON. */
  keyValues: string;
  /** JSON: the status, approvals and timeline. */
  flow: string;
  /** JSON: the applicant's unsubmitted values. */
  edits: string | null;
  /** JSON: each round's submitted values. */
  rounds: string;
}

/** All that is left of a deleted draft. If it is saved again, its revisions go on from here. */
type DeletedDraftRow = Pick<RecordRow, 'id' | 'revision'>;

/** One pending approval: a row of someone's To Do. */
export interface TaskRow {
  approverId: string;
  position: string;
  recordId: string;
}

export interface SerialCounterRow {
  series: string;
  count: number;
}

export interface FormTables {
  templates: TemplateRow;
  templateVersions: TemplateVersionRow;
  records: RecordRow;
  deletedDrafts: DeletedDraftRow;
  tasks: TaskRow;
  serialCounters: SerialCounterRow;
}
