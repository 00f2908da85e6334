import { openSettings as openAppSettings } from 'expo-linking';

/** Leads to where a refused permission can be given. */
export function openSettings(): void {
  void openAppSettings();
}
