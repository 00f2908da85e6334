import type { ReactElement } from 'react';

import { PersonEditor } from '@/components/admin/person-editor';

export default function AddPersonScreen(): ReactElement {
  return <PersonEditor />;
}
