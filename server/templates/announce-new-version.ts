import { isDeepStrictEqual } from 'node:util';
import { isInBrowseScope, NOBODY, type Directory, type Scope, type Template, type User } from '@form-approval/core';
import type { Tx } from '../db';
import { publishLostAccess } from '../notifications/changes';

const READING_SCOPES = ['browseScope', 'copyTo'] as const;

const scopeInForce = (template: Template, name: (typeof READING_SCOPES)[number]): Scope =>
  template.confidential ? NOBODY : (template[name] ?? NOBODY);

/** A template's new version may let fewer people read its records. */
export function announceNewVersion(tx: Tx, directory: Directory, previous: Template, next: Template): void {
  for (const name of READING_SCOPES) {
    const [before, after] = [scopeInForce(previous, name), scopeInForce(next, name)];
    const hasLostAccess = (person: User): boolean =>
      isInBrowseScope(before, person, directory) && (!!person.roleScopes || !isInBrowseScope(after, person, directory));
    if (!isDeepStrictEqual(before, after)) publishLostAccess(tx, directory.people.values().filter(hasLostAccess));
  }
}
