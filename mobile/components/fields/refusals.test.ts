import { EMPTY_CONTENT, errorAt } from './form-state';
import { createFormStore } from './form-store';

jest.mock('./formula-context', () => ({ currentFormulaContext: () => ({ today: '2027-03-01' }) }));

const MESSAGE = 'The advance is more than the cost.';
const fields: any[] = ['cost', 'advance', 'days'].map((key, index) => ({
  key,
  label: key,
  type: 'number',
  required: false,
  order: index + 1,
}));
const checks = [{ formula: '{advance} <= {cost}', message: MESSAGE, field: 'advance' }];

test('a refused check goes once another field mends it, and other refusals stay', () => {
  const store = createFormStore({ fields, checks }, { ...EMPTY_CONTENT, values: { cost: 5, advance: 9, days: 2 } });
  const errors = () => fields.map((field) => errorAt(store.getState(), field, { key: field.key }));
  store.getState().showRefusals({ advance: MESSAGE, days: 'Refused.' });

  store.getState().change({ key: 'cost' }, () => 6);
  expect(errors()).toEqual([undefined, MESSAGE, 'Refused.']);
  store.getState().change({ key: 'cost' }, () => 10);
  expect(errors()).toEqual([undefined, undefined, 'Refused.']);
});
