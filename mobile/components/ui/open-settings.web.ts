import { showToast } from './toast';

/** A page cannot open the browser's settings, so it says where they are. */
export function openSettings(): void {
  showToast('Tap the icon beside the address, and allow it under the site’s permissions.', { tone: 'info' });
}
