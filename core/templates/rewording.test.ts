import { expect, test } from 'vitest';
import { moveToVersion, withRewording } from '..';
import { fieldsOf } from '../testing/fixtures';

const [first] = fieldsOf({ key: 'ways', label: 'Ways', type: 'multiselect', options: ['Air', 'Airport bus', 'Rail'] });

/** Types through the wordings in turn, from the first, in a field that was last saved as `saved`. */
function reword(field, saved, ...wordings) {
  return wordings.slice(1).reduce((edited, to, index) => {
    const from = wordings[index];
    const options = edited.options.map((option) => (option === from ? to : option));
    return withRewording({ ...edited, options }, { from, to }, saved.options);
  }, field);
}
const move = (from, to, ways) => moveToVersion({ fields: [from] }, { fields: [to] }, { ways });

test('a draft’s choice follows its option through several rewordings, and a removed option follows none', () => {
  const second = reword({ ...first, options: ['Airport bus', 'Rail'] }, first, 'Airport bus', 'Air', 'S', 'Shuttle');
  expect(second.rewordings).toEqual([{ from: 'Airport bus', to: 'Shuttle' }]);
  const third = reword(second, second, 'Shuttle', 'Coach');

  expect(move(second, third, ['Shuttle']).values).toEqual({ ways: ['Coach'] });
  expect(move(first, third, first.options)).toEqual({
    values: { ways: ['Coach', 'Rail'] },
    changes: ['“Air” is no longer an option for “Ways”.', '“Airport bus” is now called “Coach” in “Ways”.'],
  });
});

test('a rewording that is typed back leaves the field as it was', () => {
  expect(reword(first, first, 'Rail', 'Rai', 'Rail')).toEqual(first);
});
