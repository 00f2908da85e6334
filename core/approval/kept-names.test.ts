import { expect, test } from 'vitest';
import { keptNames } from '..';
import { role, submitted } from '../testing/submitted-form';

const staff = { fay: { name: 'Fay', roles: ['finance'] }, dan: { name: 'Dan' } };

test('a hand-over keeps the names that both people had', () => {
  const form = submitted([role('finance')], staff)
    .pass('fay', 'dan')
    .change('dan', { name: 'Sue' });
  expect(keptNames(form.flow)).toMatchObject({ fay: 'Fay', dan: 'Dan' });
  expect(keptNames(form.approve('dan').flow).dan).toBe('Sue');
});

test('so does a task that goes to the next holder of a role', () => {
  const form = submitted([role('finance')], staff)
    .change('dan', { roles: ['finance'] })
    .change('fay', { roles: [] });
  expect(keptNames(form.flow)).toMatchObject({ fay: 'Fay', dan: 'Dan' });
});
