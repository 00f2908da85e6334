// Parts of the first screens that need the code of drafts and forms. On the web they come with the second download.
export { SignOutButton } from '@/components/account/sign-out-button';
export { OfflineKit } from '@/components/shell/offline-kit';
