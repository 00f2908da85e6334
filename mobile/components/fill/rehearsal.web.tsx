import { FIELD_TYPES, NOBODY, type Field, type Template } from '@form-approval/core';
import { Activity, useState, type ReactElement } from 'react';

import { createFormStore, EMPTY_CONTENT, type FormStore } from '@/stores/form';

import { DraftForm } from './draft-form';
import { FormScreen } from './form-screen';

const fieldOf = (type: Field['type']): Field => ({ key: type, label: '', type, required: true, order: 0 });

/** A blank form opens its table's first row, so that draws every type. */
const FIELDS: Field[] = [
  { ...fieldOf('table'), columns: FIELD_TYPES.filter((type) => type !== 'table').map(fieldOf) },
  { ...fieldOf('money'), computed: { op: 'sum', field: 'table', column: 'money' } },
];

const TEMPLATE: Template = {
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
  fields: FIELDS,
};

function createFilledStore(): FormStore {
  const table = Array.from({ length: 2 }, () => ({ number: 0, money: '0', date: '2000-01-01' }));
  return createFormStore(FIELDS, { ...EMPTY_CONTENT, values: { table } });
}

function FilledForm(): ReactElement {
  const [store] = useState(createFilledStore);
  return <FormScreen store={store} header={null} footer={null} />;
}

/**
 * Modules, styles and number formats load as they are first used, which doubles the time that the first form takes to
 * open. So screens that lead to a form have React draw a blank one and a filled one unseen, in idle moments. Hidden,
 * they run no effects and call no server.
 */
export function FormRehearsal(): ReactElement {
  return (
    <Activity mode="hidden">
      <DraftForm id="" template={TEMPLATE} />
      <FilledForm />
    </Activity>
  );
}
