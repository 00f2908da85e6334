import { isDeepStrictEqual } from 'node:util';
import type { Directory, Template, User } from '@form-approval/core';
import type { Tx } from '../db';
import { publishLostAccess } from '../notifications/changes';
import { mayBrowse } from './find-templates';

/** A template's new version may let fewer people browse its records. */
export function announceNewVersion(tx: Tx, directory: Directory, previous: Template, next: Template): void {
  if (previous.confidential === next.confidential && isDeepStrictEqual(previous.browseScope, next.browseScope)) return;
  const hasLostAccess = (person: User): boolean =>
    mayBrowse(previous, person, directory) && (!!person.roleScopes || !mayBrowse(next, person, directory));
  publishLostAccess(tx, [...directory.people.values()].filter(hasLostAccess));
}
