// Splits the web app in two: what the first screen needs, and everything else, which is fetched straight after.
import { createElement, useEffect, type ComponentType, type ReactElement } from 'react';

import { ErrorState } from '@/components/ui/error-state';
import { LoadingState } from '@/components/ui/loading-state';
import { Screen } from '@/components/ui/screen';
import { unreachable } from '@/lib/api/api-error';

import { loadLaterCode, useLaterCode } from './load-later-code';

/** Every file under `app/`. The build writes the list into the page, since asking Metro for it would bundle them all. */
const ROUTE_FILES = JSON.parse(document.getElementById('route-files')?.textContent ?? '[]') as string[];

interface RouteModule {
  default: ComponentType;
}

/** The layouts, the way in, and To Do. */
const firstRoutes = require.context('../../app', true, /(^\.\/[^/]+|\(entry\)\/.+|_layout|\/todo)\.tsx$/);

function AwaitedScreen(): ReactElement {
  const failed = useLaterCode((state) => state.failed);
  useEffect(() => void loadLaterCode(), []);
  return (
    <Screen>
      {failed ? <ErrorState error={unreachable()} onRetry={() => void loadLaterCode()} /> : <LoadingState />}
    </Screen>
  );
}

function LaterScreen({ file }: { file: string }): ReactElement {
  const routes = useLaterCode((state) => state.code?.allRoutes);
  return routes ? createElement(routes<RouteModule>(file).default) : <AwaitedScreen />;
}

function routeModule(file: string): RouteModule {
  return firstRoutes.keys().includes(file)
    ? firstRoutes<RouteModule>(file)
    : { default: () => <LaterScreen file={file} /> };
}

export const webRoutes = Object.assign(routeModule, firstRoutes, { keys: () => ROUTE_FILES });
