import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot, router, type Href } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { BackHandler } from 'react-native';

import { beginSession, restoreSession } from '@/lib/session/account';
import { endSession } from '@/stores/session';

import { createCompany as createCompanyOn, type CompanyOptions, type Person } from '../../e2e/support/company';
import { Client } from '../../server/testing/client';

export { decide, publishTemplate, PURCHASE, saveDraft, submitForm } from '../../e2e/support/forms';

const url = process.env.STAND_IN_URL!;
const api = new Client(url);

/** One of the provider's commands: `provider('company', 'suspend', code)`. */
export async function provider(...args: string[]) {
  const headers = { 'content-type': 'application/json' };
  return (await api.fetch('/provider', { method: 'POST', headers, body: JSON.stringify(args) })).text();
}

/** A new customer with an admin, an employee, a manager and a finance approver, as in the browser tests. */
export function createCompany(options?: CompanyOptions) {
  return createCompanyOn({ url, api, cli: provider }, options);
}

/** Gives the phone a new session, with no screen. */
export async function signIn({ companyCode, email, password }: Person) {
  await restoreSession();
  await beginSession(await api.call('POST /auth/login', { body: { companyCode, email, password } }));
}

/** Renders the whole app at a path, signed in, or as the phone stands for `null`. Calling it again hands the phone over. */
export async function openApp(person: Person | null, path = '/') {
  if (mounted()) screen.unmount();
  if (person) {
    endSession('signed_out');
    await signIn(person);
  }
  render(<ExpoRoot context={getMockContext('./app')} location={path} />);
  await act(restoreSession);
}

function mounted() {
  try {
    return !!screen.toJSON();
  } catch {
    return false;
  }
}

/** Waits for a control, by default a button, and taps it. */
export async function tap(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

/** Waits for a text field and replaces its text. */
export async function type(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

const backListeners = new Set<any>();
BackHandler.addEventListener = (_name, listener) => {
  backListeners.add(listener);
  return { remove: () => void backListeners.delete(listener) };
};

/** Android's Back button: the latest listener hears it first, and may keep it from the others. */
export async function pressBack() {
  await act(async () => void [...backListeners].reverse().some((listener) => listener()));
}

export function goTo(href: Href) {
  act(() => router.navigate(href));
}

/** The native view under a library's component, to which a test sends the events that the phone would. */
export function nativeView(name: RegExp) {
  return screen.UNSAFE_root.find(({ type }) => typeof type === 'string' && name.test(type));
}
