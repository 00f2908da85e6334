import regular from '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf';
import medium from '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf';
import semiBold from '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf';
import bold from '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { Asset } from 'expo-asset';

/** Late enough not to compete with the first screen. */
const OFFLINE_COPY_DELAY_MS = 2000;

/** Text shows in the system's font until Inter arrives, so the first paint never waits for it. */
function loadFonts(): void {
  for (const [weight, file] of Object.entries({ 400: regular, 500: medium, 600: semiBold, 700: bold })) {
    document.fonts.add(new FontFace('Inter', `url("${Asset.fromModule(file).uri}")`, { weight, display: 'swap' }));
  }
  // Left to the first icon, a failed load would be an uncaught error.
  MaterialIcons.loadFont().catch(() => undefined);
}

function keepAppForOffline(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  // A browser refuses this where it does not trust the certificate. The app then needs a network to open.
  navigator.serviceWorker.register('/service-worker.js').catch(() => undefined);
}

// Before the router reads the address, which saves rendering the app once only to redirect.
if (location.pathname === '/') history.replaceState(null, '', '/todo');
loadFonts();
setTimeout(keepAppForOffline, OFFLINE_COPY_DELAY_MS);
