/** What a read gives when it throws. Something may be there, so it is not the same as null. */
export const READ_FAILED = Symbol('read failed');

export const readFrom = (adapter) => async (key) => {
  try {
    return (await adapter.getItem(key)) ?? null;
  } catch {
    return READ_FAILED;
  }
};

// An adapter need not be able to list its keys, so this many empty numbers in a row end a search.
const LONGEST_GAP = 8;

/**
 * Looks for numbered keys. Returns, for each number up to the last that has any, its
 * { key, value } pairs that are not null. It `isCutShort` if reads were failing at the end.
 */
export async function searchKeys(read, keysOf, atLeast = 0) {
  const found = [];
  let end = atLeast + LONGEST_GAP;
  while (found.length < end) {
    const numbers = Array.from({ length: end - found.length }, (_, step) => found.length + step);
    const readKey = async (key) => ({ key, value: await read(key) });
    const batch = await Promise.all(numbers.map((at) => Promise.all(keysOf(at).map(readKey))));
    found.push(...batch.map((pairs) => pairs.filter(({ value }) => value !== null)));
    const last = found.findLastIndex((pairs) => pairs.some(({ value }) => value !== READ_FAILED));
    end = Math.max(end, last + 1 + LONGEST_GAP);
  }
  const count = found.findLastIndex((pairs) => pairs.length > 0) + 1;
  return { found: found.slice(0, count), isCutShort: count === end };
}
