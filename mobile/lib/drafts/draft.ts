import { lastEvent, type Template } from '@form-approval/core';
import type { FormRecord } from '@form-approval/core/api';

import { filesById } from '@/lib/files/file-info';
import { EMPTY_CONTENT, type FormContent } from '@/stores/form';

/** The part of a form's content that the server stores. */
export type Answers = Pick<FormContent, 'values' | 'urgent'>;

/** A form being filled in on this device: a new one, or one that was returned. Its id is the record's. */
export interface Draft {
  id: string;
  /** The version that the values belong to. */
  template: Template;
  content: FormContent;
  /**
   * `untouched`: only opened, so not stored. `changed`: holds something that the server may lack.
   * `saved`: the server has all of it, files included.
   */
  state: 'untouched' | 'changed' | 'saved';
  /** The record's round and revision that this builds on. Both are 0 until the server has it. */
  round: number;
  revision: number;
  /** A save whose reply has not come. If the server turns out to hold this, no other device wrote it. */
  sent?: Answers;
  updatedAt: string;
  /** Goes up when the content is replaced from outside, so that an open form starts afresh. */
  edition: number;
  /** What the user has yet to acknowledge: a new template version's changes, or where this copy came from. */
  notes: string[];
  returned?: { by: string; reason: string };
}

export function newDraft(id: string, template: Template, content = EMPTY_CONTENT): Draft {
  const updatedAt = new Date().toISOString();
  return { id, template, content, state: 'untouched', round: 0, revision: 0, updatedAt, edition: 0, notes: [] };
}

export function draftOf(record: FormRecord): Draft {
  const { id, template, values, urgent, attachments, people, round, revision } = record;
  const lastReturn = lastEvent(record, 'returned');
  return {
    ...newDraft(id, template, { values, urgent, people, files: filesById(attachments) }),
    round,
    revision,
    returned: lastReturn && { by: people[lastReturn.actorId ?? ''] ?? 'an approver', reason: lastReturn.comment ?? '' },
  };
}

export function mayBeOnServer({ revision, sent }: Draft): boolean {
  return revision > 0 || sent !== undefined;
}
