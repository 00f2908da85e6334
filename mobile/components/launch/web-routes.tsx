// Splits the web app in two: what the first screen needs, and everything else, which is fetched straight after.
import { createElement, useEffect, type ComponentType, type ReactElement } from 'react';
import { create } from 'zustand';

import { ErrorState } from '@/components/ui/error-state';
import { LoadingState } from '@/components/ui/loading-state';
import { Screen } from '@/components/ui/screen';
import { unreachable } from '@/lib/api/api-error';

/** Every file under `app/`. The build writes the list, since asking Metro for it would bundle them all. */
declare const ROUTE_FILES: string[];

interface RouteModule {
  default: ComponentType;
}

/** The layouts, the way in, and To Do. */
const firstRoutes = require.context('../../app', true, /(^\.\/[^/]+|\(entry\)\/.+|_layout|\/todo)\.tsx$/);

const useLaterScreens = create<{ routes?: typeof firstRoutes; failed?: boolean }>(() => ({}));

export function loadLaterScreens(): void {
  useLaterScreens.setState({ failed: false });
  import('./all-routes').then(
    ({ allRoutes }) => useLaterScreens.setState({ routes: allRoutes }),
    () => useLaterScreens.setState({ failed: true }),
  );
}

function AwaitedScreen(): ReactElement {
  const failed = useLaterScreens((state) => state.failed);
  useEffect(() => loadLaterScreens(), []);
  return <Screen>{failed ? <ErrorState error={unreachable()} onRetry={loadLaterScreens} /> : <LoadingState />}</Screen>;
}

// Not React's lazy, which keeps a spinner up for 300 ms and never tries again after a failure.
function LaterScreen({ file }: { file: string }): ReactElement {
  const routes = useLaterScreens((state) => state.routes);
  return routes ? createElement(routes<RouteModule>(file).default) : <AwaitedScreen />;
}

function routeModule(file: string): RouteModule {
  return firstRoutes.keys().includes(file)
    ? firstRoutes<RouteModule>(file)
    : { default: () => <LaterScreen file={file} /> };
}

export const webRoutes = Object.assign(routeModule, firstRoutes, { keys: () => ROUTE_FILES });
