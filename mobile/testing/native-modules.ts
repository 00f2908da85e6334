// Stands in for the native half of each library, so that the library's own JavaScript runs, with its checks and its
// defaults. A test steers the phone, and sees what reached it, through `native`.
import { createHash, randomUUID } from 'node:crypto';
import { NativeModules } from 'react-native';

const answers = (answer?: unknown) => jest.fn(async (..._args: any[]): Promise<any> => answer);

export const permission = (status: 'granted' | 'denied' | 'undetermined') => ({
  status,
  granted: status === 'granted',
  canAskAgain: status !== 'denied',
  expires: 'never',
});

/** An Expo module, which can also `emit` events. */
const expoModule = <Members extends object>(members: Members): Members & { emit(name: string, event: unknown): void } =>
  Object.assign(new (globalThis as any).expo.NativeModule(), members);

const keychain = new Map<string, string>();
const registeredTasks = new Set<string>();

const expoModules = {
  ExpoBackgroundTask: expoModule({
    getStatusAsync: answers(2),
    registerTaskAsync: jest.fn(async (name, _options) => void registeredTasks.add(name)),
    unregisterTaskAsync: jest.fn(async (name) => void registeredTasks.delete(name)),
  }),
  ExpoCamera: expoModule({
    getCameraPermissionsAsync: answers(permission('undetermined')),
    requestCameraPermissionsAsync: answers(permission('granted')),
    ViewPrototypes: { ExpoCamera: { takePicture: answers() } },
  }),
  ExpoCrypto: expoModule({
    randomUUID,
    digest: (algorithm, output, data) => output.set(createHash(algorithm).update(data).digest()),
    digestStringAsync: async (algorithm, text, { encoding }) => createHash(algorithm).update(text).digest(encoding),
  }),
  ExpoDocumentPicker: expoModule({ getDocumentAsync: answers({ canceled: true, assets: null }) }),
  ExpoImageManipulator: expoModule({ manipulate: jest.fn() }),
  ExpoLinking: expoModule({ getLinkingURL: jest.fn((): string | null => null) }),
  ExpoLocalization: expoModule({
    getLocales: () => [{ languageTag: 'en-US' }],
    getCalendars: () => [{ timeZone: 'UTC' }],
  }),
  ExpoLocation: expoModule({
    getForegroundPermissionsAsync: answers(permission('undetermined')),
    requestForegroundPermissionsAsync: answers(permission('granted')),
    getCurrentPositionAsync: answers(),
  }),
  ExpoNetwork: expoModule({ getNetworkStateAsync: answers({ isConnected: true }) }),
  ExponentImagePicker: expoModule({ launchImageLibraryAsync: answers({ canceled: true, assets: null }) }),
  ExpoPrint: expoModule({ print: answers() }),
  ExpoSecureStore: expoModule({
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getValueWithKeyAsync: async (key) => keychain.get(key) ?? null,
    setValueWithKeyAsync: jest.fn(async (value, key, _options) => void keychain.set(key, value)),
    deleteValueWithKeyAsync: async (key) => void keychain.delete(key),
  }),
  ExpoSharing: expoModule({ shareAsync: answers() }),
  ExpoTaskManager: expoModule({
    EVENT_NAME: 'TaskManager.executeTask',
    isTaskRegisteredAsync: async (name) => registeredTasks.has(name),
    notifyTaskFinishedAsync: answers(),
  }),
  // The library's own disk in memory, with downloads from the real server.
  FileSystem: expoModule({
    ...require(require.resolve('expo-file-system/package.json').replace('package.json', 'mocks/FileSystem')),
    async downloadFileAsync(url, file, { headers }) {
      const reply = await (globalThis as any).nodeGlobals.fetch(url, { headers });
      if (!reply.ok) throw new Error(`Unable to download a file: response has status ${reply.status}`);
      file.create();
      file.write(new Uint8Array(await reply.arrayBuffer()));
      return file.uri;
    },
  }),
};

const turboModules = {
  RNCDatePicker: { open: answers({ action: 'dismissedAction' }) },
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNCTimePicker: { open: answers({ action: 'dismissedAction' }) },
  RNDocumentViewer: { viewDocument: answers(null) },
};

export const native = { ...expoModules, ...turboModules };

for (const [name, module] of Object.entries(expoModules)) Object.assign(module, { __expo_module_name__: name });
Object.assign((globalThis as any).expo.modules, expoModules);
Object.assign(NativeModules, turboModules);

// Expo's preset would hand out copies of these, or a library's own empty mock.
const modulesCore = require('expo-modules-core');
const { requireNativeModule } = modulesCore;
modulesCore.requireNativeModule = (name) => expoModules[name] ?? requireNativeModule(name);
