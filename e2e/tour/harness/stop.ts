import type { Page } from '@playwright/test';
import type { AppOptions } from '../../support/browser';
import type { Stage, Who } from './stage';

/** One screen in one state. */
export interface Stop {
  name: string;
  /** Opens the app afresh as this person. Without it the stop carries on from the one before, which costs far less. */
  who?: Who;
  /** Loads this address. A function can first set up what it needs through the API. */
  path?: string | ((stage: Stage) => string | Promise<string>);
  /** With `who`: permissions, or a `prepare` that holds back or fails a request. */
  options?: Omit<AppOptions, 'path'>;
  /** What the person does to get there. End by waiting for something that shows only on arrival. */
  steps?: (page: Page, stage: Stage) => Promise<unknown>;
  /** The state is a spinner, so the tour does not wait for it to go. */
  isLoading?: boolean;
}
