import type { Services } from '@/utils/ports';

export const subscribeToBackground: Services['subscribeToBackground'] = (listener) => {
  function handleVisibilityChange() {
    if (document.visibilityState === 'hidden') listener();
  }
  document.addEventListener('visibilitychange', handleVisibilityChange);
  window.addEventListener('pagehide', listener);
  return () => {
    document.removeEventListener('visibilitychange', handleVisibilityChange);
    window.removeEventListener('pagehide', listener);
  };
};

export const subscribeToExternalWrites: Services['subscribeToExternalWrites'] = (key, listener) => {
  function handleStorageEvent(event: StorageEvent) {
    if (event.key === key) listener();
  }
  window.addEventListener('storage', handleStorageEvent);
  return () => window.removeEventListener('storage', handleStorageEvent);
};
