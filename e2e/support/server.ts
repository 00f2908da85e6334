import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { BUILT_CLI } from '../../scripts/support/paths';
import { Client } from '../../server/testing/client';
import { testCertificate } from './certificate';
import { cliEnvironment, runCli } from './cli';
import { atExit, temporaryFolder } from './temporary';

export interface ServerOptions {
  /** A temporary folder by default. */
  data?: string;
  databaseUrl?: string;
  /** More options for `serve`, such as `--demo`. */
  args?: string[];
  env?: Record<string, string>;
  /** Leaves the server to make its own certificate, which `api` does not trust. */
  selfSigned?: boolean;
  /** What runs in place of `node dist/cli.js`. */
  command?: [string, ...string[]];
}

const READY = /^Serving at (\S+)\n/m;
const KEPT_OUTPUT_LENGTH = 100_000;

/** The built server in a process of its own, on a free port of loopback. It ends with this process at the latest. */
export class Server {
  readonly data: string;
  /** Such as https://127.0.0.1:41234. It stays the same across restarts. */
  url = '';
  /** Not signed in. */
  api!: Client;
  /** The end of what it has printed and logged since it last started. */
  output = '';
  readonly #options: ServerOptions;
  /** A server that is killed cannot clear its own temporary files away. */
  readonly #scratch = temporaryFolder();
  #child?: ChildProcess;

  constructor(options: ServerOptions) {
    this.#options = options;
    this.data = options.data ?? temporaryFolder();
    atExit(() => this.#child?.kill('SIGKILL'));
  }

  /** Undefined while stopped. */
  get pid(): number | undefined {
    return this.#child?.pid;
  }

  /** Runs another command on this server's data: `server.cli('company', 'suspend', code)`. */
  cli(...args: string[]): Promise<string> {
    return runCli([...args, ...this.#storageArgs()]);
  }

  /** Does nothing if it is running. `changes` hold for this run only. */
  async start(changes: Pick<ServerOptions, 'command' | 'env'> = {}): Promise<void> {
    if (this.#child) return;
    const { args = [], env, selfSigned, command = [process.execPath, BUILT_CLI] } = { ...this.#options, ...changes };
    const { file } = await testCertificate();
    const tls = selfSigned || args.includes('--behind-proxy') ? [] : ['--tls-cert', file, '--tls-key', file];
    const port = this.url === '' ? '0' : new URL(this.url).port;
    const serve = ['serve', '--port', port, '--rate-limit', '0', ...tls, ...this.#storageArgs(), ...args];

    const child = spawn(command[0], [...command.slice(1), ...serve], {
      env: cliEnvironment({ TMPDIR: this.#scratch, ...env }),
    });
    this.#child = child;
    child.once('exit', () => (this.#child = undefined));
    this.url = await this.#announcedUrl(child);
    this.api = new Client(this.url);
  }

  /** Gives the exit code, or null if the signal ended it. */
  async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    if (!this.#child) return null;
    const closed = once(this.#child, 'close') as Promise<[number | null]>;
    this.#child.kill(signal);
    return (await closed)[0];
  }

  async restart(signal?: NodeJS.Signals): Promise<void> {
    await this.stop(signal);
    await this.start();
  }

  #storageArgs(): string[] {
    const { databaseUrl } = this.#options;
    return ['--data', this.data, ...(databaseUrl === undefined ? [] : ['--database-url', databaseUrl])];
  }

  #announcedUrl(child: ChildProcess): Promise<string> {
    this.output = '';
    let url: string | undefined;
    return new Promise((resolve, reject) => {
      const hear = (text: string): void => {
        this.output = (this.output + text).slice(-KEPT_OUTPUT_LENGTH);
        if ((url ??= READY.exec(this.output)?.[1])) resolve(url);
      };
      for (const pipe of [child.stdout, child.stderr]) pipe?.setEncoding('utf8').on('data', hear);
      child.once('error', reject).once('close', () => reject(new Error(`The server did not start: ${this.output}`)));
    });
  }
}

/** A `command` that runs the server from a shell, once `setUp` has limited or changed its surroundings. */
export function afterShell(setUp: string): [string, ...string[]] {
  return ['sh', '-c', `${setUp} && exec "$@"`, 'sh', process.execPath, BUILT_CLI];
}

export async function startServer(options: ServerOptions = {}): Promise<Server> {
  const server = new Server(options);
  await server.start();
  return server;
}
