import type { Browser } from '@playwright/test';
import { openAppIn } from '../../support/browser';
import { watchForFaults } from '../../support/page-faults';
import { personFor, setStage, type Stage } from './stage';
import type { Stop } from './stop';
import { VIEWS } from './views';
import { Visit } from './visit';

export interface Walk {
  browser: Browser;
  stops: Stop[];
  /** Every stop by default. The stops that lead up to a chosen one are passed through. */
  isChosen?: (stop: Stop) => boolean;
  /** Pixels to a point. */
  scale?: number;
  onArrival: (stop: Stop, visit: Visit) => Promise<void>;
  /** Hears of an uncaught error in the app, and of a stop that was not reached. */
  onFault: (stop: Stop, fault: string) => void;
}

/** A stop that opens the app, and those that carry on from it. */
type Leg = [Stop, ...Stop[]];

const CRASH_SCREEN = 'The app hit a problem.';
const STEP_PATIENCE_MS = 20_000;

/** Goes through one area's stops on a server of their own. */
export async function walk(plan: Walk): Promise<void> {
  const legs = legsOf(plan.stops).filter((leg) => leg.some(plan.isChosen ?? Boolean));
  if (legs.length === 0) return;
  const stage = await setStage();
  try {
    for (const leg of legs) await walkLeg(leg, stage, plan);
  } finally {
    await stage.server.stop('SIGKILL');
  }
}

function legsOf(stops: Stop[]): Leg[] {
  const legs: Leg[] = [];
  for (const stop of stops) {
    const leg = legs.at(-1);
    if (leg && !stop.who) leg.push(stop);
    else legs.push([stop]);
  }
  return legs;
}

async function walkLeg(leg: Leg, stage: Stage, plan: Walk): Promise<void> {
  const { browser, scale, isChosen = Boolean, onArrival, onFault } = plan;
  const pathOf = async ({ path }: Stop): Promise<string | undefined> =>
    typeof path === 'function' ? path(stage) : path;
  const { who = 'nobody', options } = leg[0];
  let [stop] = leg;
  let visit!: Visit;
  try {
    const page = await openAppIn(browser, stage.server.url, personFor(stage, who), {
      reducedMotion: 'reduce',
      deviceScaleFactor: scale,
      ...options,
      path: await pathOf(stop),
      async prepare(blank) {
        blank.setDefaultTimeout(STEP_PATIENCE_MS);
        visit = await Visit.prepare(blank);
        await watchForFaults(blank.context(), (fault) => onFault(stop, fault));
        await options?.prepare?.(blank);
      },
    });
    for (stop of leg.slice(0, leg.findLastIndex(isChosen) + 1)) {
      if (stop !== leg[0]) {
        await visit.show(VIEWS[390]);
        const path = await pathOf(stop);
        if (path !== undefined) await page.goto(path);
      }
      await stop.steps?.(page, stage);
      await visit.settle(stop);
      if (await page.getByText(CRASH_SCREEN).isVisible()) throw new Error(await page.locator('#root').innerText());
      if (isChosen(stop)) await onArrival(stop, visit);
    }
  } catch (error) {
    onFault(stop, `was not reached: ${String(error)}`);
  }
  await (visit as Visit | undefined)?.page.context().close();
}
