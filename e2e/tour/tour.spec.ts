import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';
import { expect, test } from '../support';
import { PHONE_INSETS, setInsets } from '../support/safe-area';
import { TOUR } from '.';
import { routesMissedBy } from './harness/routes';
import { Visit } from './harness/visit';
import { walk } from './harness/walk';

test('every screen and state meets WCAG 2.2 AA, cuts nothing off and can be tapped', async ({ browser }) => {
  test.setTimeout(Object.values(TOUR).flat().length * 20_000);
  const faults = [];
  const paths = [];
  // Each area runs a server and a page of its own.
  await pLimit(Math.ceil(availableParallelism() / 2)).map(Object.entries(TOUR), async ([area, stops]) => {
    const onFault = (stop, fault) => faults.push(`${area}/${stop.name}: ${fault}`);
    await walk({
      browser,
      stops,
      onFault,
      async onArrival(stop, visit) {
        paths.push(new URL(visit.page.url()).pathname);
        for (const fault of await visit.faults()) onFault(stop, fault);
      },
    });
  });
  expect(faults).toEqual([]);
  expect(routesMissedBy(paths), 'routes that no stop shows').toEqual([]);
});

test('each check finds a fault that is planted for it', async ({ page }) => {
  const planted = `<!doctype html><html lang="en"><title>Faults</title>
    <body style="margin: 0; padding-top: 60px; height: 100vh; overflow: hidden; color-scheme: light dark; color: CanvasText; background: Canvas">
    <input style="display: block; width: 100px; height: 50px">
    <p style="color: #222">Dim in the dark</p>
    <button style="display: block; width: 60px; height: 30px">Low</button>
    <button style="display: block; width: 350px; height: 50px">Wide</button>
    <p dir="auto" style="width: 80px; overflow: hidden; white-space: nowrap">Grows out</p>
    <button style="position: fixed; top: 0; right: 0; width: 90px; height: 50px">Top</button>
    <button style="position: fixed; bottom: 0; right: 0; width: 90px; height: 50px">End</button>
    <div style="position: fixed; bottom: 0; width: 100%; height: 40px"></div>`;
  const visit = await Visit.prepare(page);
  await page.setViewportSize({ width: 390, height: 844 });
  await setInsets(await page.context().newCDPSession(page), PHONE_INSETS);
  await page.goto(`data:text/html,${encodeURIComponent(planted)}`);
  const outOfReach = (view) => [
    `covered at ${view}: button "End" lies under div ""`,
    `safeArea at ${view}: button "Top" is under the notch`,
    `safeArea at ${view}: button "End" is under the home bar`,
  ];
  expect(await visit.faults()).toEqual([
    expect.stringMatching(/^wcag at 390: label: <input/),
    'targets at 390: button "Low" is 60×30',
    ...outOfReach('390'),
    expect.stringMatching(/^contrast at 320-dark: .*Dim in the dark/),
    'targets at 320-dark: button "Low" is 60×30',
    'cutOff at 320-dark: button "Wide" is cut off',
    ...outOfReach('320-dark'),
    'cutOff at large-text: p "Grows out" is cut off',
    ...outOfReach('large-text'),
  ]);
  expect(routesMissedBy(['/admin/people/new'])).toContain('/admin/people/[id]');
});
