import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';

import { useSession } from '@/stores/session';
import { createCompany, openApp, provider, tap, type } from '@/testing';
import { native } from '@/testing/native-modules';

async function everythingStored() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

test('signing in keeps the token in the secure store alone, and signing out erases it', async () => {
  const { code, employee } = await createCompany();
  await openApp(null, '/me');
  await type('Company code', ` ${code.toLowerCase()} `);
  await tap('Continue');
  await type('Work e-mail', employee.email);
  await type('Password', employee.password);
  await tap('Sign in');
  await screen.findByText(employee.name);

  const token = useSession.getState().token!;
  expect(native.ExpoSecureStore.setValueWithKeyAsync).toHaveBeenLastCalledWith(token, 'session-token', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  expect(await everythingStored()).not.toContain(token);

  await tap('Sign out');
  await screen.findByRole('button', { name: 'Change company' });
  expect(await SecureStore.getItemAsync('session-token')).toBeNull();
  await waitFor(async () => expect(await everythingStored()).not.toContain(employee.name));
});

test('a link to Sign-in leads to the company check, which stops a suspended company', async () => {
  const { code } = await createCompany();
  await provider('company', 'suspend', code);
  await openApp(null, '/sign-in');
  await type('Company code', code);
  await tap('Continue');
  await screen.findByText('Your company is not registered for this service.');
  expect(screen.queryByLabelText('Password')).toBeNull();
});

test("an invitation link in the app's own scheme asks only for a password", async () => {
  const { code, admin } = await createCompany();
  const email = 'noor+plant@example.com';
  const { invitationCode } = await admin.api.call('POST /users', { body: { name: 'Noor New', email } });
  native.ExpoLinking.getLinkingURL.mockReturnValue(
    `formapproval://join#${new URLSearchParams({ company: code, email, code: invitationCode })}`,
  );
  await openApp(null, '/join');
  await type('Password', 'four quiet green rivers');
  await tap('Join');
  await tap('Me', 'tab');
  expect(await screen.findByText(email)).toBeOnTheScreen();
});
