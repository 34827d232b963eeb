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
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    setItem: async (key, value) => write(key, value),
    multiSet: async (pairs) => pairs.forEach(([key, value]) => write(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => write(key, null)),
  };
}
