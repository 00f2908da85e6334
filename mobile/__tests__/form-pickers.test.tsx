import { Commands as wheelCommands } from '@react-native-picker/picker/dist/commonjs/RNCPickerNativeComponent';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Linking, Platform, ScrollView, TextInput } from 'react-native';

import { printRecord } from '@/components/detail/print/print-record';
import { findPosition } from '@/components/fields/find-position';
import { AboveKeyboard } from '@/components/ui/above-keyboard';
import {
  createCompany,
  nativeView,
  openApp,
  pressBack,
  publishTemplate,
  signIn,
  submitForm,
  tap,
  type,
} from '@/testing';
import { native, permission } from '@/testing/native-modules';

const Location = native.ExpoLocation;
const printAsync = native.ExpoPrint.print;
const isIos = Platform.OS === 'ios';
/** Short options are chips. One this long brings out the system's picker. */
const WORDY_OPTION = 'Another way'.padEnd(190, '.');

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
  const choice = { action: 'dateSetAction', timestamp: date.getTime(), utcOffset: 0 };
  native.RNCDatePicker.open.mockResolvedValue(choice);
  await tap(`${label}: Choose a date`);
  const { minimumDate } = isIos ? nativeView(/RNDateTimePicker/).props : native.RNCDatePicker.open.mock.lastCall[0];
  if (isIos) {
    fireEvent(nativeView(/RNDateTimePicker/), 'change', { nativeEvent: choice });
    await tap('Done');
  }
  await waitFor(() => expect(screen.queryByRole('button', { name: `${label}: Choose a date` })).not.toBeOnTheScreen());
  return new Date(minimumDate);
}

async function pickTime(label, hours, minutes) {
  const choice = { action: 'timeSetAction', timestamp: new Date(2001, 0, 15, hours, minutes).getTime(), utcOffset: 0 };
  native.RNCTimePicker.open.mockResolvedValue(choice);
  await tap(`${label}: Choose a time`);
  if (isIos) {
    fireEvent(nativeView(/RNDateTimePicker/), 'change', { nativeEvent: choice });
    await tap('Done');
  }
  await waitFor(() => expect(screen.queryByRole('button', { name: `${label}: Choose a time` })).not.toBeOnTheScreen());
}

function pickOption(newValue, index) {
  const [name, nativeEvent] = isIos ? ['change', { newValue, newIndex: index }] : ['select', { position: index }];
  fireEvent(nativeView(/^RNC\w*Picker/), name, { nativeEvent });
}

function setLocationPermission(status) {
  Location.getForegroundPermissionsAsync.mockResolvedValue(permission(status));
  Location.requestForegroundPermissionsAsync.mockResolvedValue(permission(status));
}

const layOut = (view, height) =>
  fireEvent(view, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width: 390, height } } });
const reportKeyboard = (name) => act(() => void DeviceEventEmitter.emit(name, { endCoordinates: { screenY: 544 } }));

test('the phone’s own pickers fill in a time, and a date with a time', async () => {
  const submit = await openForm([
    { key: 'left', label: 'Left', type: 'datetime', required: true },
    { key: 'back', label: 'Back at', type: 'time', required: true },
  ]);
  await pickTime('Left, time', 0, 5);
  await pickDate('Left, date', new Date(2027, 0, 5, 23, 59));
  await pickTime('Back at', 18, 45);
  expect(await submit()).toEqual({ left: '2027-01-05T00:05', back: '18:45' });
});

