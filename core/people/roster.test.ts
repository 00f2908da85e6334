import { expect, test } from 'vitest';
import { layerIndex } from '..';
import { directoryOf } from '../testing/fixtures';

const large = directoryOf(Object.fromEntries(Array.from({ length: 5000 }, (_, n) => [`p${n}`, { roles: ['sales'] }])));
const moved = (n: number) => ({ ...large.people.get(`p${n}`)!, email: `new${n}@example.com`, roles: ['hr'] });

test('changing one person indexes only that person again', () => {
  const indexedCounts: number[] = [];
  const index = layerIndex((people) => {
    indexedCounts.push(people.length);
    return people;
  });
  large.people.select(index);
  expect(large.withChanges([moved(7)], []).people.select(index)).toHaveLength(5000);
  expect(indexedCounts).toEqual([5000, 0, 1]);
});

test('every look-up sees the latest version of a person, and an earlier directory stays as it was', () => {
  let directory = large;
  for (let count = 750; count <= 4500; count += 750) {
    directory = directory.withChanges(
      Array.from({ length: 750 }, (_, n) => moved(count - 750 + n)),
      [],
    );
    expect([directory.holdersOf('hr').length, directory.holdersOf('sales').length]).toEqual([count, 5000 - count]);
    expect([directory.people.size, directory.people.values().length]).toEqual([5000, 5000]);
    expect(directory.withEmail(`p${count - 1}@example.com`)).toBeUndefined();
    expect(directory.withEmail(`new${count - 1}@example.com`)?.id).toBe(`p${count - 1}`);
  }
  expect([large.holdersOf('hr'), large.withEmail('p0@example.com')?.id]).toEqual([[], 'p0']);
});
