import type { ProgramName } from './programs';

export interface Tally {
  passed: number;
  failed: number;
  skipped: number;
}

export interface Suite {
  name: string;
  needs: ProgramName[];
  /** The npm arguments that run the suite and write its JSON report to the given file. */
  command: (reportFile: string) => { args: string[]; env?: Record<string, string> };
  tally: (report: string) => Tally;
}

type JestReport = Record<'numPassedTests' | 'numFailedTests' | 'numPendingTests', number>;
interface PlaywrightReport {
  stats: Record<'expected' | 'unexpected' | 'flaky' | 'skipped', number>;
}

/** Vitest writes the same report as Jest. */
function tallyJest(report: string): Tally {
  const { numPassedTests, numFailedTests, numPendingTests } = JSON.parse(report) as JestReport;
  return { passed: numPassedTests, failed: numFailedTests, skipped: numPendingTests };
}

function vitest(name: string, projects: string, needs: ProgramName[]): Suite {
  // Other suites run meanwhile.
  const run = ['exec', '--', 'vitest', 'run', '--project', projects, '--maxWorkers', '50%'];
  const command: Suite['command'] = (file) => ({
    args: [...run, '--reporter=dot', '--reporter=json', '--outputFile', file],
  });
  return { name, needs, command, tally: tallyJest };
}

function playwright(name: string, project: string, needs: ProgramName[]): Suite {
  const run = ['exec', '--', 'playwright', 'test', '--project', project];
  const args = [...run, '--output', `test-results/${project}`, '--reporter=list,json'];
  return {
    name,
    needs,
    command: (file) => ({ args, env: { PLAYWRIGHT_JSON_OUTPUT_FILE: file } }),
    tally(report) {
      const { expected, unexpected, flaky, skipped } = (JSON.parse(report) as PlaywrightReport).stats;
      return { passed: expected, failed: unexpected + flaky, skipped };
    },
  };
}

/** The longest first, so that no core waits idle at the end. */
export const SUITES: Suite[] = [
  playwright('The app in a browser', 'app', ['Chromium']),
  playwright('Every screen and state', 'tour', ['Chromium']),
  {
    name: 'The app under the iOS and Android presets',
    needs: [],
    command: (file) => ({ args: ['test', '--workspace', 'mobile', '--', '--json', '--outputFile', file] }),
    tally: tallyJest,
  },
  vitest('The rules, the catalog and the server on SQLite', '!server-postgres', []),
  vitest('The server on PostgreSQL', 'server-postgres', ['PostgreSQL']),
  playwright('The command line, backups and faults', 'operations', []),
  playwright('Several servers on PostgreSQL behind nginx', 'cluster', ['PostgreSQL', 'nginx', 'Chromium']),
  playwright('The main job in Safari’s engine', 'webkit', ['WebKit', 'Xvfb']),
];
