import {
  EMPTY_DATA,
  ROOT_KEY,
  SLOTS,
  asideKey,
  encodePage,
  encodeRoot,
  encodeWipeMarker,
  pageKey,
} from './format';
import { NO_SLOTS } from './load';
import { LOG_NAMES, shotLog } from './log';
import { StorageProblem, isFull } from './problems';

/** The pages of `data` that differ from the stored ones, each with the slot it moves to. */
function planPages(stored, data) {
  const slots = { ...stored.slots };
  const moves = [];
  for (const log of LOG_NAMES.filter((name) => data[name].sealed !== stored.data[name].sealed)) {
    const moved = data[log].sealed.map((page, index) => {
      const from = stored.slots[log][index];
      if (page === stored.data[log].sealed[index]) return from;
      const to = from === SLOTS[0] ? SLOTS[1] : SLOTS[0];
      const value = encodePage(log, index, page);
      moves.push({
        key: pageKey(log, index, to),
        value,
        oldKey: from && pageKey(log, index, from),
      });
      return to;
    });
    slots[log] = moved.join('');
  }
  return { slots, moves };
}

/**
 * Every write to storage, for one caller at a time. `loaded` is what load() found there.
 * Writing the root is the only commit point: pages go first, into slots that nothing refers to.
 */
export function createWriter(adapter, loaded) {
  let stored = { data: EMPTY_DATA, slots: NO_SLOTS, wipe: null, ...loaded };
  // Roots whose write reported failure. Any of them may have landed all the same.
  const doubtful = new Set();

  async function putRoot(root) {
    doubtful.add(root);
    await (root === null ? adapter.removeItem(ROOT_KEY) : adapter.setItem(ROOT_KEY, root));
    doubtful.clear();
  }

  // A read cannot settle a doubt, because iOS answers from a cache that holds failed writes too.
  async function claimRoot() {
    const root = (await adapter.getItem(ROOT_KEY)) ?? null;
    if (root !== stored.root && !doubtful.has(root)) throw new StorageProblem('conflict');
    if (doubtful.size > 0) await putRoot(stored.root);
  }

  // A page that stays behind is harmless: nothing refers to it, and a reset removes it.
  const tidyAway = (keys) => Promise.allSettled(keys.map(async (key) => adapter.removeItem(key)));

  async function commit(root, moves = []) {
    try {
      for (const { key, value } of moves) await adapter.setItem(key, value);
      await putRoot(root);
    } catch (error) {
      if (doubtful.size > 0) await putRoot(stored.root).catch(() => {});
      // While a doubtful root may be the stored one, its pages have to stay.
      if (doubtful.size === 0) await tidyAway(moves.map(({ key }) => key));
      throw isFull(error) ? new StorageProblem('full', error) : error;
    }
    stored = { ...stored, root };
  }

  async function write(data, room) {
    const { slots, moves } = planPages(stored, data);
    await commit(encodeRoot(data, slots, room), moves);
    stored = { ...stored, data, slots };
    if (moves.length > 0) await tidyAway(moves.map(({ oldKey }) => oldKey).filter(Boolean));
  }

  async function countAsides() {
    let count = 0;
    while ((await adapter.getItem(asideKey(count))) != null) count += 1;
    return count;
  }

  async function finishWipe() {
    for (const log of LOG_NAMES) {
      // One past the last page, since a crash can leave a page that the root never listed.
      for (let index = 0; index <= stored.wipe[log]; index += 1) {
        for (const slot of SLOTS) await adapter.removeItem(pageKey(log, index, slot));
      }
    }
    for (let left = await countAsides(); left > 0; left -= 1) {
      await adapter.removeItem(asideKey(left - 1));
    }
    await putRoot(null);
    stored = { ...stored, root: null, wipe: null };
  }

  return {
    finishWipe,

    async save(data) {
      await claimRoot();
      if (stored.wipe) await finishWipe();
      try {
        await write(data, { reserve: true });
      } catch (error) {
        // A new shot may not use the reserve, or there would be none left to delete with.
        const addsShots = shotLog.count(data.shots) > shotLog.count(stored.data.shots);
        if (error.problem !== 'full' || addsShots || stored.root === null) throw error;
        await commit(encodeRoot(stored.data, stored.slots, { reserve: false }));
        await write(data, { reserve: false });
      }
    },

    /** The marker is the commit point. If the removals then fail, the next save or start ends them. */
    async wipe() {
      await claimRoot();
      const { shots, sessions } = stored.slots;
      const wipe = stored.wipe ?? { shots: shots.length, sessions: sessions.length };
      await commit(encodeWipeMarker(wipe));
      stored = { ...stored, data: EMPTY_DATA, slots: NO_SLOTS, wipe };
      await finishWipe().catch(() => {});
    },

    /** Keeps a copy of a damaged root before a mended one takes its place. */
    async setRootAside() {
      if (stored.root !== null) await adapter.setItem(asideKey(await countAsides()), stored.root);
    },
  };
}
