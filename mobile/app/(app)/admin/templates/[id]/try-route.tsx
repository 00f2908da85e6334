import type { ReactElement } from 'react';

import { OpenTemplate } from '@/components/builder/open-template';
import { TryRouteScreen } from '@/components/builder/try-route-screen';

export default function TryRouteRoute(): ReactElement {
  return <OpenTemplate screen={TryRouteScreen} />;
}
