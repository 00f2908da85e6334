import { spawn, type SpawnOptions } from 'node:child_process';
import { ROOT } from './paths';

/** Runs a program, with `env` added to this process's own, and tells whether it succeeded. */
export function succeeds(program: string, args: string[], options: SpawnOptions = {}): Promise<boolean> {
  const env = { ...process.env, ...options.env };
  return new Promise((resolve) => {
    spawn(program, args, { cwd: ROOT, stdio: 'inherit', ...options, env })
      .once('error', () => resolve(false))
      .once('exit', (code) => resolve(code === 0));
  });
}

/** Runs the npm that started this script, or else the one on the PATH. */
export function npmSucceeds(args: string[], options?: SpawnOptions): Promise<boolean> {
  const npm = process.env.npm_execpath;
  return npm === undefined ? succeeds('npm', args, options) : succeeds(process.execPath, [npm, ...args], options);
}
