import { router, type Href } from 'expo-router';

export function openHome(): void {
  router.dismissTo('/');
}

/** Returns to the previous screen, or to Home when a link opened this one. */
export function closeScreen(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    openHome();
  }
}

/** Opens the result of a stored session. */
export function openSession(sessionId: string): void {
  router.navigate({ pathname: '/session/[id]', params: { id: sessionId } });
}

export function getFinishedSessionHref(sessionId: string): Href {
  return { pathname: '/session/[id]', params: { id: sessionId, justFinished: 'true' } };
}

/** Replaces the screen on which a session was just played with its result. */
export function showFinishedSession(sessionId: string): void {
  router.replace(getFinishedSessionHref(sessionId));
}
