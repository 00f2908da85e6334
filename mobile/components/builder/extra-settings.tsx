import { Fragment, useState, type ReactElement } from 'react';

import { MenuRow } from '@/components/ui/menu-row';
import { Text } from '@/components/ui/text';

import type { ExtraSetting } from './type-settings/props';

/** The settings that a simple form does without. They stay behind one row until one of them is wanted. */
export function ExtraSettings({ all }: { all: ExtraSetting[] }): ReactElement | null {
  // A setting that no longer fits still shows, so that it can be taken away.
  const settings = all.filter(({ fits, isSet }) => fits || isSet);
  const [open, setOpen] = useState(settings.some(({ isSet }) => isSet));
  if (settings.length === 0) return null;
  if (!open) {
    const names = settings.map(({ name }) => name).join(' · ');
    return <MenuRow icon="tune" label="More settings" detail={names} onPress={() => setOpen(true)} />;
  }
  return (
    <>
      <Text role="heading" aria-level={2} variant="heading">
        More settings
      </Text>
      {settings.map(({ name, editor }) => (
        <Fragment key={name}>{editor}</Fragment>
      ))}
    </>
  );
}
