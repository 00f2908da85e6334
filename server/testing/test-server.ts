import type { Company, User } from '@form-approval/core';
import type { Sent } from '@form-approval/core/api';
import { milliseconds, type Duration } from 'date-fns';
import { areaJobs } from '../area-jobs';
import { buildServer, type ServerOptions } from '../build-server';
import { createCompany, type NewCompany } from '../companies';
import { openStore, type StoreLocation } from '../db';
import { JobWorker } from '../jobs';
import { createServices } from '../services';
import { Client } from './client';
import { afterThisFile, temporaryFolder, testLocation } from './test-location';

export const PASSWORD = 'plum tractor violin';

/** Runs with the real time, from wherever it was last put. */
export class TestClock {
  #offsetMs = 0;
  now = () => new Date(Date.now() + this.#offsetMs);

  set(instant: string) {
    this.#offsetMs = Date.parse(instant) - Date.now();
  }

  advance(duration: Duration) {
    this.#offsetMs += milliseconds(duration);
  }
}

/** A signed-in person. */
export class Person extends Client {
  readonly id: string;

  constructor(
    origin: string,
    override readonly token: string,
    readonly user: User,
  ) {
    super(origin, token);
    this.id = user.id;
  }

  /** The same session, on another server. */
  on(server: { origin: string }) {
    return new Person(server.origin, this.token, this.user);
  }
}

export interface TestCompany extends Company {
  /** Heads the root department and holds every job role. */
  admin: Person;
  /** Invited and registered. The address is the name in lower case, at example.com. */
  addPerson(name: string, details?: Partial<Sent<'POST /users', 'body'>>): Promise<Person>;
  /** A new session, as after the clock has moved past the last one. */
  signIn(person: Person): Promise<Person>;
}

export interface TestServerOptions extends ServerOptions {
  /** Another server, running or stopped, whose database, files and clock this one shares. */
  sharing?: { location: StoreLocation; filesFolder: string; clock: TestClock };
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;

/** The real server on a free port, over a fresh database. It stops when the test file ends. */
export async function startServer({ sharing, ...options }: TestServerOptions = {}) {
  const { location, filesFolder, clock } = sharing ?? {
    location: await testLocation(),
    filesFolder: temporaryFolder(),
    clock: new TestClock(),
  };
  const services = createServices({ store: await openStore(location), filesFolder, clock: clock.now });
  const app = await buildServer(services, { logLevel: 'error', rateLimit: 0, checkReplies: true, ...options });
  const origin = await app.listen({ host: '127.0.0.1', port: 0 });
  const stranger = new Client(origin);

  let stopping: Promise<void> | undefined;
  const stop = () => (stopping ??= app.close().then(() => services.store.close()));
  afterThisFile(stop);

  async function addCompany(details: Partial<NewCompany> = {}): Promise<TestCompany> {
    const created = await createCompany(services, {
      name: 'Acme',
      adminEmail: 'admin@example.com',
      adminName: 'Admin',
      ...details,
    });
    const credentials = { companyCode: created.company.code, password: PASSWORD };
    const signedIn = ({ token, user }: { token: string; user: User }) => new Person(origin, token, user);
    const join = async ({ email }: User, invitationCode: string) =>
      signedIn(await stranger.call('POST /auth/register', { body: { ...credentials, email, invitationCode } }));

    const company: TestCompany = {
      ...created.company,
      admin: await join(created.admin, created.invitationCode),
      async addPerson(name, details) {
        const email = `${name.toLowerCase().replaceAll(' ', '.')}@example.com`;
        const { user, invitationCode } = await company.admin.call('POST /users', { body: { name, email, ...details } });
        return join(user, invitationCode);
      },
      signIn: async ({ user }) =>
        signedIn(await stranger.call('POST /auth/login', { body: { ...credentials, email: user.email } })),
    };
    return company;
  }

  const worker = new JobWorker(services, areaJobs);
  /** Jobs run only when a test calls this. */
  const runDueJobs = () => worker.runDue();

  return { origin, app, services, location, filesFolder, clock, stranger, addCompany, runDueJobs, stop };
}
