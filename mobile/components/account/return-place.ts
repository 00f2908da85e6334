import type { Href } from 'expo-router';

/** Where to go once signed in: a link that was opened, or the screen on which a session ran out. */
let place: { href: string; userId?: string } | undefined;

/** With a `userId`, only that user is taken there. */
export function rememberPlace(href: string, userId?: string): void {
  place = { href, userId };
}

export function takePlace(userId: string): Href {
  const taken = place;
  place = undefined;
  return taken && (taken.userId ?? userId) === userId ? taken.href : '/todo';
}
