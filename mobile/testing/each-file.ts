// What native-modules.ts cannot stand in for: libraries that draw or measure natively get their makers' own mocks.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanup, configure } from '@testing-library/react-native';

import { queryClient } from '@/lib/cache/query-client';
import { useSession } from '@/stores/session';

import { setOnline } from './network';

Object.assign(globalThis, (globalThis as any).nodeGlobals);
configure({ asyncUtilTimeout: 20_000 });

jest.mock('@/lib/api/server-address', () => ({ serverOrigin: () => process.env.STAND_IN_URL }));
jest.mock('expo/fetch', () => ({ fetch: (globalThis as any).nodeGlobals.fetch }));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: require('../app.json').expo },
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(80),
  };
});

// Replies come from a real server at times of their own, so React's warning about updates outside act() says nothing.
const logError = console.error;
console.error = (...parts) => String(parts[0]).includes('not wrapped in act') || logError(...parts);
// The toast library's use of a deprecated view, and a notice meant for Expo Go.
const logWarning = console.warn;
console.warn = (...parts) =>
  /^SafeAreaView has|in Expo Go/.test(String(parts[0]).split('\n')[0]) || logWarning(...parts);

afterEach(async () => {
  cleanup();
  await act(async () =>
    useSession.setState({
      token: undefined,
      me: undefined,
      companyCode: undefined,
      suspendedCode: undefined,
      ended: undefined,
    }),
  );
  setOnline(true);
  queryClient.clear();
  await AsyncStorage.clear();
});
