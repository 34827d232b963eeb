const MAX_VALUE_BYTES = 256 * 1024;
const BROWSER_QUOTA = 5 * 1024 * 1024;

/**
 * AsyncStorage at its least forgiving: a browser's quota, our own cap on a value, and batches that
 * are written one key at a time. `beforeWrite` sees each single write, and can throw to fail it.
 */
export function memoryStorage({ values = new Map(), quota = BROWSER_QUOTA, beforeWrite } = {}) {
  const sizeOf = (key) => (values.has(key) ? key.length + values.get(key).length : 0);
  let used = [...values.keys()].reduce((total, key) => total + sizeOf(key), 0);

  function write(key, value) {
    beforeWrite?.(key, value);
    if (value && Buffer.byteLength(value) > MAX_VALUE_BYTES) throw new Error(`${key} is too big`);
    const next = used - sizeOf(key) + (value === null ? 0 : key.length + value.length);
    if (next > quota) throw new DOMException('The quota is exceeded', 'QuotaExceededError');
    used = next;
    if (value === null) values.delete(key);
    // Phones store UTF-8, which mangles half a surrogate pair.
    else values.set(key, Buffer.from(value).toString());
  }

  return {
    values,
    onDisk: () => new Map(values),
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    setItem: async (key, value) => write(key, value),
    multiSet: async (pairs) => pairs.forEach(([key, value]) => write(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => write(key, null)),
  };
}

const IOS_INLINE_LENGTH = 1024;
const IN_A_FILE = Symbol('in a file');

/**
 * AsyncStorage as RNCAsyncStorage.mm has it. Short values sit in a manifest, and long ones in files
 * behind a cache. Memory changes even when the disk refuses, and a batch carries on after an error.
 * `beforeWrite` can throw to fail a write to disk, and `onDisk()` gives what a restart would find.
 */
export function iosStorage({ values = new Map(), beforeWrite } = {}) {
  const isLong = (value) => value.length > IOS_INLINE_LENGTH;
  const files = new Map([...values].filter(([, value]) => isLong(value)));
  const manifest = new Map([...values].map(([key, v]) => [key, files.has(key) ? IN_A_FILE : v]));
  const cache = new Map();
  let savedManifest = new Map(manifest);

  function read(key) {
    const listed = manifest.get(key) ?? null;
    return listed === IN_A_FILE ? (cache.get(key) ?? files.get(key) ?? null) : listed;
  }

  /** Answers whether the manifest changed. */
  function writeEntry(key, value) {
    const wasInFile = manifest.get(key) === IN_A_FILE;
    if (value !== null && isLong(value)) {
      cache.set(key, value);
      beforeWrite?.(key, value);
      files.set(key, value);
      manifest.set(key, IN_A_FILE);
      return !wasInFile;
    }
    files.delete(key);
    cache.delete(key);
    return value === null ? manifest.delete(key) : Boolean(manifest.set(key, value));
  }

  async function writeBatch(pairs) {
    const errors = [];
    function attempt(task) {
      try {
        return task();
      } catch (error) {
        errors.push(error);
        return false;
      }
    }
    const changes = pairs.map(([key, value]) => attempt(() => writeEntry(key, value)));
    if (changes.includes(true)) {
      attempt(() => {
        beforeWrite?.('manifest');
        savedManifest = new Map(manifest);
      });
    }
    if (errors.length) throw errors[0];
  }

  return {
    onDisk: () =>
      new Map(
        [...savedManifest]
          .map(([key, listed]) => [key, listed === IN_A_FILE ? files.get(key) : listed])
          .filter(([, value]) => value !== undefined),
      ),
    getAllKeys: async () => [...manifest.keys()],
    getItem: async (key) => read(key),
    multiGet: async (keys) => keys.map((key) => [key, read(key)]),
    setItem: (key, value) => writeBatch([[key, value]]),
    multiSet: writeBatch,
    multiRemove: (keys) => writeBatch(keys.map((key) => [key, null])),
  };
}
