// On a phone the fonts and every screen are built into the app, so the router's own entry will do.
import 'expo-router/entry';

// Android may start the app with no screen, only to report a notification's event. Modules that are imported by name run
// when first used, which would be too late for the handler that this one registers.
import '@/components/notifications/system';
