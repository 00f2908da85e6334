import type { ReactElement } from 'react';

import { BuilderScreen } from '@/components/builder/builder-screen';
import { OpenTemplate } from '@/components/builder/open-template';

export default function TemplateRoute(): ReactElement {
  return <OpenTemplate screen={BuilderScreen} />;
}
