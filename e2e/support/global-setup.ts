import { execFileSync } from 'node:child_process';
import { ROOT } from '../../scripts/support/paths';

/** The tests drive the built product, so it is brought up to date first. */
export default function build(): void {
  execFileSync(process.execPath, ['scripts/run.js', 'build'], { cwd: ROOT, stdio: 'inherit' });
}
