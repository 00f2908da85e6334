// Takes light and dark pictures of the built app with the sample company.
import { join } from 'node:path';
import { Command } from 'commander';
import { launchBrowser, openAppIn } from '../e2e/support/browser';
import { watchForFaults } from '../e2e/support/page-faults';
import { sampleSignIn } from '../e2e/support/sample-company';
import { startServer } from '../e2e/support/server';
import { buildProduct } from './support/build-product';

interface Options {
  out: string;
  size: string;
  scale: string;
}

const SETTLE_MS = 800;
const EXAMPLES = `
A shot is PERSON:PATH, then any number of >TEXT, each of which taps the first thing with that text or label.
PERSON is employee, manager, finance, admin, or nobody for a fresh install.

  npm run screenshot -- nobody:/ employee:/new 'manager:/>Expense claim>Reject'`;

const program = new Command('npm run screenshot --')
  .argument('<shots...>')
  .option('--out <dir>', 'where the pictures go', 'screenshots')
  .option('--size <WxH>', 'of the screen, in points', '390x844')
  .option('--scale <n>', 'pixels to a point', '1')
  .addHelpText('after', EXAMPLES)
  .showHelpAfterError()
  .parse();
const { out, size, scale } = program.opts<Options>();
const [width = 390, height = 844] = size.split('x').map(Number);

await buildProduct();
const [server, browser] = await Promise.all([startServer({ args: ['--demo', '--memory'] }), launchBrowser()]);

async function take(shot: string, colorScheme: 'light' | 'dark'): Promise<void> {
  const [start = '', ...taps] = shot.split('>');
  const [who = '', path = '/'] = start.split(':');
  const page = await openAppIn(browser, server.url, who === 'nobody' ? null : sampleSignIn(server, who), {
    path,
    colorScheme,
    viewport: { width, height },
    deviceScaleFactor: Number(scale),
    prepare: (blank) => watchForFaults(blank.context(), (fault) => console.error(`${shot}: ${fault}`)),
  });
  const settle = async (): Promise<void> => {
    await page.locator('#root').getByText(/\w/).filter({ visible: true }).first().waitFor();
    await page.waitForTimeout(SETTLE_MS);
    await page.getByRole('progressbar', { name: 'Loading' }).first().waitFor({ state: 'hidden' });
  };
  await settle();
  for (const text of taps) {
    await page.getByText(text).or(page.getByLabel(text)).filter({ visible: true }).first().tap();
    await settle();
  }
  const name = `${shot} ${colorScheme}`.toLowerCase().replace(/[^\p{L}\d]+/gu, '-');
  const file = join(out, `${name}.png`);
  await page.screenshot({ path: file });
  await page.context().close();
  console.log(file);
}

try {
  for (const shot of program.args) await Promise.all([take(shot, 'light'), take(shot, 'dark')]);
} finally {
  await Promise.all([browser.close(), server.stop()]);
}
