import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import * as Location from 'expo-location';
import { printAsync } from 'expo-print';
import { AppState, Platform } from 'react-native';

import { printRecord } from '@/lib/print/print-record';
import { createCompany, openApp, pressBack, publishTemplate, signIn, submitForm, tap, type } from '@/testing';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const isIos = Platform.OS === 'ios';

async function openForm(fields) {
  const { admin, employee } = await createCompany();
  const template = await publishTemplate(admin, { fields });
  const id = crypto.randomUUID();
  await openApp(employee, `/fill/${id}?template=${template.id}`);
  return async function submit() {
    await tap('Submit');
    await screen.findAllByText(/FIN-\d{8}-0001/);
    return (await employee.api.call('GET /records/:id', { params: { id } })).values;
  };
}

/** Gives the earliest date that the picker allowed. */
async function pickDate(label, date) {
  await tap(`${label}: Choose a date`);
  const picker = isIos ? screen.UNSAFE_getByType(DateTimePicker).props : DateTimePickerAndroid.open.mock.lastCall[0];
  act(() => picker.onValueChange({ nativeEvent: { timestamp: date.getTime() } }, date));
  if (isIos) await tap('Done');
  return picker.minimumDate;
}

function setLocationPermission(status) {
  const permission = { status, granted: status === 'granted', canAskAgain: status !== 'denied', expires: 'never' };
  Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
  Location.requestForegroundPermissionsAsync.mockResolvedValue(permission);
}

test('the phone’s own pickers, keypads and touches fill in dates, choices, numbers and a signature', async () => {
  const submit = await openForm([
    { key: 'stay', label: 'Stay', type: 'daterange', required: true },
    { key: 'travel', label: 'Travel', type: 'select', options: ['Train', 'Car'] },
    { key: 'cost', label: 'Cost', type: 'money' },
    { key: 'change', label: 'Change', type: 'number' },
    { key: 'mark', label: 'Mark', type: 'signature', required: true },
  ]);

  // Late and early hours, which a detour through UTC would move to another day.
  await pickDate('Stay, from', new Date(2027, 0, 5, 23, 59));
  expect(await pickDate('Stay, to', new Date(2027, 0, 7, 0, 1))).toEqual(new Date(2027, 0, 5));
  if (isIos) await tap('Travel: Choose');
  act(() => screen.UNSAFE_getByType(Picker).props.onValueChange('Car', 2));
  if (isIos) await tap('Done');

  expect(screen.getByLabelText('Cost')).toHaveProp('inputMode', 'decimal');
  expect(screen.getByLabelText('Change')).toHaveProp('keyboardType', isIos ? 'numbers-and-punctuation' : 'numeric');
  await type('Cost', '12,50');
  await type('Change', '-3');

  await tap('Mark: Tap to sign');
  const pad = screen.getByLabelText('Signature pad');
  fireEvent(pad, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width: 300, height: 150 } } });
  act(() => {
    pad.props.onResponderGrant({ nativeEvent: { pageX: 70, pageY: 375, locationX: 30, locationY: 75 } });
    pad.props.onResponderMove({ nativeEvent: { pageX: 190, pageY: 330, locationX: 150, locationY: 30 } });
    pad.props.onResponderMove({ nativeEvent: { pageX: 380, pageY: 420, locationX: 5, locationY: 5 } });
    pad.props.onResponderRelease();
  });
  await pressBack();

  expect(await submit()).toEqual({
    stay: { start: '2027-01-05', end: '2027-01-07' },
    travel: 'Car',
    cost: '12.50',
    change: -3,
    mark: {
      strokes: [
        [
          [0.1, 0.5],
          [0.5, 0.2],
          [1, 0.8],
        ],
      ],
    },
  });
});

test('a refused location blocks a required field until it is allowed in settings', async () => {
  setLocationPermission('denied');
  const submit = await openForm([{ key: 'place', label: 'Place', type: 'location', required: true }]);
  await screen.findByText('Location access is off');
  await tap('Submit');
  await screen.findByText('This field is required.');

  await tap('Open settings');
  expect(openSettings).toHaveBeenCalled();
  setLocationPermission('granted');
  await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
  await waitFor(() => expect(screen.queryByText('Location access is off')).toBeNull());

  Location.getCurrentPositionAsync.mockRejectedValueOnce(new Error('Location services are disabled'));
  await tap('Use my location for Place');
  await screen.findByText('Your position could not be found');

  const coords = { latitude: 25.033, longitude: 121.5654, accuracy: 11.6 };
  Location.getCurrentPositionAsync.mockResolvedValue({ coords, timestamp: Date.UTC(2027, 0, 5) });
  await tap('Use my location for Place');
  await screen.findByText('25.03300, 121.56540 (±12 m)');
  expect(await submit()).toEqual({
    place: { lat: 25.033, lng: 121.5654, accuracyM: 12, capturedAt: '2027-01-05T00:00:00.000Z' },
  });
});

test('printing hands the system a page on which typed markup is text, and closing its dialog is no failure', async () => {
  const { admin, employee } = await createCompany();
  const record = await submitForm(employee, await publishTemplate(admin), { item: '<script>書桌', amount: '5.00' });
  await signIn(employee);

  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await printRecord(record);
  const [{ html }] = printAsync.mock.lastCall;
  expect(html).toContain('&#60;script&#62;書桌');
  expect(html).toContain(record.serialNo);
  expect(html).not.toContain('<script');

  printAsync.mockRejectedValueOnce(new Error('No printing service'));
  await expect(printRecord(record)).rejects.toThrow('No printing service');
});
