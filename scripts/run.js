// Installs what is missing, then runs the TypeScript script named by the first argument.
// It starts on a fresh clone, so it is plain JavaScript and imports only Node's own modules.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

/** @typedef {Record<string, { version?: string, optional?: boolean, devOptional?: boolean }>} Packages */

/** @type {(path: string) => Packages} */
const readPackages = (path) => (existsSync(path) ? JSON.parse(readFileSync(path, 'utf8')).packages : {});

/** @returns {boolean} */
function matchesLockFile() {
  const installed = readPackages('node_modules/.package-lock.json');
  return Object.entries(readPackages('package-lock.json'))
    .filter(([path, { optional, devOptional }]) => path.includes('node_modules/') && !optional && !devOptional)
    .every(([path, { version }]) => path in installed && installed[path]?.version === version);
}

const [major = 0, minor = 0] = process.versions.node.split('.').map(Number);
if (major < 20 || (major === 20 && minor < 19)) {
  console.error(`This needs Node.js 20.19 or later, and found ${process.versions.node}.`);
  process.exit(1);
}

if (!matchesLockFile()) {
  const install = existsSync('node_modules') ? 'install --no-save' : 'ci';
  console.log('Installing libraries…');
  const command = `npm ${install} --include=dev --ignore-scripts --no-audit --no-fund`;
  if (spawnSync(command, { shell: true, stdio: 'inherit' }).status !== 0) {
    console.error(`Setting up stopped, because \`${command}\` failed.`);
    process.exit(1);
  }
}

const [script] = process.argv.splice(2, 1);
const { register } = await import('tsx/esm/api');
register();
await import(`./${script}.ts`);
