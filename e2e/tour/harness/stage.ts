import type { FormRecord } from '@form-approval/core/api';
import { signIn, type Person } from '../../support/company';
import { sampleSignIn } from '../../support/sample-company';
import { startServer, type Server } from '../../support/server';
import { createLongCompany, type LongCompany } from './long-company';

const PARTS = ['employee', 'manager', 'finance', 'admin'] as const;
type Part = (typeof PARTS)[number];

/** Someone in the sample company, someone in the company of long names, or a fresh install. */
export type Who = Part | `long ${Part}` | 'nobody';

/** What an area's stops play on. Each area has its own. */
export interface Stage {
  server: Server;
  /** The company of `serve --demo`, with four weeks of forms in every state. */
  sample: Record<Part, Person>;
  /** A new company with one form, in which every name is long and much is in Chinese. */
  long: LongCompany;
}

export async function setStage(): Promise<Stage> {
  const server = await startServer({ args: ['--demo'] });
  const people = PARTS.map(async (part) => [part, await signIn(server.url, sampleSignIn(server, part))]);
  const [sample, long] = await Promise.all([Promise.all(people), createLongCompany(server)]);
  return { server, sample: Object.fromEntries(sample) as Stage['sample'], long };
}

export function personFor({ sample, long }: Stage, who: Who): Person | null {
  if (who === 'nobody') return null;
  return who.startsWith('long ') ? long[who.replace('long ', '') as Part] : sample[who as Part];
}

/** The address of the person's newest form with this title and status. */
export async function pathOfForm({ api }: Person, title: string, status: FormRecord['status']): Promise<string> {
  const { items } = await api.call('GET /records');
  const record = items.find((item) => item.title === title && item.status === status);
  if (!record) throw new Error(`No "${title}" is ${status}.`);
  return `/records/${record.id}`;
}
