import { writeTypedNumber, type ListCell, type ListItem } from '@form-approval/core';
import type { ReactElement } from 'react';

import { MenuRow } from '@/components/ui/menu-row';
import { StatusPill } from '@/components/ui/status-pill';
import { locale } from '@/lib/device/locale';

export function cellText(cell: ListCell): string {
  return typeof cell === 'number' ? writeTypedNumber(cell, locale) : cell;
}

export function ItemRow({ item, onPress }: { item: ListItem; onPress?: () => void }): ReactElement {
  const cells = Object.entries(item.columns ?? {}).map(([column, cell]) => `${column}: ${cellText(cell)}`);
  return (
    <MenuRow
      label={item.name}
      detail={cells.join(' · ')}
      value={!item.active && <StatusPill label="Inactive" tone="neutral" />}
      onPress={onPress}
    />
  );
}
