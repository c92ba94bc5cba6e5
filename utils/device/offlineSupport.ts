/** A phone installs the whole app, so there is nothing to cache. */
export async function enableOfflineUse(): Promise<void> {}
