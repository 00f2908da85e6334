import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { ActionDialog } from '@/components/ui/action-dialog';
import type { IconName } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { MenuRow } from '@/components/ui/menu-row';
import { Sheet } from '@/components/ui/sheet';

import type { Editing, EditingProps } from './open-template';
import { deleteTemplate, retireTemplate, revertTemplate } from './save-template';
import { setEdit } from './template-edits';

interface MenuAction {
  icon: IconName;
  label: string;
  title: string;
  message: string;
  confirmLabel: string;
  action: () => Promise<unknown>;
}

/** The ways to take work back that this template's state allows. */
function actionsFor({ id, saved, isChanged }: Editing): MenuAction[] {
  const isDraft = !saved || saved.status === 'draft';
  const actions: (MenuAction | false | undefined)[] = [
    saved &&
      isChanged && {
        icon: 'undo',
        label: 'Discard unsaved changes',
        title: 'Discard your changes?',
        message: 'They have not been saved.',
        confirmLabel: 'Discard',
        action: async () => setEdit(id, undefined),
      },
    !isDraft &&
      saved.hasUnpublishedChanges && {
        icon: 'history',
        label: `Go back to version ${saved.version}`,
        title: `Go back to version ${saved.version}?`,
        message: 'Every change since it was published is dropped, whoever saved it.',
        confirmLabel: 'Go back',
        action: () => revertTemplate(saved),
      },
    saved?.status === 'published' && {
      icon: 'archive',
      label: 'Retire',
      title: 'Retire this template?',
      message: 'Nobody can start it any more. Submitted forms go on, and you can publish it again.',
      confirmLabel: 'Retire',
      action: () => retireTemplate(id),
    },
    isDraft && {
      icon: 'delete-outline',
      label: 'Delete',
      title: 'Delete this template?',
      message: 'It was never published, so no form uses it.',
      confirmLabel: 'Delete',
      async action() {
        if (saved) await deleteTemplate(id);
        router.dismissTo('/admin/templates');
        setEdit(id, undefined);
      },
    },
  ];
  return actions.filter((action) => !!action);
}

export function TemplateMenu({ editing }: EditingProps): ReactElement {
  const [open, setOpen] = useState<'menu' | MenuAction>();
  const close = (): void => setOpen(undefined);
  const actions = actionsFor(editing);
  return (
    <>
      <IconButton icon="more-vert" label="More" disabled={actions.length === 0} onPress={() => setOpen('menu')} />
      <Sheet visible={open === 'menu'} title="Template" onClose={close}>
        {actions.map((chosen) => (
          <MenuRow
            key={chosen.label}
            action
            destructive
            icon={chosen.icon}
            label={chosen.label}
            onPress={() => setOpen(chosen)}
          />
        ))}
      </Sheet>
      {typeof open === 'object' && <ActionDialog {...open} destructive onClose={close} />}
    </>
  );
}
