// Runs in the service worker. Workbox deletes the previous version's files when an update activates, but a tab that is
// still open may load that version's chunks later. They are copied to a cache that sw.js falls back to.

const RETAINED_SCRIPTS_CACHE = 'retained-scripts';

/** The scripts of about three versions. */
const MAX_RETAINED_SCRIPT_COUNT = 80;

async function retainPrecachedScripts() {
  const precacheName = (await caches.keys()).find((name) => name.startsWith('workbox-precache'));
  if (!self.registration.active || !precacheName) return;

  const precache = await caches.open(precacheName);
  const retainedCache = await caches.open(RETAINED_SCRIPTS_CACHE);
  for (const request of await precache.keys()) {
    if (request.url.endsWith('.js')) await retainedCache.put(request, await precache.match(request));
  }

  // Keys are in insertion order.
  const oldestRequests = (await retainedCache.keys()).slice(0, -MAX_RETAINED_SCRIPT_COUNT);
  for (const request of oldestRequests) await retainedCache.delete(request);
}

self.addEventListener('install', (event) => event.waitUntil(retainPrecachedScripts()));
