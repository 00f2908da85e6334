import type { ReactElement } from 'react';

import { StepScreen } from '@/components/builder/step-screen';
import { OpenTemplate } from '@/components/builder/open-template';

export default function StepRoute(): ReactElement {
  return <OpenTemplate screen={StepScreen} />;
}
