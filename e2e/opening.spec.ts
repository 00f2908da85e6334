import { expect, publishTemplate, PURCHASE, PURCHASE_VALUES, submitForm, test, type Page } from './support';
import { button, openSegment, shown } from './support/filling';

/** What shows in the first frame that has this heading, and whether a spinner did in any frame up to it. */
async function firstFrame(page: Page, heading: string, act: () => Promise<unknown>) {
  const watcher = await page.evaluateHandle((wanted) => {
    const shows = (element: Element) => element.checkVisibility({ visibilityProperty: true, opacityProperty: true });
    const showing = (selector: string) => [...document.querySelectorAll(selector)].filter(shows);
    async function watch() {
      let spun = false;
      do {
        await new Promise(requestAnimationFrame);
        spun ||= showing('[role=progressbar]').length > 0;
      } while (!showing('h1').some(({ textContent }) => textContent === wanted));
      return {
        spun,
        text: showing('[dir=auto]')
          .map(({ textContent }) => textContent)
          .join('\n'),
      };
    }
    return { frame: watch() };
  }, heading);
  await act();
  return watcher.evaluate(({ frame }) => frame);
}

test('a list or a form that was seen before is whole in its first frame', async ({ openApp, company }) => {
  const { admin, employee, manager } = company;
  const template = await publishTemplate(admin);
  const { serialNo } = await submitForm(employee, template);
  const { serialNo: ownSerialNo } = await submitForm(manager, template);
  const page = await openApp(manager);
  const tab = (name: string) => () => page.getByRole('tab', { name }).tap();
  const openForm = () => shown(page, serialNo!).tap();
  const back = () => button(page, 'Back').tap();
  const whole = (text: unknown) => ({ spun: false, text: expect.stringContaining(String(text)) });

  await openForm();
  await expect(button(page, 'Approve')).toBeVisible();
  await back();
  await openSegment(page, 'In Progress');
  await expect(shown(page, ownSerialNo!)).toBeVisible();

  // From here on the server never answers, so whatever shows is the copy on the device.
  await page.route('**/api/**', () => undefined);
  for (const afterRestart of [false, true]) {
    if (afterRestart) await page.goto('/me').then(() => button(page, 'Sign out').waitFor());
    expect(await firstFrame(page, 'To Do', tab('To Do'))).toEqual(whole(serialNo));
    expect(await firstFrame(page, PURCHASE.name, openForm)).toEqual(whole(PURCHASE_VALUES.item));
    expect(await firstFrame(page, 'To Do', back)).toEqual(whole(serialNo));
    expect(await firstFrame(page, 'My Forms', tab('My Forms'))).toEqual(whole(ownSerialNo));
  }
});

test('To Do opens without the other screens, which offer Retry until they arrive', async ({ openApp, company }) => {
  const laterScreens = '**/later-code-*.js';
  const page = await openApp(company.manager, {
    prepare: (blank) => blank.route(laterScreens, (route) => route.abort()),
  });
  await expect(shown(page, 'Nothing waiting for you.')).toBeVisible();
  await page.getByRole('tab', { name: 'Me', exact: true }).tap();
  await expect(shown(page, "Can't reach server")).toBeVisible();

  await page.unroute(laterScreens);
  await button(page, 'Retry').tap();
  await expect(shown(page, company.manager.email)).toBeVisible();
});
