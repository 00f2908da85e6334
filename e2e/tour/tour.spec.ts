import { expect, test } from '../support';
import { TOUR } from '.';
import { walk } from './harness/walk';

const ENFORCED = ['wcag', 'contrast'];

test('every screen and state meets WCAG 2.2 AA, in light and dark', async ({ browser }) => {
  test.setTimeout(Object.values(TOUR).flat().length * 20_000);
  const faults = [];
  for (const [area, stops] of Object.entries(TOUR)) {
    const onFault = (stop, fault) => faults.push(`${area}/${stop.name}: ${fault}`);
    await walk({
      browser,
      stops,
      onFault,
      async onArrival(stop, visit) {
        for (const fault of await visit.faults((check) => ENFORCED.includes(check))) onFault(stop, fault);
      },
    });
  }
  expect(faults).toEqual([]);
});
