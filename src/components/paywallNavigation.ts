import { Link, router, type Href } from 'expo-router';

import { closeScreen } from './navigation';

/** A path of this app with an optional query. It cannot hold a scheme or a host. */
const APP_PATH_PATTERN = /^\/(?!\/)[\w/-]*(?:\?[\w=&%-]*)?$/;

function isAppPath(value: unknown): value is Href {
  return typeof value === 'string' && APP_PATH_PATTERN.test(value);
}

/**
 * Opens the paywall. Once the user has Pro, its Continue button leads to `destination`, or back to
 * the calling screen without one.
 */
export function openPaywall(destination?: Href): void {
  const params = destination === undefined ? {} : { destination: Link.resolveHref(destination) };
  router.navigate({ pathname: '/paywall', params });
}

/** `destination` is a route parameter, which a deep link can set to any value. */
export function continueFromPaywall(destination: unknown): void {
  if (isAppPath(destination)) {
    router.replace(destination);
  } else {
    closeScreen();
  }
}
