import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { setEdit, startTemplate } from '@/stores/template-edits';

import type { Editing, EditingProps } from './open-template';

/** Carries on in a new template, taking this device's changes along. */
function continueAsCopy({ id, definition }: Editing): void {
  router.replace(`/admin/templates/${startTemplate(definition)}`);
  setEdit(id, undefined);
}

export function isOvertaken({ saved, revision }: Editing): boolean {
  return !!saved && saved.revision > revision;
}

/** Shown to the second of two admins, who chooses whose work stands. */
export function ConflictNotice({ editing }: EditingProps): ReactElement {
  const { id, definition, saved } = editing;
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
        onPress={() => setEdit(id, { definition, revision: saved?.revision ?? 0 })}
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
