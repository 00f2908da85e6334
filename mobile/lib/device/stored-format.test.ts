import { storedFormat } from './stored-format';

const toNamed = (name: string) => ({ name });
const withSize = (named: object) => ({ ...named, size: 0 });
const [second, third] = [storedFormat([toNamed]), storedFormat([toNamed, withSize])];

test('a value passes through only the upgrades that came after it was stored', () => {
  expect(third.parse('"Ann"')).toEqual({ name: 'Ann', size: 0 });
  expect(third.parse(second.serialize({ name: 'Bob' }))).toEqual({ name: 'Bob', size: 0 });
  expect(third.parse(third.serialize({ name: 'Cy', size: 3 }))).toEqual({ name: 'Cy', size: 3 });
});

test('what is missing, damaged or from a later release is not read', () => {
  for (const json of [null, '{"name":', third.serialize({ name: 'Cy' })]) expect(second.parse(json)).toBeUndefined();
});
