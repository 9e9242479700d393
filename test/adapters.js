// Stand-ins for AsyncStorage, with only getItem, setItem and removeItem.

/** The in-memory adapter. `values` is its content, for tests to read and to damage. */
export function memoryStorage(initial = {}) {
  const values = new Map(Object.entries(initial));
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

export const contentOf = (storage) => Object.fromEntries(storage.values);

/** Sends every call through `intercept(call, perform)`, where a call is { method, key, value }. */
export function intercepted(storage, intercept) {
  const route = (method) => async (key, value) =>
    intercept({ method, key, value }, () => storage[method](key, value));
  return {
    values: storage.values,
    getItem: route('getItem'),
    setItem: route('setItem'),
    removeItem: route('removeItem'),
  };
}

/** The failing twin: while `failing` is true, every write is refused. */
export function failingStorage(initial) {
  const storage = intercepted(memoryStorage(initial), ({ method }, perform) => {
    if (storage.failing && method !== 'getItem') throw new Error('The write failed');
    return perform();
  });
  return storage;
}

/** Answers each call after `delayMs`. */
export function slowStorage(initial, delayMs) {
  return intercepted(memoryStorage(initial), async (_call, perform) => {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    return perform();
  });
}

const MEGABYTE = 1024 * 1024;

/** Like Android's: it cannot read back a value over 1 MB, and holds 6 MB in all. */
export function androidStorage(initial) {
  const memory = memoryStorage(initial);
  return intercepted(memory, ({ method, key, value }, perform) => {
    const stored = memory.values.get(key);
    if (method === 'getItem' && stored?.length > MEGABYTE) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    if (method === 'setItem') {
      const others = [...memory.values].filter(([other]) => other !== key);
      const size = [...others, [key, value]].reduce((sum, [k, v]) => sum + k.length + v.length, 0);
      if (size > 6 * MEGABYTE) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    }
    return perform();
  });
}
