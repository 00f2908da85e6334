import type { BrowserContext } from '@playwright/test';

/** Reports each uncaught error, unhandled rejection and Content Security Policy violation in a context's pages. */
export async function watchForFaults(context: BrowserContext, report: (fault: string) => void): Promise<void> {
  context.on('weberror', (fault) => report(fault.error().stack ?? fault.error().message));
  await context.addInitScript(() => {
    addEventListener('securitypolicyviolation', ({ effectiveDirective, blockedURI }) =>
      reportError(new Error(`The Content Security Policy's ${effectiveDirective} blocked ${blockedURI}`)),
    );
  });
}
