import type { CDPSession, Page, Request } from '@playwright/test';
import { inspectorScript } from '../../support/accessibility';
import { setInsets } from '../../support/safe-area';
import { VIEWS, type View, type ViewName } from './views';

type Check = Exclude<keyof typeof inspector, 'stillness'>;

/** Each view costs a new layout of the whole app, so the narrow one doubles as the dark one. */
const CHECKS: [ViewName, Check[]][] = [
  ['390', ['wcag', 'targets', 'cutOff', 'covered', 'safeArea']],
  ['320-dark', ['contrast', 'targets', 'cutOff', 'covered', 'safeArea']],
  ['large-text', ['cutOff', 'covered', 'safeArea']],
];
const USUAL_TEXT_SIZE = 16;
const REQUEST_PATIENCE_MS = 3000;
const SECOND_LOOK_MS = 1000;

/** A page on the tour. It is resized and recoloured in place, so that it keeps its state. */
export class Visit {
  readonly #requests = new Set<Request>();
  #view: View = VIEWS[390];

  private constructor(
    readonly page: Page,
    private readonly devTools: CDPSession,
  ) {
    page.on('request', (request) => this.#requests.add(request));
    // A stream's response comes at once, and never finishes.
    page.on('response', (response) => this.#requests.delete(response.request()));
    page.on('requestfailed', (request) => this.#requests.delete(request));
  }

  /** Call it before the page loads. */
  static async prepare(page: Page): Promise<Visit> {
    await page.addInitScript(inspectorScript());
    const devTools = await page.context().newCDPSession(page);
    // At each load Chromium takes the insets from the newest session.
    await setInsets(devTools, VIEWS[390].insets);
    return new Visit(page, devTools);
  }

  async settle({ isLoading = false } = {}): Promise<void> {
    const { page } = this;
    await page.locator('#root [dir], [role=progressbar]').filter({ visible: true }).first().waitFor();
    const deadline = Date.now() + REQUEST_PATIENCE_MS;
    do {
      if (!isLoading) await page.getByRole('progressbar', { name: 'Loading' }).first().waitFor({ state: 'hidden' });
      await page.evaluate(() => inspector.stillness());
    } while (!isLoading && this.#requests.size > 0 && Date.now() < deadline);
    this.#requests.clear();
  }

  async show(view: View): Promise<void> {
    if (view === this.#view) return;
    const { width, height, insets, colorScheme, textScale } = view;
    await Promise.all([
      this.devTools.send('Page.setFontSizes', { fontSizes: { standard: USUAL_TEXT_SIZE * textScale } }),
      setInsets(this.devTools, insets),
      this.page.emulateMedia({ colorScheme }),
      this.page.setViewportSize({ width, height }),
    ]);
    this.#view = view;
    await this.page.evaluate(() => inspector.stillness());
  }

  /** One line for each fault. One that is gone on a second look was a passing frame, and does not count. */
  async faults(): Promise<string[]> {
    const lines: string[] = [];
    for (const [view, checks] of CHECKS) {
      await this.show(VIEWS[view]);
      for (const check of checks) {
        const run = (): Promise<string[]> => this.page.evaluate((name) => inspector[name](), check);
        if ((await run()).length === 0) continue;
        await this.page.waitForTimeout(SECOND_LOOK_MS);
        lines.push(...[...new Set(await run())].map((fault) => `${check} at ${view}: ${fault}`));
      }
    }
    return lines;
  }
}
