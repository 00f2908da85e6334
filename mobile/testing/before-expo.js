// Expo's set-up swaps these for versions that need a phone.
globalThis.nodeGlobals = { fetch, TextDecoder, URL, URLSearchParams, structuredClone };
process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
