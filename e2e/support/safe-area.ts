import type { CDPSession } from '@playwright/test';

/** The points of the screen that the notch and the home bar take. */
export interface Insets {
  top: number;
  bottom: number;
}

export const PHONE_INSETS: Insets = { top: 59, bottom: 34 };

/** For a screenshot's `style`. It draws the notch and the home bar where the insets leave room for them. */
export const NOTCH_AND_HOME_BAR = `
  html::before, html::after {
    content: ''; position: fixed; z-index: 2147483647; left: 50%; translate: -50%; width: 130px; border-radius: 20px;
  }
  html::before { top: 12px; height: calc(env(safe-area-inset-top) - 24px); background: light-dark(#000, #333); }
  html::after { bottom: 8px; height: min(5px, env(safe-area-inset-bottom)); background: light-dark(#000, #fff); }`;

export async function setInsets(devTools: CDPSession, insets: Insets): Promise<void> {
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
}
