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

/** All that an action needs of a record is one row, so an action is one read and one batch of writes. */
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
  /** These seven follow from the flow, and are kept for the queries. */
  departmentId: string | null;
  setAside: 1 | null;
  status: RecordStatus;
  segment: Segment;
  waitingPosition: string | null;
  closedPosition: string | null;
  approvedInMs: number | null;
  /** The `seq` of the latest event. */
  version: number;
  commentCount: number;
  /** JSON: what a list row shows of the flow. */
  summary: string;
  /** JSON: what a list row shows of the values. */
  keyValues: string;
  /** JSON: the status, steps, approvals and timeline. Comments and views have their own tables. */
  flow: string;
  /** JSON: the applicant's unsubmitted values. */
  edits: string | null;
  /** JSON: the values of the latest round. */
  submitted: string | null;
}

/** The values of a round that another has followed. */
export interface EarlierRoundRow {
  recordId: string;
  round: number;
  /** JSON. */
  submitted: string;
}

export interface CommentRow {
  recordId: string;
  seq: number;
  id: string;
  authorId: string;
  /** JSON: the `commented` event. */
  event: string;
}

/** The first time that an approver opened a form that waited for them. Those noted by 0.1.0 are still in the flow. */
export interface TaskViewRow {
  recordId: string;
  approvalId: string;
  seq: number;
  /** JSON: the `viewed` event. */
  event: string;
}

/** A record in a list of those that someone has had a part in. */
export interface ParticipantRow {
  userId: string;
  part: 'handled' | 'copied';
  /** Orders the list by when they last had that part: see `laterPosition`. */
  partPosition: string;
  /** The record's position and applicant, neither of which changes after the first submit. */
  position: string;
  applicantId: string;
}

/** The words of a record's submitted values. The database keeps its search index in step with these rows. */
export interface SearchEntryRow {
  position: string;
  /** See `entryWords`. */
  words: string;
}

/** All that is left of a deleted draft. If it is saved again, its revisions go on from here. */
type DeletedDraftRow = Pick<RecordRow, 'id' | 'revision'> & { deletedAt: string };

/** A record whose latest round names an earlier one as a related form. */
interface RecordLinkRow {
  earlierId: string;
  /** The later record's position and applicant. */
  position: string;
  applicantId: string;
}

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
  earlierRounds: EarlierRoundRow;
  comments: CommentRow;
  taskViews: TaskViewRow;
  participants: ParticipantRow;
  searchEntries: SearchEntryRow;
  recordLinks: RecordLinkRow;
  tasks: TaskRow;
  serialCounters: SerialCounterRow;
}
