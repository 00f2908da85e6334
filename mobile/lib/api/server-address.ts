/** The server's origin. It is fixed when the app is built, so no link can point the app elsewhere. */
export function serverOrigin(): string {
  const address: unknown = process.env.EXPO_PUBLIC_SERVER_URL;
  if (typeof address !== 'string' || !/^https:\/\/[^/\s]+\/?$/i.test(address)) {
    throw new Error(
      'Build the app with EXPO_PUBLIC_SERVER_URL set to an https address, such as https://forms.example.com.',
    );
  }
  return address.replace(/\/$/, '');
}
