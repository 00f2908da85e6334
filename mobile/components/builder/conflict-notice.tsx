import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';

import type { Editing, EditingProps } from './open-template';
import { setEdit, startTemplate, updateEdit } from './template-edits';

/** Carries on in a new template, taking this device's changes along. */
function continueAsCopy({ id, definition, unreadableLimits }: Editing): void {
  const copyId = startTemplate(definition);
  updateEdit(copyId, { unreadableLimits });
  router.replace(`/admin/templates/${copyId}`);
  setEdit(id, undefined);
}

/** While a save is unanswered, a newer working copy may be this device's own. The next save finds out. */
export function hasEditConflict({ saved, revision, unanswered }: Editing): boolean {
  return !!saved && saved.revision > revision && !unanswered;
}

/** Shown to the second of two admins, who chooses whose work stands. */
export function ConflictNotice({ editing }: EditingProps): ReactElement {
  const { id, saved } = editing;
  return (
    <Notice
      tone="warning"
      title="Someone else changed this template"
      message="Your changes are still here, and have not replaced theirs."
    >
      <Button
        size="small"
        variant="outline"
        label="Keep both: make mine a copy"
        onPress={() => continueAsCopy(editing)}
      />
      <Button
        size="small"
        variant="outline"
        label="Keep mine in place of theirs"
        onPress={() => updateEdit(id, { revision: saved?.revision ?? 0 })}
      />
      <Button
        size="small"
        variant="outline"
        label="Discard mine and show theirs"
        onPress={() => setEdit(id, undefined)}
      />
    </Notice>
  );
}
