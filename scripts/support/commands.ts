import { spawnSync, type SpawnSyncOptions } from 'node:child_process';
import { ROOT } from './paths';

/** Runs a program in the open, with `env` added to this process's own, and tells whether it succeeded. */
export function succeeds(program: string, args: string[], options: SpawnSyncOptions = {}): boolean {
  const env = { ...process.env, ...options.env };
  return spawnSync(program, args, { cwd: ROOT, stdio: 'inherit', ...options, env }).status === 0;
}

/** Runs the npm that started this script. */
export function npmSucceeds(args: string[], env?: NodeJS.ProcessEnv): boolean {
  const npm = process.env.npm_execpath;
  if (npm === undefined) throw new Error('Start this script through npm.');
  return succeeds(process.execPath, [npm, ...args], { env });
}
