const GIVE_UP_MS = 5000;

/**
 * Returns track(name, props). With no endpoint it does nothing. With one it posts the event and
 * forgets it: no retry, no message and nothing for the caller to wait on.
 */
export function createTracker(endpoint, giveUpMs = GIVE_UP_MS) {
  return function track(name, props) {
    if (!endpoint) return;
    const request = new AbortController();
    const timer = setTimeout(() => request.abort(), giveUpMs);
    fetch(endpoint, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ name, props }),
      credentials: 'omit',
      signal: request.signal,
    })
      .catch(() => {})
      .finally(() => clearTimeout(timer));
  };
}
