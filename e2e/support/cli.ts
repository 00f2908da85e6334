import { execFile } from 'node:child_process';
import { BUILT_CLI } from '../../scripts/support/paths';

export interface CliResult {
  exitCode: number;
  stdout: string;
  stderr: string;
}

/** This process's environment, less any settings of a real server that the shell may hold. */
export function cliEnvironment(extra: Record<string, string> = {}): NodeJS.ProcessEnv {
  const inherited = Object.entries(process.env).filter(([name]) => !/^(FORM_APPROVAL_|NODE_OPTIONS)/.test(name));
  return { ...Object.fromEntries(inherited), ...extra };
}

/** Runs the built command to its end, whether or not it succeeds. */
export function tryCli(args: string[], env?: Record<string, string>): Promise<CliResult> {
  return new Promise((resolve) => {
    execFile(process.execPath, [BUILT_CLI, ...args], { env: cliEnvironment(env) }, (error, stdout, stderr) =>
      resolve({ exitCode: error ? Number(error.code ?? -1) : 0, stdout, stderr }),
    );
  });
}

/** Runs the built command and gives what it printed. */
export async function runCli(args: string[], env?: Record<string, string>): Promise<string> {
  const { exitCode, stdout, stderr } = await tryCli(args, env);
  if (exitCode !== 0) throw new Error(`form-approval ${args.join(' ')} failed: ${stderr}`);
  return stdout;
}
