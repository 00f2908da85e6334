import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { APP_VERSION } from '@form-approval/core';
import { expect, test } from 'vitest';
import { ROOT } from './support/paths';

const read = (path) => JSON.parse(readFileSync(join(ROOT, path), 'utf8'));

test('every package, and the phone app, has the version that the app names in its calls', () => {
  const packages = ['.', 'core', 'catalog', 'mobile'].map((folder) => read(`${folder}/package.json`));
  for (const { version } of [...packages, read('mobile/app.json').expo]) expect(version).toBe(APP_VERSION);
});
