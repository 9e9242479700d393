import { EMPTY_DATA } from './format';
import { load } from './load';
import { mend } from './mend';
import { StorageProblem } from './problems';
import { createWriter } from './writer';

/**
 * The `storage` that redux-persist uses, over an adapter with getItem, setItem and removeItem.
 * It passes { data } as an object and ignores redux-persist's key.
 */
export function createEngine(adapter) {
  // There is no writer until the data has been read, so nothing unread can be overwritten.
  let writer = null;
  let readHasFailed = false;

  async function read(key) {
    try {
      return (await adapter.getItem(key)) ?? null;
    } catch (error) {
      readHasFailed = true;
      throw new StorageProblem('unreadable', error);
    }
  }

  async function open({ carryOn }) {
    writer = null;
    // A page that still cannot be read on a second try counts as damaged, so it blocks no more
    // than itself.
    const readPage = readHasFailed ? (key) => read(key).catch(() => null) : read;
    const found = await load(read, readPage);
    // Once a read has failed, iOS answers null for the rest of the run, like a fresh install.
    if (found.root === null && readHasFailed) throw new StorageProblem('unreadable');
    if (found.damaged && !carryOn) throw new StorageProblem('damaged');

    const opened = createWriter(adapter, found);
    let data = found.data ?? EMPTY_DATA;
    if (found.wipe) await opened.finishWipe();
    if (found.rootDamaged) await opened.setRootAside();
    if (found.damaged) await opened.save((data = mend(data)));
    writer = opened;
    return { data };
  }

  return {
    getItem: () => open({ carryOn: false }),
    /** Opens what is left of damaged data. The values that could not be read are kept. */
    carryOn: () => open({ carryOn: true }),
    // redux-persist also writes once after every read, with nothing staged.
    setItem: async (_key, { data }) => data && writer.save(data),
    removeItem: async () => writer.wipe(),
  };
}
