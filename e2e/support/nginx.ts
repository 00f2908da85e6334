import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import { ROOT } from '../../scripts/support/paths';
import { requireProgram } from '../../scripts/support/programs';
import { freePort } from '../../server/testing/postgres-cluster';
import { testCertificate } from './certificate';
import type { Server } from './server';
import { atExit, temporaryFolder } from './temporary';

export interface Nginx {
  url: string;
  stop: () => Promise<void>;
}

const TEMPORARY_PATHS = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'];

/** Runs the configuration that the docs give to operators, on loopback, in front of servers started `--behind-proxy`. */
export async function startNginx(servers: Pick<Server, 'url'>[]): Promise<Nginx> {
  const [folder, port, certificate] = [temporaryFolder(), await freePort(), await testCertificate()];
  const hosts = servers.map(({ url }) => new URL(url).host);
  const site = readFileSync(join(ROOT, 'docs/nginx.conf'), 'utf8')
    .replace(/ *server 127\.0\.0\.1:\d+(.*\n)/g, (_line, rest: string) => {
      const host = hosts.shift();
      return host === undefined ? '' : `server ${host}${rest}`;
    })
    .replace('listen 443', `listen 127.0.0.1:${port}`)
    .replace(/\/etc\/ssl\/\S+\.pem/g, certificate.file);
  const temporaryPaths = TEMPORARY_PATHS.map((name) => `${name}_temp_path ${name};`).join(' ');
  const oneProcess = 'daemon off; master_process off; pid nginx.pid; error_log error.log;';
  // The file's opening comment gives these, indented.
  const mainSettings = site.match(/(?<=^# {3}).+/gm)?.join(' ') ?? '';
  writeFileSync(
    join(folder, 'nginx.conf'),
    `${oneProcess} ${mainSettings} http { access_log off; ${temporaryPaths}\n${site} }`,
  );

  const options = ['-p', folder, '-c', 'nginx.conf', '-e', 'error.log'];
  const child = spawn(requireProgram('nginx'), options, { stdio: ['ignore', 'ignore', 'inherit'] });
  const exited = once(child, 'exit');
  atExit(() => child.kill('SIGKILL'));

  const url = `https://127.0.0.1:${port}`;
  await expect(async () => expect((await fetch(`${url}/api/health`)).status).toBe(200)).toPass({ timeout: 20_000 });
  return {
    url,
    async stop() {
      child.kill();
      await exited;
    },
  };
}
