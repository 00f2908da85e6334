import { router, type Href } from 'expo-router';

/** A screen opened by a link has nothing behind it, so Back leads home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/todo');
}

/** Drops every open screen, such as those that a link was opened over. */
export function startAfreshAt(href: Href): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace(href);
}
