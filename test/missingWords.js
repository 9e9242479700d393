// Fails any test in which the app asked for a string, or for a value in one, that is not there.

const missing = new Set();
const report = console.error;

console.error = (first, ...rest) =>
  /^Missing words/.test(first) ? missing.add(first) : report(first, ...rest);

/** What has been reported since the last call. */
export function takeMissingWords() {
  const reports = [...missing];
  missing.clear();
  return reports;
}

afterEach(() => expect(takeMissingWords()).toEqual([]));
