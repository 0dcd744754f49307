import { applyWaitingUpdate, keepOfflineCopy } from './offlineCopy.web';
import type { AppWindow } from './types';

const forever = (): Promise<never> => new Promise(() => undefined);

/** Holds the lock for the life of the page. Resolves to whether it was granted. */
function takeLock(options: LockOptions): Promise<boolean> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request('stemtally.data', options, async (lock) => {
        resolve(lock !== null);
        if (lock) await forever();
      })
      .catch(reject);
  });
}

function startAfresh(): Promise<never> {
  location.reload();
  return forever();
}

const claim: AppWindow['claim'] = async ({ onObstacle, onUpdateReady }) => {
  // There are no locks, and no storage either, on plain http or where site data is blocked.
  const alone = await takeLock({ ifAvailable: true }).catch(() => {
    onObstacle('unsupported');
    return forever();
  });
  if (!alone) {
    onObstacle('openElsewhere');
    await takeLock({});
    // The other tab may have updated the app and its database meanwhile.
    return startAfresh();
  }
  if (await applyWaitingUpdate()) return startAfresh();
  // The app works without these two, and asks again at the next start.
  void Promise.allSettled([navigator.storage.persist(), keepOfflineCopy(onUpdateReady)]);
};

let claimed: Promise<void> | undefined;

export const appWindow: AppWindow = { claim: (listeners) => (claimed ??= claim(listeners)) };
