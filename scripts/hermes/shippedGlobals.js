// What the Hermes in React Native has and the command-line VM lacks. Add nothing that a phone
// would not have, or the run stops showing what a phone would do.
(() => {
  const define = (owner, name, value) =>
    Object.defineProperty(owner, name, { value, writable: true, configurable: true });

  globalThis.console = { log: print, warn: print, error: print };

  const startedAt = Date.now();
  globalThis.performance = { now: () => Date.now() - startedAt };

  // The VM's own setTimeout ignores its delay, so a timer requeues itself until it is due.
  const enqueue = setTimeout;
  const liveTimers = new Set();
  let lastTimerId = 0;
  function scheduleCall(repeats, callback, delayMs = 0, ...values) {
    const id = (lastTimerId += 1);
    let dueAt = Date.now() + delayMs;
    function poll() {
      if (liveTimers.has(id) && Date.now() >= dueAt) {
        dueAt = Date.now() + delayMs;
        if (!repeats) liveTimers.delete(id);
        callback(...values);
      }
      if (liveTimers.has(id)) enqueue(poll, 0);
    }
    liveTimers.add(id);
    enqueue(poll, 0);
    return id;
  }
  globalThis.setTimeout = (...values) => scheduleCall(false, ...values);
  globalThis.setInterval = (...values) => scheduleCall(true, ...values);
  globalThis.clearTimeout = globalThis.clearInterval = (id) => void liveTimers.delete(id);

  for (const { prototype } of [Array, String, Object.getPrototypeOf(Int8Array)]) {
    define(prototype, 'at', function at(index) {
      return this[index < 0 ? this.length + index : index];
    });
  }
  define(Array.prototype, 'toReversed', function toReversed() {
    return this.slice().reverse();
  });
  define(Promise, 'allSettled', (promises) =>
    Promise.all(
      Array.from(promises, (promise) =>
        Promise.resolve(promise).then(
          (value) => ({ status: 'fulfilled', value }),
          (reason) => ({ status: 'rejected', reason }),
        ),
      ),
    ),
  );

  globalThis.TextEncoder = class {
    encode(text = '') {
      const byteText = /[^\0-\x7f]/.test(text) ? unescape(encodeURIComponent(text)) : text;
      const { length } = byteText;
      const bytes = new Uint8Array(length);
      for (let index = 0; index < length; index += 1) bytes[index] = byteText.charCodeAt(index);
      return bytes;
    }
  };

  // A phone's Intl comes from its operating system. This is as much of it as luxon and the plural
  // rules ask for in English.
  globalThis.Intl = {
    getCanonicalLocales: (locales = []) => [locales].flat(),
    DateTimeFormat: class {
      resolvedOptions() {
        return { locale: 'en-US', timeZone: 'UTC' };
      }
    },
    NumberFormat: class {
      format(number) {
        return String(number);
      }
      resolvedOptions() {
        return { minimumIntegerDigits: 1, minimumFractionDigits: 0, maximumFractionDigits: 3 };
      }
    },
  };
})();
