import {
  chromium,
  type Browser,
  type BrowserContext,
  type BrowserContextOptions,
  type LaunchOptions,
  type Page,
} from '@playwright/test';
import { requireProgram } from '../../scripts/support/programs';
import { testCertificate } from './certificate';
import { signIn, type Credentials } from './company';
import { PHONE_INSETS, setInsets } from './safe-area';

export interface AppOptions extends BrowserContextOptions {
  /** Where the app opens: `/` by default. */
  path?: string;
  /** Runs before the app loads, to set up routes, a clock or listeners. */
  prepare?: (page: Page) => unknown;
}

const PHONE: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-US',
  timezoneId: 'UTC',
  // `page.route` misses what a service worker handles, so a test asks for one with `serviceWorkers: 'allow'`.
  serviceWorkers: 'block',
};

const FULL_SPEED = { latency: 0, downloadThroughput: -1, uploadThroughput: -1 };

export async function chromiumOptions(): Promise<LaunchOptions> {
  const { publicKeyHash } = await testCertificate();
  return {
    executablePath: requireProgram('Chromium'),
    args: [
      `--ignore-certificate-errors-spki-list=${publicKeyHash}`,
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
      // The app needs no other host, and the browser's own look-ups are kept off the network.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    ],
  };
}

/** For scripts, benchmarks and a test that needs other switches. Other tests get their browser from the runner. */
export async function launchBrowser(...switches: string[]): Promise<Browser> {
  const { args = [], ...options } = await chromiumOptions();
  return chromium.launch({ ...options, args: [...args, ...switches] });
}

/** Opens the app on a phone of its own: signed in with a new session, or freshly installed if `person` is null. */
export async function openAppIn(
  browser: Browser,
  origin: string,
  person: Credentials | null,
  { path = '/', prepare, ...contextOptions }: AppOptions = {},
): Promise<Page> {
  const localStorage = person ? await storedSession(origin, person) : [];
  const storageState = { cookies: [], origins: [{ origin, localStorage }] };
  const context = await browser.newContext({ ...PHONE, baseURL: origin, storageState, ...contextOptions });
  const page = await newPhonePage(context);
  await prepare?.(page);
  await page.goto(path);
  return page;
}

/** Another tab on the same phone. */
export async function newPhonePage(context: BrowserContext): Promise<Page> {
  const page = await context.newPage();
  const devTools = await context.newCDPSession(page);
  await setInsets(devTools, PHONE_INSETS);

  // At each load Chromium takes `navigator.onLine` from the newest session, so this one must go offline too.
  const setOffline = context.setOffline.bind(context);
  context.setOffline = async (offline) => {
    await setOffline(offline);
    if (!page.isClosed()) await devTools.send('Network.emulateNetworkConditions', { ...FULL_SPEED, offline });
  };
  return page;
}

/** Signs in, and gives what the app keeps on the device once it has. */
async function storedSession(origin: string, person: Credentials): Promise<{ name: string; value: string }[]> {
  const { companyCode } = person;
  const { token, ...me } = (await signIn(origin, person)).session;
  return [
    { name: 'session-token', value: token },
    { name: 'account', value: JSON.stringify({ companyCode, me }) },
  ];
}
