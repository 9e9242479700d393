import { max, min, sum } from 'd3-array';

import { load } from './load';
import { StorageProblem } from './problems';
import { READ_FAILED, readFrom } from './reading';
import { createWriter } from './writer';

/** What the player is told before carrying on. `shots` is null if they cannot be counted. */
function describeLoss({ newlyUnread, hasLostRecords }) {
  // A root that names no contents held the records, and no shots but the open session's.
  const pages = newlyUnread.filter(({ isRoot, contents }) => !isRoot || contents.length > 0);
  const isCounted = pages.every(({ contents }) => contents.length > 0);
  return {
    hasLostRecords,
    shots: isCounted ? sum(pages, ({ contents }) => contents[0]) : null,
    isUpperLimit: pages.some((page) => page.isUpperLimit),
    firstDay: min(pages, ({ contents }) => contents[1]) ?? null,
    lastDay: max(pages, ({ contents }) => contents[2]) ?? null,
  };
}

/**
 * The `storage` that redux-persist uses, over an adapter with getItem, setItem and removeItem.
 * It passes { data } as an object and ignores redux-persist's key. An adapter that
 * `hidesFailedReads`, as iOS's does, answers null for the rest of the run once a read has failed.
 */
export function createEngine(adapter, { hidesFailedReads } = {}) {
  let writer = null;
  // Nothing but a reset is written until the data has opened, so nothing unread is overwritten.
  let isOpen = false;
  let hasAnyReadFailed = false;

  async function read(key) {
    const value = await readFrom(adapter)(key);
    hasAnyReadFailed ||= value === READ_FAILED;
    return value;
  }

  async function open(repair) {
    [writer, isOpen] = [null, false];
    if (!hidesFailedReads) hasAnyReadFailed = false;
    const loaded = await load(read);
    const data = repair && loaded.hasLostRecords ? repair(loaded.data) : loaded.data;
    writer = createWriter(adapter, { ...loaded, data });
    if (loaded.isCutShort || (loaded.isEmpty && hasAnyReadFailed)) {
      throw new StorageProblem('unreadable');
    }
    if (loaded.newlyUnread.length > 0 && !repair) {
      throw new StorageProblem('damaged', { loss: describeLoss(loaded) });
    }
    isOpen = true;
    return { data };
  }

  return {
    getItem: () => open(),
    /** Opens what can be read. If the root's records are lost, `repair(data)` rebuilds what it can. */
    carryOn: open,
    /** Stores a migration or a repair, or ends a reset. The data is open whether or not this works. */
    catchUp: async () => isOpen && writer.catchUp(),
    async setItem(_key, { data }) {
      // redux-persist also writes once after every read, with nothing staged.
      if (!data) return;
      if (!isOpen) throw new StorageProblem('unreadable');
      await writer.save(data);
    },
    async removeItem() {
      await writer.wipe();
      isOpen = true;
    },
  };
}