test('the phone’s own pickers, keypads and touches fill in dates, choices, numbers and a signature', async () => {
  const submit = await openForm([
    { key: 'stay', label: 'Stay', type: 'daterange', required: true },
    { key: 'travel', label: 'Travel', type: 'select', options: ['Train', 'Car', WORDY_OPTION] },
    { key: 'cost', label: 'Cost', type: 'money' },
    { key: 'change', label: 'Change', type: 'number' },
    { key: 'mark', label: 'Mark', type: 'signature', required: true },
  ]);

  // Late and early hours, which a detour through UTC would move to another day.
  await pickDate('Stay, from', new Date(2027, 0, 5, 23, 59));
  expect(await pickDate('Stay, to', new Date(2027, 0, 7, 0, 1))).toEqual(new Date(2027, 0, 5));
  if (isIos) await tap('Travel: Choose');
  pickOption('Car', 2);
  if (isIos) await tap('Done');

  expect(screen.getByLabelText('Cost')).toHaveProp('inputMode', 'decimal');
  expect(screen.getByLabelText('Change')).toHaveProp('keyboardType', isIos ? 'numbers-and-punctuation' : 'numeric');
  await type('Cost', '12,50');
  await type('Change', '-3');

  await tap('Mark: Tap to sign');
  const pad = screen.getByLabelText('Signature pad');
  // A scroll view around the pad would take its upright strokes.
  for (let view = pad; view; view = view.parent) expect(view.type).not.toBe('RCTScrollView');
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

if (isIos) {
  test('the wheel stays where it was turned to', async () => {
    const submit = await openForm([
      { key: 'travel', label: 'Travel', type: 'select', options: ['Train', 'Plane', WORDY_OPTION] },
    ]);
    await tap('Travel: Choose');
    const turnWheel = jest.spyOn(wheelCommands, 'setNativeSelectedIndex').mockImplementation();
    pickOption('Train', 1);
    pickOption('Plane', 2);

    expect(turnWheel).not.toHaveBeenCalled();
    expect(nativeView(/^RNCPicker/)).toHaveProp('selectedIndex', 2);
    await tap('Done');
    expect(await submit()).toEqual({ travel: 'Plane' });
  });

  test('Done takes the day that shows, when the first day has moved past the last', async () => {
    const submit = await openForm([{ key: 'stay', label: 'Stay', type: 'daterange' }]);
    await pickDate('Stay, to', new Date(2027, 0, 3));
    await pickDate('Stay, from', new Date(2027, 0, 10));
    await tap('Stay, to: 3 Jan 2027');
    await tap('Done');
    expect(await submit()).toEqual({ stay: { start: '2027-01-10', end: '2027-01-10' } });
  });

  test('the page scrolls to a multi-line input that the keyboard would cover', async () => {
    await openForm([{ key: 'notes', label: 'Notes', type: 'text', multiline: true }]);
    const input = await screen.findByLabelText('Notes');
    let page = input;
    while (page.type !== ScrollView) page = page.parent;
    page.props.innerViewRef.current = {};
    let inputHeight = 96;
    const measureLayout = (_content, report) => report(0, 500, 358, inputHeight);
    const focused = jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({ measureLayout });
    const { scrollTo } = page.instance;
    scrollTo.mockClear();

    layOut(page, 700);
    fireEvent(input, 'focus');
    expect(scrollTo).not.toHaveBeenCalled();
    layOut(page, 400);
    expect(scrollTo).toHaveBeenLastCalledWith({ y: 212 });
    layOut(input, (inputHeight += 24));
    expect(scrollTo).toHaveBeenLastCalledWith({ y: 236 });
    focused.mockRestore();
  });
}

test('a dialog that opens while the keyboard is up is lifted above it', async () => {
  await openForm([{ key: 'mark', label: 'Mark', type: 'signature' }]);
  reportKeyboard('keyboardDidShow');
  await tap('Mark: Tap to sign');
  const stage = screen.UNSAFE_getAllByType(AboveKeyboard).at(-1).findByType('View');
  layOut(stage, 844);
  expect(stage).toHaveStyle({ paddingBottom: 300 });

  reportKeyboard('keyboardDidHide');
  expect(stage).toHaveStyle({ paddingBottom: 0 });
});

test('the wait for a position starts once the user has answered the prompt', async () => {
  jest.useFakeTimers();
  const after = (ms, value) => () => new Promise((resolve) => setTimeout(resolve, ms, value));
  const fix = { coords: { latitude: 1, longitude: 2 }, timestamp: 0 };
  setLocationPermission('undetermined');
  Location.requestForegroundPermissionsAsync.mockImplementation(after(60_000, permission('granted')));
  Location.getCurrentPositionAsync
    .mockImplementationOnce(after(15_000, fix))
    .mockImplementationOnce(after(25_000, fix));

  const outcomes = Promise.all([findPosition(), findPosition()]);
  await jest.advanceTimersByTimeAsync(90_000);
  jest.useRealTimers();
  expect(await outcomes).toMatchObject([{ lat: 1, lng: 2 }, 'not_found']);
});

test('a refused location blocks a required field until it is allowed in settings', async () => {
  setLocationPermission('denied');
  const submit = await openForm([{ key: 'place', label: 'Place', type: 'location', required: true }]);
  await screen.findByText('Location access is off');
  await tap('Submit');
  await screen.findByText('This field is required.');

  await tap('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  setLocationPermission('granted');
  await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
  await waitFor(() => expect(screen.queryByText('Location access is off')).not.toBeOnTheScreen());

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
