import type { ReactElement } from 'react';

import { OpenTemplate, type EditingProps } from '@/components/builder/open-template';
import { nameOfTemplate } from '@/components/builder/words';
import { TrialForm } from '@/components/fill/trial-form';

function Preview({ editing: { definition } }: EditingProps): ReactElement {
  return <TrialForm template={{ ...definition, name: nameOfTemplate(definition) }} />;
}

export default function PreviewRoute(): ReactElement {
  return <OpenTemplate screen={Preview} />;
}
