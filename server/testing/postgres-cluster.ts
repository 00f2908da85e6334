import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, realpathSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import pg from 'pg';
import { requireProgram } from '../../scripts/support/programs';

export interface PostgresCluster {
  /** Of the `postgres` database. */
  url: string;
  start(): void;
  stop(mode?: 'fast' | 'immediate'): void;
  /** Stops it and deletes its files. */
  destroy(): void;
}

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** A throwaway PostgreSQL on loopback. Benchmarks and fault tests want it `durable`, with the default settings. */
export async function startPostgresCluster({ durable = true } = {}): Promise<PostgresCluster> {
  const programs = dirname(realpathSync(requireProgram('PostgreSQL')));

  const folder = mkdtempSync(join(tmpdir(), 'form-approval-postgres-'));
  const data = join(folder, 'data');
  // PostgreSQL refuses to run as root.
  const owner = process.getuid?.() === 0 ? { uid: postgresId('-u'), gid: postgresId('-g') } : undefined;
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const run = (program: string, ...options: string[]): void =>
    void execFileSync(join(programs, program), ['-D', data, ...options], { ...owner, cwd: folder, stdio: 'pipe' });

  const port = await freePort();
  const settings = `-p ${port} -h 127.0.0.1 -k ${folder} ${durable ? '' : '-c fsync=off -c max_connections=300'}`;
  const cluster: PostgresCluster = {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start: () => run('pg_ctl', '-w', '-l', join(folder, 'log'), '-o', settings, 'start'),
    stop: (mode = 'fast') => run('pg_ctl', '-w', '-m', mode, 'stop'),
    destroy() {
      if (existsSync(join(data, 'postmaster.pid'))) cluster.stop('immediate');
      rmSync(folder, { recursive: true, force: true });
    },
  };
  run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  cluster.start();
  return cluster;
}

/** Makes an empty database in a cluster and gives its URL. */
export async function createDatabase(clusterUrl: string): Promise<string> {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await client.query(`create database ${name}`).finally(() => client.end());
  return new URL(name, clusterUrl).href;
}

function postgresId(kind: '-u' | '-g'): number {
  return Number(execFileSync('id', [kind, 'postgres'], { encoding: 'utf8' }));
}
