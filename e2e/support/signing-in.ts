import type { Page } from '@playwright/test';
import type { Credentials } from './company';
import { button, input } from './filling';

export async function checkCompany(page: Page, code: string): Promise<void> {
  await input(page, 'Company code').fill(code);
  await button(page, 'Continue').tap();
}

/** From the Sign-in screen. */
export async function signInAs(page: Page, { email, password }: Omit<Credentials, 'companyCode'>): Promise<void> {
  await input(page, 'Work e-mail').fill(email);
  await input(page, 'Password').fill(password);
  await button(page, 'Sign in').tap();
}

/** Everything in the browser's key-value storage, as one text. */
export function storedText(page: Page): Promise<string> {
  return page.evaluate(() => JSON.stringify(localStorage));
}
