import regular from '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf';
import medium from '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf';
import semiBold from '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf';
import bold from '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf';
import { Asset } from 'expo-asset';

/** Text shows in the system's font until Inter arrives, so the first paint never waits for it. */
export function loadFonts(): void {
  for (const [weight, file] of Object.entries({ 400: regular, 500: medium, 600: semiBold, 700: bold })) {
    document.fonts.add(new FontFace('Inter', `url("${Asset.fromModule(file).uri}")`, { weight, display: 'swap' }));
  }
}
