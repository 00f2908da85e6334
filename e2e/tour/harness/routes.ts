import { join } from 'node:path';
import { globSync } from 'tinyglobby';
import { ROOT } from '../../../scripts/support/paths';

// The first only redirects, and the second has no address of its own.
const NOT_SCREENS = ['index.tsx', '+*.tsx', '**/_layout.tsx'];

/** The app's routes, such as `/records/[id]`, that none of these addresses shows. */
export function routesMissedBy(paths: string[]): string[] {
  const files = globSync('**/*.tsx', { cwd: join(ROOT, 'mobile/app'), ignore: NOT_SCREENS });
  const routes = files.map((file) => `/${file}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, ''));
  const routeOf = (path: string): string | undefined =>
    routes.find((route) => route === path) ??
    routes.find((route) => new RegExp(`^${route.replace(/\[\w+\]/g, '[^/]+')}$`).test(path));
  const shown = new Set(paths.map(routeOf));
  return routes.filter((route) => !shown.has(route));
}
