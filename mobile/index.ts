import 'expo-router/entry';
import './lib/notifications/background-check';
