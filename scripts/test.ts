// Runs every suite. One whose programs can be neither found nor installed is named and left out, or fails in CI.
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildProduct } from './support/build-product';
import { npmSucceeds } from './support/commands';
import { findProgram, howToGet, tryToInstall } from './support/programs';
import { SUITES, type Suite, type Tally } from './support/suites';

const inCi = Boolean(process.env.CI);

function run({ command, tally }: Suite): Tally {
  const folder = mkdtempSync(join(tmpdir(), 'form-approval-report-'));
  const reportFile = join(folder, 'report.json');
  const { args, env } = command(reportFile);
  const succeeded = npmSucceeds(args, env);
  const counts = existsSync(reportFile)
    ? tally(readFileSync(reportFile, 'utf8'))
    : { passed: 0, failed: 0, skipped: 0 };
  rmSync(folder, { recursive: true });
  // A runner can fail outside any test, such as on a file that does not load.
  return succeeded ? counts : { ...counts, failed: Math.max(1, counts.failed) };
}

for (const name of new Set(SUITES.flatMap(({ needs }) => needs))) {
  if (!findProgram(name)) tryToInstall(name);
}
await buildProduct();

const total: Tally = { passed: 0, failed: 0, skipped: 0 };
const summary: string[] = [];
for (const suite of SUITES) {
  const missing = suite.needs.filter((name) => !findProgram(name));
  if (missing.length > 0) {
    summary.push(`NOT RUN  ${suite.name}. ${missing.map(howToGet).join(' ')}`);
    if (inCi) total.failed += 1;
    continue;
  }
  console.log(`\n# ${suite.name}`);
  const start = performance.now();
  const { passed, failed, skipped } = run(suite);
  const seconds = Math.round((performance.now() - start) / 1000);
  summary.push(`${failed > 0 ? 'FAILED ' : 'ok     '}  ${suite.name} (${passed + failed} tests, ${seconds} s)`);
  total.passed += passed;
  total.failed += failed;
  total.skipped += skipped;
}

console.log(`\n${summary.join('\n')}\n`);
console.log(`${total.passed} passed, ${total.failed} failed${total.skipped > 0 ? `, ${total.skipped} skipped` : ''}`);
if (total.failed > 0 || (inCi && total.skipped > 0)) process.exitCode = 1;
