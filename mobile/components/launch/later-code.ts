// The web app's second download: everything that the first screens do not need. It has to be a single `import()`, since
// Metro moves whatever two of those share into the first download.
export { SignOutButton } from '@/components/account/sign-out-button';
export { OfflineKit } from '@/components/shell/offline-kit';

export const allRoutes = require.context('../../app', true, /\.tsx$/);
