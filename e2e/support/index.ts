export { expect, type Locator, type Page } from '@playwright/test';
export { upload } from '../../server/testing/client';
export { expectAccessible } from './accessibility';
export { createCompany, on, PASSWORD, type Person, type TestCompany } from './company';
export { openStream } from '../../server/testing/event-stream';
export { test } from './fixtures';
export { decide, publishTemplate, PURCHASE, PURCHASE_VALUES, saveDraft, submitForm } from './forms';
export type { Server } from './server';
export { temporaryFolder } from './temporary';
