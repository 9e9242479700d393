import { EMPTY_DATA, LOST_SLOT, ROOT_KEY, SLOTS, decodePage, decodeRoot, pageKey } from './format';
import { LOG_NAMES, LOST_PAGE } from './log';

export const NO_SLOTS = { shots: '', sessions: '' };

// With no index to go by, this many absent pages in a row end the search.
const LONGEST_GAP = 8;

/** Works out a log's slots by looking for its pages, for when the root no longer says. */
async function searchSlots(read, log) {
  let slots = '';
  let found = 0;
  for (let index = 0; index < found + LONGEST_GAP; index += 1) {
    const values = await Promise.all(SLOTS.map((slot) => read(pageKey(log, index, slot))));
    slots += SLOTS[values.findIndex((value) => decodePage(log, index, value))] ?? LOST_SLOT;
    if (values.some((value) => value !== null)) found = index + 1;
  }
  return slots.slice(0, found);
}

/** A log's sealed pages, with null for each that is damaged or missing. */
function readPages(readPage, log, slots) {
  return Promise.all(
    [...slots].map(async (slot, index) =>
      slot === LOST_SLOT
        ? LOST_PAGE
        : decodePage(log, index, await readPage(pageKey(log, index, slot))),
    ),
  );
}

/**
 * Reads all that can be read, and writes nothing. Returns { root, wipe } if a reset was under way.
 * Otherwise { root, slots, data, rootDamaged, damaged }, where a page that could not be read is
 * LOST_PAGE in `data` and LOST_SLOT in `slots`.
 */
export async function load(read, readPage) {
  const root = await read(ROOT_KEY);
  const parts = decodeRoot(root ?? '');
  if (parts.index?.wipe) return { root, wipe: parts.index.wipe };

  const data = { ...EMPTY_DATA, ...parts.records };
  const slots = { ...NO_SLOTS };
  let pagesDamaged = false;
  await Promise.all(
    LOG_NAMES.map(async (log) => {
      const listed = parts.index?.slots[log] ?? (await searchSlots(read, log));
      const pages = await readPages(readPage, log, listed);
      pagesDamaged ||= pages.includes(null);
      slots[log] = pages.map((page, index) => (page ? listed[index] : LOST_SLOT)).join('');
      data[log] = { ...data[log], ...parts[log], sealed: pages.map((page) => page ?? LOST_PAGE) };
    }),
  );

  const freshInstall = root === null && LOG_NAMES.every((log) => slots[log] === '');
  const rootDamaged = !parts.whole && !freshInstall;
  return { root, slots, data, rootDamaged, damaged: rootDamaged || pagesDamaged };
}
