// Fakes of AsyncStorage's native module, which behave as RNCAsyncStorage.mm and AsyncStorageModule.java do.
// `relaunch` discards what the module holds in memory, and `faults` makes the disk fail.

const IOS_INLINE_VALUE_LENGTH = 1024;
const IOS_MANIFEST_FILE = 'manifest.json';
const ANDROID_CURSOR_WINDOW_BYTES = 2 * 1024 * 1024;
const ANDROID_DATABASE_BYTES = 6 * 1024 * 1024;

/** A short value is held in the manifest. A long one has a file of its own, and null in the manifest. */
export function createIosStorageModule() {
  const faults = { isUnreadable: false, isFull: false };
  const files = new Map<string, string>();
  const cache = new Map<string, string>();
  let loadedManifest: Map<string, string | null> | null = null;

  const getManifest = () => (loadedManifest ??= new Map(JSON.parse(files.get(IOS_MANIFEST_FILE) ?? '[]')));

  function writeFile(name: string, text: string) {
    if (faults.isFull) return [{ message: `Failed to write ${name}.` }];
    files.set(name, text);
    return null;
  }

  const writeManifest = () => writeFile(IOS_MANIFEST_FILE, JSON.stringify([...getManifest()]));

  function removeValueFile(key: string) {
    if (getManifest().get(key) !== null) return;
    files.delete(key);
    cache.delete(key);
  }

  return {
    faults,
    relaunch() {
      loadedManifest = null;
      cache.clear();
    },
    multiGet([key], callback) {
      const manifestValue = getManifest().get(key);
      if (manifestValue !== null) return callback(null, [[key, manifestValue ?? null]]);
      if (!cache.has(key) && !faults.isUnreadable && files.has(key)) cache.set(key, files.get(key));
      if (cache.has(key)) return callback(null, [[key, cache.get(key)]]);
      getManifest().delete(key);
      callback(files.has(key) ? [{ message: 'Failed to read storage file.' }] : null, [[key, null]]);
    },
    multiSet([[key, value]], callback) {
      if (value.length <= IOS_INLINE_VALUE_LENGTH) {
        removeValueFile(key);
        getManifest().set(key, value);
        return callback(writeManifest());
      }
      const errors = writeFile(key, value);
      // The value is cached even if the write failed.
      cache.set(key, value);
      if (errors || getManifest().get(key) === null) return callback(errors);
      getManifest().set(key, null);
      callback(writeManifest());
    },
    multiRemove([key], callback) {
      removeValueFile(key);
      callback(getManifest().delete(key) ? writeManifest() : null);
    },
  };
}

/** Each value is a row of an SQLite table, and each write is a transaction. */
export function createAndroidStorageModule() {
  const faults = { isUnreadable: false, isFull: false };
  const rows = new Map<string, string>();
  return {
    faults,
    relaunch() {},
    multiGet([key], callback) {
      if (faults.isUnreadable) return callback({ message: 'disk I/O error' }, null);
      const isTooBig = Buffer.byteLength(rows.get(key) ?? '') > ANDROID_CURSOR_WINDOW_BYTES;
      if (isTooBig) return callback({ message: 'Row too big to fit into CursorWindow' }, null);
      callback(null, [[key, rows.get(key) ?? null]]);
    },
    multiSet([[key, value]], callback) {
      const byteCount = Buffer.byteLength([...new Map(rows).set(key, value).values()].join(''));
      if (faults.isFull || byteCount > ANDROID_DATABASE_BYTES) return callback({ message: 'database or disk is full' });
      rows.set(key, value);
      callback();
    },
    multiRemove([key], callback) {
      rows.delete(key);
      callback();
    },
  };
}
