import { Directory, type User } from '@form-approval/core';
import { expect, test } from 'vitest';
import { findIdsByName, findPeople } from './search-people';

const PEOPLE = 2500;
const nameAt = (at: number) => `Person ${String(at).padStart(4, '0')}`;
const person = (at: number, name = nameAt(at)) => ({ id: `id${at}`, name, email: `p${at}@example.com` }) as User;
const shuffledDirectory = () =>
  new Directory(
    Array.from({ length: PEOPLE }, (_, at) => person((at * 7) % PEOPLE)),
    [],
  );

test('other work goes on while a large company is first searched', async () => {
  let hasOtherWorkRun = false;
  setImmediate(() => (hasOtherWorkRun = true));
  expect(await findIdsByName(shuffledDirectory(), '2499')).toEqual(['id2499']);
  expect(hasOtherWorkRun).toBe(true);
});

test('the pages of a large company give everyone once, by their latest name', async () => {
  const directory = shuffledDirectory().withChanges([person(0, 'Zoe')], []);
  const found = [];
  for (let after: string | undefined = ''; after !== undefined;) {
    const page = await findPeople(directory, { typed: '', accepts: () => true, after, count: 400 });
    found.push(...page.map(({ person }) => person.name));
    after = page.at(-1)?.position;
  }
  expect(found).toEqual([...Array.from({ length: PEOPLE - 1 }, (_, at) => nameAt(at + 1)), 'Zoe']);
});
