import {
  findVacantStep,
  pendingApprovals,
  waitingSince,
  type Approval,
  type Directory,
  type Flow,
} from '@form-approval/core';
import { sql, type RawBuilder } from 'kysely';

// A position is text that sorts a record into a list and ends in the record's id. It also serves as the cursor.

const UUID_LENGTH = 36;
const TIME_LENGTH = 9;
const MOMENT_LENGTH = 'yyyyMMdd'.length + TIME_LENGTH;

type Moment = Record<'now' | 'today', string>;

/** Sorts after every position, and after every one that starts with the text before it. */
export const END = '~';

const sortableTime = (instant: string): string => Date.parse(instant).toString(36).padStart(TIME_LENGTH, '0');

export const dayPrefix = (day: string): string => day.replaceAll('-', '');

export const recordIdAt = (position: string): string => position.slice(-UUID_LENGTH);

/** The same in SQL, for a column of positions. */
export function recordIdIn(column: string): RawBuilder<string> {
  return sql`substr(${sql.ref(column)}, length(${sql.ref(column)}) - ${sql.lit(UUID_LENGTH - 1)})`;
}

/** The first submit, or a draft's last save. It starts with the company's day, so a date filter is a range. */
export function listPosition(id: string, { now, today }: Moment): string {
  return dayPrefix(today) + sortableTime(now) + id;
}

/** Sorts a record by a later moment, such as its closing. It ends in the record's own position. */
export function laterPosition(ownPosition: string, moment: Moment): string {
  return listPosition(ownPosition, moment);
}

/** The record's own position, from that or from a later one. */
export const ownPositionAt = (position: string): string => position.slice(-MOMENT_LENGTH - UUID_LENGTH);

/** The same in SQL, for a column of later positions. */
export function ownPositionIn(column: string): RawBuilder<string> {
  return sql`substr(${sql.ref(column)}, ${sql.lit(MOMENT_LENGTH + 1)})`;
}

/** Urgent first, then the longest waiting. */
export function taskPosition({ assignedAt, recordId }: Approval, urgent: boolean): string {
  return (urgent ? '0' : '1') + sortableTime(assignedAt) + recordId;
}

/** What the waiting position of a form that cannot move on starts with. */
export const STUCK = '0';

/** Forms that cannot move without an admin first, then the longest waiting. */
export function waitingPosition(flow: Flow, directory: Directory): string | null {
  const since = waitingSince(flow);
  if (!since) return null;
  const isWithLeaver = pendingApprovals(flow).some(({ approverId }) => !directory.present(approverId));
  const isStuck = isWithLeaver || findVacantStep(flow) !== undefined;
  return (isStuck ? STUCK : '1') + sortableTime(since) + flow.id;
}
