import './lib/prepare-platform';
import 'expo-router/entry';
import './lib/notifications/background-check';
