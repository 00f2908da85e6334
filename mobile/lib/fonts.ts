/** Nothing to do on a phone, where `app.json` builds Inter into the app. */
export function loadFonts(): void {}
