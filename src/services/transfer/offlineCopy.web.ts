/** The service worker that keeps the app's own files. Only the production build has one. */

const LONGEST_TAKEOVER_MS = 5000;

const hasWorker = (): boolean => !__DEV__ && 'serviceWorker' in navigator;

/** Downloads the app, or a newer version of it, which then waits for `applyWaitingUpdate`. */
export async function keepOfflineCopy(onUpdateReady: () => void): Promise<void> {
  if (!hasWorker()) return;
  const registration = await navigator.serviceWorker.register('/sw.js');
  const watch = (): void => {
    const { installing, active } = registration;
    installing?.addEventListener('statechange', () => {
      if (active && installing.state === 'installed') onUpdateReady();
    });
  };
  watch();
  registration.addEventListener('updatefound', watch);
}

/**
 * Switches to a version downloaded earlier, and resolves to whether the page must load again. It is
 * for the start only, before there is a screen to type on.
 */
export async function applyWaitingUpdate(): Promise<boolean> {
  if (!hasWorker() || !navigator.serviceWorker.controller) return false;
  const waiting = (await navigator.serviceWorker.getRegistration())?.waiting;
  if (!waiting) return false;
  waiting.postMessage({ type: 'SKIP_WAITING' });
  return new Promise((resolve) => {
    navigator.serviceWorker.addEventListener('controllerchange', () => resolve(true));
    setTimeout(() => resolve(false), LONGEST_TAKEOVER_MS);
  });
}
