import { randomUUID } from 'node:crypto';
import { addComment, markViewed, notFound, pendingApprovalOf } from '@form-approval/core';
import type { Comment, Parsed } from '@form-approval/core/api';
import type { Services } from '../services';
import type { Caller } from '../sessions/authenticate';
import { applyAction, withRecord } from './act-on-record';
import { commentsOf } from './present-record';
import { loadCommentContext, loadSideEvents, withSideEvents } from './side-events';
import type { StoredRecord } from './stored-record';

// These two actions first load the few side events by which core tells a repeat.

export function commentOnRecord(
  services: Services,
  caller: Caller,
  recordId: string,
  { id: commentId = randomUUID(), body }: Parsed<'POST /records/:id/comments', 'body'>,
): Promise<Comment> {
  return withRecord(services, caller, recordId, async (tx, record, context) => {
    const flow = withSideEvents(record.flow, await loadCommentContext(tx, record, commentId));
    const outcome = addComment(flow, { actorId: caller.user.id, commentId, body }, context);
    await applyAction(tx, record, context, () => outcome);
    const comment = commentsOf(outcome.flow).find(({ id }) => id === commentId);
    if (!comment) throw notFound('comment');
    return comment;
  });
}

export function viewRecord(services: Services, caller: Caller, recordId: string): Promise<StoredRecord> {
  return withRecord(services, caller, recordId, async (tx, record, context) => {
    const task = pendingApprovalOf(record.flow, caller.user.id);
    const views = task ? await loadSideEvents(tx, record, { latestComments: 0, approvalIds: [task.id] }) : [];
    return applyAction(tx, record, context, (flow) => markViewed(withSideEvents(flow, views), caller.user.id, context));
  });
}
