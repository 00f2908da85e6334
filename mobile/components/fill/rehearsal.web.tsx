import { FIELD_TYPES, type Field, type Template } from '@form-approval/core';
import { Activity, type ReactElement } from 'react';

import { DraftForm } from './draft-form';

const NOBODY = { departmentIds: [], userIds: [], roles: [] };
const NOTE: Field = { key: 'note', label: '', type: 'text', required: true, order: 0 };

const EVERY_TYPE: Template = {
  id: '',
  companyId: '',
  name: '',
  description: '',
  category: 'admin',
  version: 0,
  status: 'draft',
  updatedAt: '',
  confidential: false,
  useScope: NOBODY,
  browseScope: NOBODY,
  route: [],
  // Only the first screenful is drawn, so the rare types come last.
  fields: [...new Set(['table', ...FIELD_TYPES] as const)].map((type) => ({
    ...NOTE,
    key: type,
    type,
    columns: [NOTE],
  })),
};

/**
 * Modules and styles load as they are first used, which doubles the time that the first form takes to open. So screens
 * that lead to a form have React draw one unseen, in idle moments. Hidden, it runs no effects and calls no server.
 */
export function FormRehearsal(): ReactElement {
  return (
    <Activity mode="hidden">
      <DraftForm id="" template={EVERY_TYPE} />
    </Activity>
  );
}
