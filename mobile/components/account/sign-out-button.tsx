import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { isUntouched, setEdit, useTemplateEdits } from '@/components/builder/template-edits';
import { eraseUnsentWords } from '@/components/detail/unsent-words';
import { eraseAllDrafts, saveAllDrafts } from '@/components/drafts/all-drafts';
import type { Draft } from '@/components/drafts/draft';
import { forgetRecentTemplates } from '@/components/drafts/recent-templates';
import { Button, type ButtonProps } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Text } from '@/components/ui/text';
import { signOut } from '@/lib/session/account';

interface Kept {
  drafts: Draft[];
  templateEdits: boolean;
}

const NOTHING: Kept = { drafts: [], templateEdits: false };

/** Stores the user's drafts on the server and leaves nothing of theirs on the device. Where work would be lost, it asks. */
export function SignOutButton(button: Pick<ButtonProps, 'label' | 'variant'>): ReactElement {
  const templateEdits = Object.entries(useTemplateEdits()).filter(([, edit]) => !isUntouched(edit));
  const [unsaved, setUnsaved] = useState<Draft[]>();

  const leaving = useMutation({
    async mutationFn(kept: Kept) {
      setUnsaved(undefined);
      if (!kept.templateEdits) for (const [id] of templateEdits) setEdit(id, undefined);
      // A storage that fails must not keep the user signed in.
      await Promise.allSettled([eraseAllDrafts(kept.drafts), eraseUnsentWords(), forgetRecentTemplates()]);
      await signOut();
    },
  });
  const saving = useMutation({
    mutationFn: saveAllDrafts,
    onSuccess: (failed) => (failed.length + templateEdits.length > 0 ? setUnsaved(failed) : leaving.mutate(NOTHING)),
  });

  const titles = [
    ...(unsaved ?? []).map(({ template }) => `Draft: ${template.name}`),
    ...templateEdits.map(([, { definition }]) => `Template: ${definition.name || 'Untitled'}`),
  ];
  return (
    <>
      <Button {...button} loading={saving.isPending || leaving.isPending} onPress={() => saving.mutate()} />
      {unsaved && (
        <Dialog
          visible
          title="Some work is only on this device"
          message="It is not stored on the server. Keep it for your next sign-in here, or erase it if others use this device."
          onClose={() => setUnsaved(undefined)}
        >
          <Text variant="smallStrong">{titles.join('\n')}</Text>
          <Button label="Keep and sign out" onPress={() => leaving.mutate({ drafts: unsaved, templateEdits: true })} />
          <Button label="Erase and sign out" variant="dangerTinted" onPress={() => leaving.mutate(NOTHING)} />
          <Button label="Cancel" variant="grey" onPress={() => setUnsaved(undefined)} />
        </Dialog>
      )}
    </>
  );
}
