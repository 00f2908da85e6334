import type { ReactElement } from 'react';

import { FieldScreen } from '@/components/builder/field-screen';
import { OpenTemplate } from '@/components/builder/open-template';

export default function FieldRoute(): ReactElement {
  return <OpenTemplate screen={FieldScreen} />;
}
