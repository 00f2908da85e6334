// Nothing to do on a phone, where the fonts and the code are built into the app.
export {};
