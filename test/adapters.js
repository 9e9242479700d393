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

const sizeOf = (entries) =>
  entries.reduce((sum, [key, value]) => sum + key.length + value.length, 0);

/** Holds `initial` and has room for `room` more characters. */
export function nearlyFullStorage(initial, room = 0) {
  const memory = memoryStorage(initial);
  const capacity = sizeOf(Object.entries(initial)) + room;
  return intercepted(memory, ({ method, key, value }, perform) => {
    const others = [...memory.values].filter(([other]) => other !== key);
    if (method === 'setItem' && sizeOf([...others, [key, value]]) > capacity) {
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    }
    return perform();
  });
}

/** Throws on reading each key for which `storage.isUnreadable(key)` holds. */
export function storageWithFailingReads(initial, isUnreadable) {
  const storage = intercepted(memoryStorage(initial), ({ method, key }, perform) => {
    if (method === 'getItem' && storage.isUnreadable(key)) throw new Error('The read failed');
    return perform();
  });
  return Object.assign(storage, { isUnreadable });
}

/** Once `arm()` is called, its `nth` call from then fails, and each later one if `lasting`. */
export function faultyStorage(initial, { nth, landed, lasting }) {
  let calls = -Infinity;
  const storage = intercepted(memoryStorage(initial), async (_call, perform) => {
    calls += 1;
    if (calls < nth || (calls > nth && !lasting)) return perform();
    if (calls === nth && landed) await perform();
    throw new Error('Injected fault');
  });
  return Object.assign(storage, { arm: () => (calls = 0), heal: () => (calls = -Infinity) });
}
