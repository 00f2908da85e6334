/** The web build talks only to the server that served it. */
export function serverOrigin(): string {
  // Browsers count https, and the developer's own machine, as secure.
  if (!window.isSecureContext) throw new Error('Open this app at its https address.');
  return window.location.origin;
}
