import { isEditable, resolveForm, withUntickedBoxes, type FormulaContext } from '@form-approval/core';
import type { FormRecord } from '@form-approval/core/api';

import { areSameAnswers, differingFields } from './answers';
import { draftOf, hasChanges, newDraft, onLatestVersion, type Draft } from './draft';

export interface Reconciled {
  /** What takes the draft's place. Nothing does once its form has been submitted or deleted. */
  next?: Draft;
  /** The form was submitted without some of this device's changes, which need a draft of their own. */
  hasLateChanges?: boolean;
}

/** Decides what becomes of a device's draft, given the server's record or the lack of one. It loses nothing of either. */
export function reconcile(held: Draft, record: FormRecord | undefined, context: FormulaContext): Reconciled {
  if (!record) return { next: afterDeletion(held) };
  const draft = onLatestVersion(held, record.template);
  const server = onLatestVersion(draftOf(record), draft.template);
  if (record.round <= draft.round) return { next: withinRound(draft, server) };
  return {
    next: isEditable(record) ? withServerAnswers(draft, server) : undefined,
    hasLateChanges: hasLateChanges(draft, record, context),
  };
}

/** The draft's own answers on top of the server's version, so that its next save replaces that version. */
export function withOwnAnswers(draft: Draft, server: Draft): Draft {
  const { template, content, isKept, updatedAt, notes } = draft;
  const files = { ...content.files, ...server.content.files };
  const currency = server.round > 0 ? server.currency : (draft.currency ?? server.currency);
  return { ...server, template, content: { ...content, files }, isKept, updatedAt, notes, currency };
}

/** The server's version in the draft's place. It may name files that only this device has, so those stay. */
export function withServerAnswers({ content, isKept, updatedAt }: Draft, server: Draft): Draft {
  const files = { ...content.files, ...server.content.files };
  return { ...server, content: { ...server.content, files }, isKept, updatedAt };
}

function afterDeletion(draft: Draft): Draft | undefined {
  if (!hasChanges(draft) && !draft.sent) return undefined;
  const { id, template, content, revision, updatedAt, currency } = draft;
  const told = revision > 0 ? ['This draft was deleted on another device. Your changes are kept here.'] : [];
  return { ...newDraft(id, template, content), isKept: true, updatedAt, currency, notes: [...draft.notes, ...told] };
}

function withinRound(draft: Draft, server: Draft): Draft {
  const { template, content, base, sent } = draft;
  const holdsNothingNew =
    server.revision === draft.revision ||
    [base, sent, content].some((known) => areSameAnswers(template.fields, server.content, known));
  if (holdsNothingNew) return withOwnAnswers(draft, server);
  if (hasChanges(draft)) return { ...draft, sent: undefined, otherVersion: server };

  const told = draft.isKept ? ['This form now shows what was saved on another device.'] : [];
  return { ...withServerAnswers(draft, server), notes: [...told, ...server.notes] };
}

function hasLateChanges(draft: Draft, record: FormRecord, context: FormulaContext): boolean {
  if (!hasChanges(draft)) return false;
  const { template, content, base } = draft;
  const { fields } = template;
  const changedHere = base ? differingFields(fields, base.values, content.values) : fields;
  const submitted = record.earlierRounds.find(({ round }) => round === draft.round + 1)?.values ?? record.values;
  const { values } = resolveForm(fields, withUntickedBoxes(fields, content.values), context);
  return differingFields(changedHere, submitted, values).length > 0;
}
