#!/usr/bin/env node
import { join } from 'node:path';
import { LIMITS } from '@form-approval/core';
import { Command } from 'commander';
import manifest from '../../package.json' with { type: 'json' };
import { describeFailure } from './command-error';
import type * as Backups from './backups';
import type * as Companies from './companies';
import type { StorageOptions } from './data-folder';
import { option, wholeNumberUpTo } from './options';
import { limitYoungGeneration } from './young-generation';

// Each command loads its own code, so that none waits for the others' libraries.
const companies = (): Promise<typeof Companies> => import('./companies');
const backups = (): Promise<typeof Backups> => import('./backups');

const program = new Command('form-approval')
  .description(manifest.description)
  .version(manifest.version)
  .configureHelp({ showGlobalOptions: true })
  .addOption(option('--data <dir>', 'folder for the database, files and certificate').default('./data'))
  .addOption(option('--database-url <url>', 'PostgreSQL, in place of the embedded database'));

const storage = (): StorageOptions => program.opts();
const json = option('--json', 'print JSON');

program
  .command('serve')
  .description('migrate the database, then serve the API and the web app')
  .addOption(option('--port <port>', 'port; 0 takes a free one').argParser(wholeNumberUpTo(65_535)).default(8443))
  .addOption(option('--host <address>', 'address to listen on').default('127.0.0.1'))
  .addOption(option('--tls-cert <file>', 'PEM certificate chain, in place of a self-signed certificate'))
  .addOption(option('--tls-key <file>', 'its PEM private key'))
  .addOption(
    option('--behind-proxy', 'plain HTTP on loopback, behind a proxy that ends TLS').conflicts(['tlsCert', 'tlsKey']),
  )
  .addOption(option('--demo', 'add a sample company once, and print its sign-ins'))
  .addOption(option('--memory', 'keep nothing after stopping'))
  .addOption(
    option('--rate-limit <calls>', 'calls a minute for each signed-in user; 0 is no limit')
      .argParser(wholeNumberUpTo(1_000_000_000))
      .default(LIMITS.callsPerMinute),
  )
  .addOption(
    option('--log-level <level>', 'info logs refused, failed and slow calls; debug logs every call')
      .choices(['silent', 'error', 'warn', 'info', 'debug'])
      .default('info'),
  )
  .action(async (_options, command: Command) => {
    limitYoungGeneration();
    const { serve } = await import('./serve');
    await serve(command.optsWithGlobals(), join(import.meta.dirname, 'web'));
  });

const company = program.command('company').description('manage the customers of the service');
company
  .command('create')
  .description("add a company, and print its code and its first admin's invitation")
  .addOption(option('--name <name>', "the company's name").makeOptionMandatory())
  .addOption(option('--admin-email <address>', "the first admin's work address").makeOptionMandatory())
  .addOption(option('--admin-name <name>', "the first admin's name (default: the start of their address)"))
  .addOption(option('--code <code>', 'what its people type to find it (default: random)'))
  .addOption(option('--time-zone <zone>', 'decides the day in serial numbers and filters').default('UTC'))
  .addOption(option('--currency <code>', 'of its money fields').default('USD'))
  .addOption(json)
  .action(async (_options, command: Command) => (await companies()).create(command.optsWithGlobals()));
company
  .command('list')
  .description('list the companies')
  .addOption(json)
  .action(async (_options, command: Command) => (await companies()).list(command.optsWithGlobals()));
company
  .command('suspend <code>')
  .description("sign a company's people out and keep them out; nothing is deleted")
  .action(async (code: string) => (await companies()).setStatus(code, 'suspended', storage()));
company
  .command('activate <code>')
  .description('let a suspended company back in')
  .action(async (code: string) => (await companies()).setStatus(code, 'active', storage()));
company
  .command('invite-admin <code>')
  .description('invite an admin, for a company that has lost access to its own')
  .addOption(option('--email <address>', 'of a new or an existing person').makeOptionMandatory())
  .addOption(json)
  .action(async (code: string, _options, command: Command) =>
    (await companies()).invite(code, command.optsWithGlobals()),
  );

const allowMissingFiles = option('--allow-missing-files', 'go on although stored files are lost, and list them');
program
  .command('backup <dest>')
  .description('copy the database and the files to a new folder, also while serving')
  .addOption(allowMissingFiles)
  .action(async (dest: string, _options, command: Command) =>
    (await backups()).backUp(dest, command.optsWithGlobals()),
  );
program
  .command('restore <src>')
  .description('load a backup into an empty database of either kind')
  .addOption(allowMissingFiles)
  .action(async (src: string, _options, command: Command) => (await backups()).restore(src, command.optsWithGlobals()));

// The database, the files and their backups are for this user's eyes only.
process.umask(0o077);

try {
  await program.parseAsync();
} catch (error) {
  program.error(`error: ${describeFailure(error)}`);
}
