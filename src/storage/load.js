import { greatest, range } from 'd3-array';

import { EMPTY_DATA } from '../records';
import { assemble } from './assemble';
import {
  PENDING_KEY,
  RESERVE,
  ROOT_KEYS,
  VERSION,
  decodeIndex,
  decodePage,
  decodePending,
  decodeRecords,
  pageKey,
  pageKeys,
} from './format';
import { MIGRATIONS } from './migrations';
import { contentsOf } from './pages';
import { READ_FAILED, searchKeys } from './reading';

// An unread value is { keys, contents }. It is left as it is, and tried again at every start.
// `contents` is [shots, firstDay, lastDay] as far as they are known.

/** A page from the { key, value } pairs of its slots. With no `lines`, it could not be read. */
function newestPage(number, pairs, contents = []) {
  const copies = pairs
    .map(({ key, value }) => ({ slot: key.at(-1), ...decodePage(number, value) }))
    .filter(({ lines }) => lines);
  const page = greatest(copies, ({ revision }) => revision);
  const isCertain = pairs.every(({ value }) => value !== READ_FAILED);
  if (!page || !isCertain) return { slot: null, contents };
  return { ...page, contents: contents.length > 0 ? contents : contentsOf(page.sessions) };
}

const readListedPages = (read, listed) =>
  Promise.all(
    listed.map(async ([slot, ...contents], number) => {
      const keys = slot ? [pageKey(number, slot)] : pageKeys(number);
      const pairs = await Promise.all(keys.map(async (key) => ({ key, value: await read(key) })));
      const page = newestPage(number, pairs, contents);
      return page.lines ? page : { ...page, slot };
    }),
  );

async function searchPages(read, pendingKeys) {
  const committedKeys = (number) => pageKeys(number).filter((key) => !pendingKeys.includes(key));
  const { found, isCutShort } = await searchKeys(read, committedKeys);
  return { pages: found.map((pairs, number) => newestPage(number, pairs)), isCutShort };
}

/** What a value that was left out holds, if it now reads whole. Pages come back by themselves. */
async function retry(read, { keys }) {
  for (const key of keys) {
    const value = await read(key);
    const fragment = MIGRATIONS.reduce(
      (found, { readValue }) => found ?? readValue(key, value),
      decodeRecords(value),
    );
    if (fragment) return fragment;
  }
  return null;
}

/** Everything that earlier formats have stored, as the first migration that finds any reads it. */
async function readEarlierFormat(read, root) {
  for (const migration of MIGRATIONS) {
    const found = await migration.readAll(read, root);
    if (found) return { ...found, migration };
  }
  return null;
}

/** The pages that the root lists, or failing that those that a search finds. */
async function readPages(read, index, pendingKeys) {
  if (index?.version === VERSION) return { pages: await readListedPages(read, index.pages) };
  // Under an earlier format's index, any page is what an interrupted migration left.
  return index ? { pages: [] } : searchPages(read, pendingKeys);
}

/** The keys that may hold pages which were never committed, or null if none can. */
function pendingKeysOf(pending, index) {
  const isKnown = pending === null && (index?.listsPending || !index?.pages);
  if (isKnown) return null;
  // With no sound list, any slot that the index does not name is suspect, and so is the next page.
  const slotsOfIndex = index?.pages ? range(index.pages.length + 1).flatMap(pageKeys) : [];
  return decodePending(pending) ?? slotsOfIndex;
}

const isSameValue = (a) => (b) => a.keys[0] === b.keys[0];

/**
 * Reads all that can be read, and writes nothing. Returns the `data`, the `layout` that it lies
 * in, and the `newlyUnread` values that the player has not been told about.
 */
export async function load(read) {
  const [reserve, pending, ...roots] = await Promise.all(
    [RESERVE.key, PENDING_KEY, ...ROOT_KEYS].map(read),
  );
  const position = Math.max(
    0,
    roots.findLastIndex((value) => value !== null),
  );
  const root = roots[position];
  const index = decodeIndex(root);
  const layout = {
    rootKey: ROOT_KEYS[position],
    root: root === READ_FAILED ? null : root,
    hasReserve: reserve === RESERVE.value,
    pendingKeys: pendingKeysOf(pending, index),
  };
  if (index?.wipe) {
    const wipe = { keyCount: Math.max(...Object.values(index.wipe)) };
    return { data: EMPTY_DATA, layout: { ...layout, wipe }, newlyUnread: [] };
  }

  const own = decodeRecords(root);
  const { pages, isCutShort } = await readPages(read, index, layout.pendingKeys ?? []);
  const earlier = own ? null : await readEarlierFormat(read, root);
  if (root === null && pages.length === 0 && !earlier) {
    return { data: EMPTY_DATA, layout, newlyUnread: [], isEmpty: true };
  }

  const earlierRoots = ROOT_KEYS.filter((_, at) => at < position && roots[at] !== null);
  const leftOut = own?.leftOut ?? earlierRoots.map((key) => ({ keys: [key], contents: [] }));
  const pageValues = pages.map(({ contents }, number) => ({ keys: pageKeys(number), contents }));
  const retried = leftOut.filter((value) => !pageValues.some(isSameValue(value)));
  const returned = await Promise.all(retried.map((value) => retry(read, value)));
  const isRootUnread = !own && !earlier?.isRootWhole;
  const unread = [
    ...pageValues.filter((_, number) => !pages[number].lines),
    ...retried.filter((_, at) => !returned[at]),
    ...(earlier?.unread ?? []),
    ...(isRootUnread
      ? [{ keys: [layout.rootKey], contents: [], isRoot: true, ...earlier?.lostFromRoot }]
      : []),
  ];
  const takenIn = [...(earlier?.fragments ?? []), ...returned.filter(Boolean)];
  const nextRootKey = isRootUnread && ROOT_KEYS[position + 1];
  return {
    data: assemble(own ?? earlier?.root, [...pages, ...takenIn]),
    newlyUnread: unread.filter((value) => !value.wasLeftOut && !leftOut.some(isSameValue(value))),
    hasLostRecords: !own && !earlier?.root.records,
    isCutShort: isCutShort || earlier?.isCutShort,
    migration: earlier?.migration,
    needsSaving: takenIn.length > 0 || unread.length !== leftOut.length || !index,
    layout: {
      ...layout,
      ...(nextRootKey && { rootKey: nextRootKey, root: null }),
      pages: pages.map(({ sessions, ...page }) => page),
      leftOut: unread.map(({ keys, contents }) => ({ keys, contents })),
      oldKeyCount: earlier?.keyCount ?? index?.oldKeyCount ?? 0,
      hasLeftovers: takenIn.length > 0 || Boolean(index?.hasLeftovers),
    },
  };
}
