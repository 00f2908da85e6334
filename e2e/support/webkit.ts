// Safari's engine, as Linux distributions build it. Playwright drives only a build of its own, so this uses WebDriver.
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { expect } from '@playwright/test';
import { Builder, By, type WebDriver, type WebElement } from 'selenium-webdriver';
import { requireProgram } from '../../scripts/support/programs';
import { freePort } from '../../server/testing/postgres-cluster';
import { atExit, temporaryFolder } from './temporary';

const PATIENCE = { timeout: 30_000, intervals: [100, 250] };
const COLLECT_ERRORS = `window.uncaughtErrors = [];
  for (const type of ['error', 'unhandledrejection', 'securitypolicyviolation']) {
    addEventListener(type, (event) => uncaughtErrors.push(String(event.message ?? event.reason ?? event.blockedURI)));
  }`;

export const byLabel = (label: string): By => By.css(`[aria-label^="${label}"]`);
export const byText = (text: string): By => By.xpath(`//*[@dir][contains(., "${text}")]`);
export const byButton = (text: string): By => By.xpath(`//button[.//*[text() = "${text}"]]`);

/** A private window. Each step waits for its element to show, and tries again if the page changed under it. */
export class WebKitPage {
  private constructor(
    readonly driver: WebDriver,
    private readonly endPrograms: () => void,
  ) {}

  static async open(url: string): Promise<WebKitPage> {
    const programs: ChildProcess[] = [];
    // Each leads a process group, which for the driver holds the browser too.
    const endPrograms = (): void =>
      programs.splice(0).forEach(({ pid, exitCode }) => pid && exitCode === null && process.kill(-pid));
    atExit(endPrograms);

    const screen = spawn(
      requireProgram('Xvfb'),
      ['-displayfd', '1', '-nolisten', 'tcp', '-screen', '0', '800x1000x24'],
      {
        stdio: ['ignore', 'pipe', 'ignore'],
        detached: true,
      },
    );
    programs.unshift(screen);
    const display = String(await once(screen.stdout, 'data')).trim();

    const port = await freePort();
    // Every machine has the C locale. WebKit then gives `C` as the language, which the app must put up with.
    const env = { PATH: process.env.PATH, HOME: temporaryFolder(), DISPLAY: `:${display}`, LANG: 'C.UTF-8' };
    programs.unshift(spawn(requireProgram('WebKit'), [`--port=${port}`], { env, stdio: 'ignore', detached: true }));
    const address = `http://127.0.0.1:${port}`;
    await expect(() => fetch(`${address}/status`)).toPass(PATIENCE);

    const driver = await new Builder()
      .usingServer(address)
      .withCapabilities({
        browserName: 'MiniBrowser',
        acceptInsecureCerts: true,
        'webkitgtk:browserOptions': { args: ['--automation', '--enable-mock-capture-devices=true'] },
      })
      .build();
    // The window goes no narrower than its toolbar, which is about 450 points.
    await driver.manage().window().setRect({ width: 450, height: 900 });
    await driver.get(url);
    await driver.executeScript(COLLECT_ERRORS);
    return new WebKitPage(driver, endPrograms);
  }

  async close(): Promise<void> {
    await this.driver.quit().finally(this.endPrograms);
  }

  uncaughtErrors(): Promise<string[]> {
    return this.driver.executeScript('return uncaughtErrors');
  }

  see(target: By): Promise<void> {
    return this.act(target, () => Promise.resolve());
  }

  press(target: By): Promise<void> {
    return this.act(target, async (element) => {
      expect(await element.isEnabled(), `${target.toString()} is enabled`).toBe(true);
      await element.click();
    });
  }

  type(label: string, text: string): Promise<void> {
    return this.act(By.css(`:is(input, textarea)[aria-label="${label}"]`), (element) => element.sendKeys(text));
  }

  /** Drags through points that are measured from the element's centre. */
  drag(target: By, points: { x: number; y: number }[]): Promise<void> {
    return this.act(target, (origin) => {
      const gesture = this.driver
        .actions({ async: true })
        .move({ origin, ...points[0] })
        .press();
      for (const point of points) gesture.move({ origin, ...point, duration: 20 });
      return gesture.release().perform();
    });
  }

  async chooseFile(opener: By, path: string): Promise<void> {
    // Under WebDriver the file dialog cancels itself at once, so it is kept from opening.
    await this.driver.executeScript(
      `addEventListener('click', (event) => event.target.type === 'file' && event.preventDefault(), true);
       addEventListener('cancel', (event) => event.stopPropagation(), true);`,
    );
    await this.press(opener);
    await this.driver.findElement(By.css('input[type=file]')).sendKeys(path);
  }

  private act(target: By, action: (element: WebElement) => Promise<void>): Promise<void> {
    return expect(async () => {
      // Screens that were left stay in the page, hidden, and a dialog comes after the screen that it covers.
      for (const element of (await this.driver.findElements(target)).reverse()) {
        if (await element.isDisplayed()) return action(element);
      }
      throw new Error(`Nothing shows for ${target.toString()}.`);
    }).toPass(PATIENCE);
  }
}
