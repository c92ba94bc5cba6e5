/** Every open tab holds this lock in shared mode, which lets a tab detect the others. */
const OPEN_TAB_LOCK = 'tabifare:open-tab';

async function registerOpenTab(): Promise<{ isOnlyTab: boolean }> {
  const { held = [] } = await navigator.locks.query();
  void navigator.locks.request(OPEN_TAB_LOCK, { mode: 'shared' }, () => new Promise(() => {}));
  return { isOnlyTab: held.every((lock) => lock.name !== OPEN_TAB_LOCK) };
}

/**
 * Registers the service worker that caches the whole build. A downloaded update activates at a launch with no other
 * tab open, because activation deletes the old version's chunks, which another tab could still need.
 */
export async function enableOfflineUse(): Promise<void> {
  const { serviceWorker } = navigator;
  // Undefined over plain HTTP.
  if (!serviceWorker) return;

  const { isOnlyTab } = await registerOpenTab();
  const waitingWorker = (await serviceWorker.getRegistration())?.waiting;
  if (waitingWorker && isOnlyTab) {
    serviceWorker.addEventListener('controllerchange', () => window.location.reload());
    waitingWorker.postMessage({ type: 'SKIP_WAITING' });
  } else {
    await serviceWorker.register('/sw.js');
  }
}
