import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { ActionDialog } from '@/components/ui/action-dialog';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { IconButton } from '@/components/ui/icon-button';
import { MenuRow } from '@/components/ui/menu-row';
import { Sheet } from '@/components/ui/sheet';
import { retireTemplate } from '@/lib/builder/save-template';
import { goBack } from '@/lib/navigation';
import { setEdit, startTemplate } from '@/stores/template-edits';

import type { Editing, EditingProps } from './open-template';

/** Carries on in a new template, taking this device's changes along. */
export function continueAsCopy({ id, definition }: Editing): void {
  router.replace(`/admin/templates/${startTemplate(definition)}`);
  setEdit(id, undefined);
}

export function TemplateMenu({ editing }: EditingProps): ReactElement {
  const { id, saved, isChanged } = editing;
  const [open, setOpen] = useState<'menu' | 'retire' | 'discard'>();
  const close = (): void => setOpen(undefined);

  function discard(): void {
    close();
    if (!saved) goBack();
    setEdit(id, undefined);
  }

  return (
    <>
      <IconButton icon="more-vert" label="More" onPress={() => setOpen('menu')} />
      <Sheet visible={open === 'menu'} title="Template" onClose={close}>
        <MenuRow
          action
          icon="undo"
          label="Discard unsaved changes"
          disabled={!isChanged}
          onPress={() => setOpen('discard')}
        />
        <MenuRow
          action
          destructive
          icon="archive"
          label="Retire"
          disabled={saved?.status !== 'published'}
          onPress={() => setOpen('retire')}
        />
      </Sheet>
      <ConfirmDialog
        visible={open === 'discard'}
        destructive
        title="Discard your changes?"
        message="They have not been saved."
        confirmLabel="Discard"
        onConfirm={discard}
        onClose={close}
      />
      {open === 'retire' && (
        <ActionDialog
          destructive
          title="Retire this template?"
          message="Nobody can start it any more. Submitted forms go on, and you can publish it again."
          confirmLabel="Retire"
          action={() => retireTemplate(id)}
          onClose={close}
        />
      )}
    </>
  );
}
