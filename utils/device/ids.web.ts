/** Returns a version 4 UUID. `crypto.randomUUID` is missing over plain HTTP, as when a phone opens a LAN address. */
export function createId(): string {
  const randomBytes = crypto.getRandomValues(new Uint8Array(36));
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, (_, index) => (randomBytes[index]! % 16).toString(16));
}
