import type { ReactElement } from 'react';

import { OpenTemplate, type EditingProps } from '@/components/builder/open-template';
import { TrialForm } from '@/components/fill/trial-form';
import { nameOfTemplate } from '@/lib/builder/words';

function Preview({ editing: { definition } }: EditingProps): ReactElement {
  return <TrialForm template={{ name: nameOfTemplate(definition), fields: definition.fields }} />;
}

export default function PreviewRoute(): ReactElement {
  return <OpenTemplate screen={Preview} />;
}
