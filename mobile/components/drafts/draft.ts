import { lastEvent, moveToVersion, referencesIn, type Reference, type Template } from '@form-approval/core';
import type { FormRecord } from '@form-approval/core/api';

import { EMPTY_CONTENT, type FormContent } from '@/components/fields/form-state';
import { filesById } from '@/lib/files/file-info';

import { areSameAnswers, type Answers } from './answers';

/** A form being filled in on this device: a new one, or one that was returned. Its id is the record's. */
export interface Draft {
  id: string;
  /** The version that the values belong to. */
  template: Template;
  content: FormContent;
  /** False while the form has only been opened. It is then neither stored nor listed. */
  isKept: boolean;
  /** The record's round and revision that this builds on. Both are 0 until the server has it. */
  round: number;
  revision: number;
  /** The server's answers at that revision. Whatever differs from them was changed on this device. */
  base?: Answers;
  /** A save whose reply has not come. If the server turns out to hold this, no other device wrote it. */
  sent?: Answers;
  /** The files that the server is known to have. */
  uploadedIds: string[];
  /** What another device has saved over the same base. Nothing is sent until one or both have been chosen. */
  otherVersion?: Draft;
  updatedAt: string;
  /** What the user has yet to acknowledge: a new template version's changes, or where this copy came from. */
  notes: string[];
  returned?: { by: string; reason: string };
  /** What its amounts were typed in. A returned form keeps the currency that it was submitted with. */
  currency?: string;
}

export function newDraft(id: string, template: Template, content = EMPTY_CONTENT): Draft {
  const updatedAt = new Date().toISOString();
  return { id, template, content, isKept: false, round: 0, revision: 0, uploadedIds: [], updatedAt, notes: [] };
}

export function draftOf(record: FormRecord): Draft {
  const { id, template, values, urgent, attachments, people, round, revision } = record;
  const lastReturn = lastEvent(record, 'returned');
  return {
    id,
    template,
    content: { values, urgent, people, files: filesById(attachments) },
    isKept: false,
    round,
    revision,
    base: { values, urgent },
    uploadedIds: attachments.map((file) => file.id),
    updatedAt: record.createdAt,
    notes: [],
    returned: lastReturn && { by: people[lastReturn.actorId] ?? 'an approver', reason: lastReturn.comment ?? '' },
    currency: record.snapshot?.currency ?? record.draftCurrency,
  };
}

/** A form that has never been submitted follows its template to a newer version. */
export function onLatestVersion(draft: Draft, template: Template): Draft {
  if (draft.round > 0 || template.version <= draft.template.version) return draft;
  const move = (answers: Answers | undefined): Answers | undefined =>
    answers && { ...answers, values: moveToVersion(draft.template, template, answers.values).values };
  const { values, changes } = moveToVersion(draft.template, template, draft.content.values);
  const notes = isBlankForm(draft) || changes.length === 0 ? [] : ['This form has a new version.', ...changes];
  return {
    ...draft,
    template,
    content: { ...draft.content, values },
    base: move(draft.base),
    sent: move(draft.sent),
    otherVersion: draft.otherVersion && onLatestVersion(draft.otherVersion, template),
    notes: [...draft.notes, ...notes],
  };
}

export function isBlankForm({ isKept, revision }: Draft): boolean {
  return !isKept && revision === 0;
}

export function mayBeOnServer({ revision, sent }: Draft): boolean {
  return revision > 0 || sent !== undefined;
}

export function filesOf({ template, content }: Draft): Reference[] {
  return referencesIn(template.fields, content.values, 'attachment');
}

export function filesNotUploaded(draft: Draft): Reference[] {
  return filesOf(draft).filter(({ id }) => !draft.uploadedIds.includes(id));
}

export function hasChanges({ isKept, template, content, base }: Draft): boolean {
  return isKept && !areSameAnswers(template.fields, content, base);
}

/** Whether this device holds an answer or a file that the server may lack. */
export function hasUnsavedWork(draft: Draft): boolean {
  if (draft.sent !== undefined || hasChanges(draft)) return true;
  return filesNotUploaded(draft).some(({ id }) => id in draft.content.files);
}
