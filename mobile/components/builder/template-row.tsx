import { CATEGORY_LABELS, type TemplateSummary } from '@form-approval/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { templateLook } from '@/components/records/categories';
import { IconTile } from '@/components/ui/icon-tile';
import { MenuRow } from '@/components/ui/menu-row';
import { StatusPill } from '@/components/ui/status-pill';

import { nameOfTemplate, statusOf } from './words';

export interface ListedTemplate extends Pick<TemplateSummary, 'id' | 'name' | 'description' | 'icon' | 'category'> {
  saved?: TemplateSummary;
  isChanged: boolean;
}

export function TemplateRow({ template }: { template: ListedTemplate }): ReactElement {
  const { id, category, saved, isChanged } = template;
  const isAhead = saved?.hasUnpublishedChanges && saved.version > 0;
  const note = isChanged ? 'Not saved' : isAhead && 'Changes not published';
  const status = statusOf(saved);
  const isInUse = saved?.status === 'published';
  return (
    <MenuRow
      leading={<IconTile {...templateLook(template)} />}
      label={nameOfTemplate(template)}
      detail={[CATEGORY_LABELS[category], isInUse && status.label, note].filter(Boolean).join(' · ')}
      value={!isInUse && <StatusPill {...status} />}
      onPress={() => router.push(`/admin/templates/${id}`)}
    />
  );
}
