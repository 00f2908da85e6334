// The notification library's own JavaScript runs here, with its checks. Only its native half is stood in for.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { BackgroundTaskResult } from 'expo-background-task';
import { AppRegistry, AppState, DeviceEventEmitter, Linking, NativeModules, Platform } from 'react-native';

import { pushGateway } from '@/components/notifications/push-gateway';
import { useSession } from '@/stores/session';
import { createCompany, openApp, publishTemplate, signIn, submitForm, tap, type } from '@/testing';
import { native as phone } from '@/testing/native-modules';

jest.unmock('react-native-notify-kit');

const [PRESS, DENIED, AUTHORIZED] = [1, 0, 1];
const done = () => jest.fn(async (..._args: any[]): Promise<any> => undefined);
const native = {
  getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getInitialNotification: done(),
  getNotificationSettings: done(),
  requestPermission: done(),
  createChannel: done(),
  displayNotification: done(),
  cancelNotification: done(),
  cancelAllNotificationsWithIds: done(),
  cancelAllNotifications: done(),
};
NativeModules.NotifeeApiModule = native;
const headlessTasks = jest.spyOn(AppRegistry, 'registerHeadlessTask');

function setPermission(authorizationStatus: number) {
  for (const call of [native.getNotificationSettings, native.requestPermission])
    call.mockResolvedValue({ authorizationStatus });
}

/** iOS sends an event, and Android starts a task with no screen. */
async function pressInBackground(notification: object) {
  const event = { type: PRESS, detail: { notification } };
  if (Platform.OS === 'ios') return void DeviceEventEmitter.emit('app.notifee.notification-event-background', event);
  const [, taskProvider] = headlessTasks.mock.calls.find(([name]) => name === 'app.notifee.notification-event')!;
  await taskProvider()(event);
}

const displayed = () => native.displayNotification.mock.calls.map(([notification]) => notification);

beforeEach(() => {
  AppState.currentState = 'active';
  setPermission(AUTHORIZED);
  native.displayNotification.mockClear();
});

// This must come first: a process asks only once what launched it.
test('a tap that launches the app opens its form after sign-in, and not again at the next launch', async () => {
  const { code, admin, employee, manager } = await createCompany();
  const record = await submitForm(employee, await publishTemplate(admin));
  const data = { notificationId: 'launching', recordId: record.id, userId: manager.id };
  // Android gives the same answer for as long as it restores the same activity.
  native.getInitialNotification.mockResolvedValue({ notification: { data } });

  await openApp(null);
  await type('Company code', code);
  await tap('Continue');
  await type('Work e-mail', manager.email);
  await type('Password', manager.password);
  await tap('Sign in');
  await screen.findByText(/^Step 1 of 2: with you/);

  // A second process, with the same storage. It leaves this one's event handlers alone.
  const notifyKit = require('react-native-notify-kit');
  const launchOnly = { ...notifyKit.default, onBackgroundEvent() {}, onForegroundEvent() {} };
  const nextLaunch = async () => {
    let pending;
    await jest.isolateModulesAsync(async () => {
      jest.doMock('@react-native-async-storage/async-storage', () => AsyncStorage);
      jest.doMock('react-native-notify-kit', () => ({ ...notifyKit, __esModule: true, default: launchOnly }));
      await require('@/components/notifications/system').systemNotifications.listen();
      pending = require('@/components/notifications/taps').usePendingTap.getState().tap;
    });
    return pending;
  };
  expect(await nextLaunch()).toBeUndefined();
  const another = { ...data, notificationId: 'another' };
  native.getInitialNotification.mockResolvedValue({ notification: { data: another } });
  expect(await nextLaunch()).toEqual(another);
});

test('in the background the system notifies with no form values, and a tap opens the form', async () => {
  const { admin, employee, manager } = await createCompany();
  const template = await publishTemplate(admin, { name: 'R&D <b>purchase' });
  await openApp(manager);
  await screen.findByText('Live');
  const devices = async () => (await manager.api.call('GET /devices')).items;
  await waitFor(async () => expect(await devices()).toMatchObject([{ userId: manager.id, platform: Platform.OS }]));
  expect(native.requestPermission).toHaveBeenCalled();
  AppState.currentState = 'background';

  await submitForm(employee, template);
  await waitFor(() => expect(displayed()).toHaveLength(1));
  const [notification] = displayed();
  expect(notification).toMatchObject({
    title: Platform.OS === 'android' ? 'R&#38;D &#60;b&#62;purchase' : 'R&D <b>purchase',
    body: 'Emma Employee needs your approval.',
  });
  expect(JSON.stringify(notification)).not.toMatch(/420\.00|Standing desk/);
  if (Platform.OS === 'android') {
    expect(native.createChannel.mock.lastCall![0]).toMatchObject({
      id: notification.android.channelId,
      sound: 'default',
    });
  }

  AppState.currentState = 'active';
  await act(() => pressInBackground(notification));
  await screen.findByText(/^Step 1 of 2: with you/);
  await waitFor(async () =>
    expect((await manager.api.call('GET /notifications')).items).toMatchObject([{ read: true }]),
  );

  await tap('Back');
  await tap('Me', 'tab');
  native.cancelAllNotifications.mockClear();
  await tap('Sign out');
  await waitFor(() => expect(native.cancelAllNotifications).toHaveBeenCalled());
  expect(await devices()).toEqual([]);
});

test('the background check tells of each new form once, and stops when nobody is signed in', async () => {
  const { admin, employee, manager } = await createCompany();
  const template = await publishTemplate(admin);
  await require('@/components/notifications/background-check').scheduleBackgroundCheck();
  const [name] = phone.ExpoBackgroundTask.registerTaskAsync.mock.lastCall!;
  const check = () =>
    new Promise((resolve) => {
      phone.ExpoTaskManager.notifyTaskFinishedAsync.mockImplementationOnce(async (_name, { result }) =>
        resolve(result),
      );
      phone.ExpoTaskManager.emit(phone.ExpoTaskManager.EVENT_NAME, { executionInfo: { taskName: name, eventId: '1' } });
    });
  await submitForm(employee, template);
  await signIn(manager);
  await pushGateway.register(manager.id);
  await pushGateway.catchUp();
  AppState.currentState = 'background';

  const record = await submitForm(employee, template);
  expect(await check()).toBe(BackgroundTaskResult.Success);
  await check();
  expect(displayed()).toMatchObject([{ data: { recordId: record.id } }]);

  useSession.setState({ token: undefined });
  await check();
  expect(phone.ExpoBackgroundTask.unregisterTaskAsync).toHaveBeenCalledWith(name);
});

test('with permission denied the badge still counts, and the list says how to turn notifications on', async () => {
  const { admin, employee, manager } = await createCompany();
  await submitForm(employee, await publishTemplate(admin));
  setPermission(DENIED);
  await openApp(manager);
  await screen.findByRole('tab', { name: 'To Do, 1 waiting' });
  expect(phone.ExpoBackgroundTask.registerTaskAsync).toHaveBeenCalledWith(expect.any(String), { minimumInterval: 15 });

  await tap('Notifications, some unread');
  await tap('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('a process with no screen hears notification events as soon as the entry file has run', () => {
  const onBackgroundEvent = jest.fn();
  jest.isolateModules(() => {
    jest.doMock('expo-router/entry', () => ({}));
    jest.doMock('react-native-notify-kit', () => ({ onBackgroundEvent, AndroidImportance: {} }));
    require('@/components/launch/entry');
  });
  expect(onBackgroundEvent).toHaveBeenCalled();
});
