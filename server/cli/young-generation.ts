/** Node 24 keeps up to 128 MB for new objects under load. This halves that. */
const LIMIT_FLAG = '--max-semi-space-size=32';

/** Node has `execve` from 22.15 on. Earlier ones keep less for new objects anyway. */
type Process = NodeJS.Process & { execve?: (file: string, args: string[], env: NodeJS.ProcessEnv) => never };

/** The limit can be set only as Node starts, so this starts the same command again, in place and with the same pid. */
export function limitYoungGeneration(): void {
  const { execve, execPath, execArgv, argv, env, platform, connected }: Process = process;
  const isSet = /--max[-_]semi[-_]space[-_]size/.test([...execArgv, env.NODE_OPTIONS].join(' '));
  // The channel to a process manager would not survive the new start.
  if (isSet || connected || platform === 'win32') return;
  execve?.(execPath, [execPath, LIMIT_FLAG, ...execArgv, ...argv.slice(1)], env);
}
