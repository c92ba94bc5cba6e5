/** Registers the service worker that caches the whole build. `serviceWorker` is undefined over plain HTTP. */
export async function enableOfflineUse(): Promise<void> {
  await navigator.serviceWorker?.register('/sw.js');
}
