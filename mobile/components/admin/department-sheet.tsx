import { isBlankText, type Department } from '@form-approval/core';
import type { ReactElement } from 'react';

import { PersonSelect } from '@/components/people/person-select';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { showToast } from '@/components/ui/toast';
import { useForm } from '@/hooks/use-form';
import { api } from '@/lib/api';

import { DepartmentSelect } from './department-select';
import { refreshPeople } from './people-data';

interface DepartmentSheetProps {
  /** Without an id, a new one. */
  department: Partial<Department>;
  onClose: () => void;
}

export function DepartmentSheet({
  department: { id, name = '', parentId, headId },
  onClose,
}: DepartmentSheetProps): ReactElement {
  const isTop = id !== undefined && parentId === undefined;
  const form = useForm({
    initial: { name, parentId, headId },
    check: (values) => ({ name: isBlankText(values.name) && 'Enter a name.' }),
    async send(values, changes) {
      if (id) await api('PATCH /departments/:id', { params: { id }, body: changes });
      else await api('POST /departments', { body: values });
      refreshPeople();
      showToast('Saved.');
      onClose();
    },
  });
  return (
    <Sheet
      visible
      title={id ? 'Edit department' : 'Add department'}
      onClose={onClose}
      footer={<Button label="Save" loading={form.sending} onPress={form.submit} />}
    >
      <TextField label="Name" required {...form.text('name')} />
      {!isTop && <DepartmentSelect label="Part of" {...form.choice('parentId')} />}
      <PersonSelect label="Head" help="Signs for people here who have no manager." {...form.choice('headId')} />
      <ErrorNotice error={form.failure} />
    </Sheet>
  );
}
