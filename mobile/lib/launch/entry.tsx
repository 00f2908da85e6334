// On a phone the fonts and every screen are built into the app, so the router's own entry will do.
import 'expo-router/entry';
