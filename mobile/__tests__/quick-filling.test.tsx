import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard, TextInput } from 'react-native';

import { createCompany, openApp, publishTemplate } from '@/testing';

test('the return key leads to the next input, and puts the keyboard away at a choice that is still needed', async () => {
  const { admin, employee } = await createCompany();
  const template = await publishTemplate(admin, {
    fields: [
      { key: 'what', label: 'What', type: 'text' },
      { key: 'day', label: 'Day', type: 'date', required: true, default: { from: 'today' } },
      { key: 'cost', label: 'Cost', type: 'money' },
      { key: 'way', label: 'Way', type: 'select', required: true, options: ['Air', 'Rail'] },
      { key: 'count', label: 'Count', type: 'number', min: 0 },
    ],
  });
  await openApp(employee, `/fill/${crypto.randomUUID()}?template=${template.id}`);
  const inputs = [await screen.findByLabelText('What'), screen.getByLabelText('Cost'), screen.getByLabelText('Count')];
  expect(inputs.map(({ props }) => props.enterKeyHint)).toEqual(['next', 'next', 'done']);

  const [focus, dismiss] = [jest.spyOn(TextInput.prototype, 'focus').mockClear(), jest.spyOn(Keyboard, 'dismiss')];
  fireEvent(inputs[0], 'submitEditing');
  expect(dismiss).not.toHaveBeenCalled();
  fireEvent(inputs[1], 'submitEditing');
  expect(dismiss).toHaveBeenCalled();
  expect(focus.mock.contexts.map(({ props }) => props['aria-label'])).toEqual(['Cost']);
});
