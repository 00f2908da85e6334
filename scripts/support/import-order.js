// The direction of imports inside the app and the server. A folder may import only from those listed before it, types
// included. List a new feature or area after the last one that it needs.

import { join } from 'node:path';
import { cruise } from 'dependency-cruiser';

const FEATURES = [
  'ui',
  'people',
  'files',
  'lists',
  'fields',
  'fill',
  'records',
  'drafts',
  'new',
  'notifications',
  'live',
  'timeline',
  'detail',
  'browse',
  'builder',
  'account',
  'admin',
  'shell',
  'launch',
];

const MOBILE = ['constants', 'stores', 'lib', 'hooks', ...FEATURES.map((name) => `components/${name}`), 'app'];

const SERVER = [
  'support',
  'db',
  'directory',
  'services',
  'sessions',
  'http',
  'jobs',
  'audit',
  'spreadsheets',
  'lists',
  'notifications',
  'templates',
  'file-store',
  'records',
  'attachments',
  'live',
  'people',
  'companies',
  'accounts',
  'backup',
  'demo',
  'area-jobs.ts',
  'routes.ts',
  'build-server.ts',
  'cli',
];

/** @typedef {import('dependency-cruiser').IForbiddenRuleType} Rule */

/** @type {(root: string, names: string[]) => string} */
const anyOf = (root, names) => `^${root}/(${names.join('|')})(/|$)`;

/** `mustBeListed` matches the files that need a place in the order. @type {(root: string, order: string[], mustBeListed: string) => Rule[]} */
function orderRules(root, order, mustBeListed) {
  const unlisted = { path: mustBeListed, pathNot: anyOf(root, order) };
  const needsPlace = {
    name: 'unlisted-folder',
    comment: 'Give the folder a place in scripts/support/import-order.js.',
  };
  return [
    { ...needsPlace, from: unlisted, to: {} },
    { ...needsPlace, from: {}, to: unlisted },
    ...order.slice(0, -1).map((name, index) => ({
      name: 'wrong-direction',
      comment: 'Move what both need to the folder that comes first in scripts/support/import-order.js.',
      from: { path: anyOf(root, [name]) },
      to: { path: anyOf(root, order.slice(index + 1)) },
    })),
  ];
}

const CIRCLE = { name: 'circle', comment: 'Move what these files share into a file of its own.', from: {} };

/** @type {{ folders: string[], extensions: string[], rules: Rule[] }[]} */
const PASSES = [
  {
    folders: ['mobile', 'server'],
    extensions: ['.ts', '.tsx'],
    rules: [
      ...orderRules('mobile', MOBILE, '^mobile/components/'),
      ...orderRules('server', SERVER, '^server/'),
      { ...CIRCLE, to: { circular: true } },
    ],
  },
  // On the web `x.web.ts` replaces `x.ts`, which can close another circle. It may still take its types from `x.ts`.
  {
    folders: ['mobile'],
    extensions: ['.web.ts', '.ts', '.web.tsx', '.tsx'],
    rules: [{ ...CIRCLE, to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only', 'type-import'] } } }],
  },
];

/** Reports what breaks the rules in the project at `baseDir`, if anything does. @type {(baseDir: string) => Promise<string | undefined>} */
export async function findImportFaults(baseDir) {
  for (const { folders, extensions, rules } of PASSES) {
    const { output, exitCode } = await cruise(
      folders,
      {
        baseDir,
        includeOnly: '^(mobile|server)/.*\\.tsx?$',
        exclude: '\\.test\\.|/(testing|__tests__|node_modules)(/|$)|^mobile/(dist|ios|android|\\.expo)(/|$)',
        tsPreCompilationDeps: true,
        skipAnalysisNotInRules: true,
        validate: true,
        ruleSet: { forbidden: rules.map((rule) => ({ ...rule, severity: 'error' })) },
        outputType: 'err-long',
      },
      { alias: { '@': join(baseDir, 'mobile') }, extensions },
    );
    if (exitCode !== 0) return String(output);
  }
}
