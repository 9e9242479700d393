import { EMPTY_DATA } from '../records';
import {
  PENDING_KEY,
  RESERVE,
  ROOT_KEYS,
  encodePage,
  encodePending,
  encodeRoot,
  encodeWipeMarker,
  pageKey,
  pageKeys,
} from './format';
import { MIGRATIONS } from './migrations';
import { planPages } from './pages';
import { StorageProblem, isFull } from './problems';
import { readFrom, searchKeys } from './reading';
import { createRootCommitter } from './rootCommitter';
import { encodeSession } from './sessionLines';

const EMPTY_LAYOUT = { pages: [], leftOut: [], oldKeyCount: 0, hasLeftovers: false, wipe: null };

const shotsIn = ({ finishedSessions, openSession }) =>
  finishedSessions.reduce((sum, { shots }) => sum + shots.length, openSession?.shots.length ?? 0);

/** Only what frees room, or lets the player get to where they can, may use the reserve. */
const mayUseReserve = (before, after) =>
  shotsIn(after) < shotsIn(before) ||
  (before.openSession && !after.openSession) ||
  (!before.profile && shotsIn(before) > 0);

/** Every write to storage, for one caller at a time. `loaded` is what load() found there. */
export function createWriter(adapter, loaded) {
  let { data, needsSaving, migration } = loaded;
  let layout = { ...EMPTY_LAYOUT, ...loaded.layout };
  const { claim, commit, isRootCertain } = createRootCommitter(
    adapter,
    layout.rootKey,
    layout.root,
  );

  async function findKeys(keysOf, atLeast) {
    const { found, isCutShort } = await searchKeys(readFrom(adapter), keysOf, atLeast);
    if (isCutShort) throw new StorageProblem('unreadable');
    return found.flat().map(({ key }) => key);
  }

  const otherRootKeys = ROOT_KEYS.filter((key) => key !== layout.rootKey);

  // Last to first, so that a search after an interruption finds what is left.
  async function removeAll(keys) {
    for (const key of [...keys].reverse()) await adapter.removeItem(key);
  }

  // A page with no slot could not be read, and may be in either.
  const withoutPagesInUse = (keys) =>
    keys.filter((key) =>
      layout.pages.every(({ slot }, number) =>
        slot ? key !== pageKey(number, slot) : !pageKeys(number).includes(key),
      ),
    );

  /**
   * Removes the pages that were never committed, then their list, then the `replaced` pages. In that
   * order, a search with no index finds the old pages for as long as it passes over the new.
   */
  async function settlePages(replaced = []) {
    if (!layout.pendingKeys || !isRootCertain()) return;
    try {
      await removeAll([PENDING_KEY, ...withoutPagesInUse(layout.pendingKeys)]);
      layout = { ...layout, pendingKeys: null };
      await removeAll(replaced);
    } catch {
      // What stays behind is never read, and the next change or start tries again.
    }
  }

  /** Removes the values that a migration or a late read has taken in. */
  async function removeLeftovers() {
    const keysOf = (number) => MIGRATIONS.flatMap((migration) => migration.pageKeys(number));
    const keys = [...otherRootKeys, ...(await findKeys(keysOf, layout.oldKeyCount))];
    await removeAll(keys.filter((key) => !layout.leftOut.some((left) => left.keys.includes(key))));
    layout = { ...layout, hasLeftovers: false };
  }

  async function finishWipe() {
    const keysOf = (number) => [
      ...pageKeys(number),
      ...MIGRATIONS.flatMap((migration) => migration.allKeys(number)),
    ];
    const keys = await findKeys(keysOf, layout.wipe.keyCount);
    await removeAll([RESERVE.key, PENDING_KEY, ...otherRootKeys, ...keys]);
    await commit(null);
    layout = { ...layout, wipe: null, hasReserve: false, pendingKeys: null };
  }

  async function write(next, { withReserve }) {
    const { finishedSessions, openSession, ...records } = next;
    // The open session's last line is in the root, which makes a shot one write.
    const openLines = openSession ? encodeSession(openSession) : [];
    const hasPagedOpenLines = [data, next].some(
      ({ openSession: open }) => open && encodeSession(open).length > 1,
    );
    const pages =
      needsSaving || hasPagedOpenLines || finishedSessions !== data.finishedSessions
        ? planPages(layout.pages, [
            ...finishedSessions.flatMap(encodeSession),
            ...openLines.slice(0, -1),
          ])
        : layout.pages;
    const moved = pages === layout.pages ? [] : [...pages.keys()];
    // The last page first: a line that changes page is then never on none.
    const numbers = moved.filter((number) => pages[number] !== layout.pages[number]).reverse();
    const values = numbers.map((number) => ({
      key: pageKey(number, pages[number].slot),
      value: encodePage(number, pages[number]),
    }));
    const root = encodeRoot({ ...layout, pages }, records, openLines.at(-1) ?? null);
    if (values.length > 0) {
      const strays = withoutPagesInUse(layout.pendingKeys ?? []);
      layout = {
        ...layout,
        pendingKeys: [...new Set([...strays, ...values.map(({ key }) => key)])],
      };
      values.unshift({ key: PENDING_KEY, value: encodePending(layout.pendingKeys) });
    }
    if (withReserve && !layout.hasReserve) values.unshift(RESERVE);
    await commit(root, values).catch(async (error) => {
      await settlePages();
      if (values[0] === RESERVE) await adapter.removeItem(RESERVE.key).catch(() => {});
      throw error;
    });

    const replaced = numbers.filter((number) => layout.pages[number]);
    const oldKeys = replaced.map((number) => pageKey(number, layout.pages[number].slot));
    layout = { ...layout, pages, root, hasReserve: withReserve };
    [data, needsSaving, migration] = [next, false, null];
    await settlePages(oldKeys);
  }

  async function giveUpReserve() {
    layout = { ...layout, hasReserve: false };
    await adapter.removeItem(RESERVE.key);
    const shorterRoot = layout.root && migration?.withoutReserve(layout.root);
    if (shorterRoot) await commit(shorterRoot);
  }

  async function withRoom(task, canUseReserve) {
    try {
      await task({ withReserve: true }).catch(async (error) => {
        if (!isFull(error) || !canUseReserve()) throw error;
        await giveUpReserve();
        await task({ withReserve: false });
      });
    } catch (error) {
      if (!isFull(error)) throw error;
      throw new StorageProblem(migration ? 'fullForUpgrade' : 'full', { cause: error });
    }
  }

  async function save(next) {
    await claim();
    if (layout.wipe) await finishWipe();
    const canUseReserve = () => next === data || mayUseReserve(data, next);
    await withRoom((room) => write(next, room), canUseReserve);
    if (layout.hasLeftovers) await removeLeftovers().catch(() => {});
  }

  return {
    save,

    /** Ends what an earlier run or the load left to do. Any save does it too. */
    async catchUp() {
      if (layout.wipe) await finishWipe();
      else if (needsSaving) await save(data);
      else if (layout.hasLeftovers || layout.pendingKeys) {
        await claim();
        await settlePages();
        if (layout.hasLeftovers) await removeLeftovers();
      }
    },

    /** The marker is the commit point. If the removals then fail, the next save or start ends them. */
    async wipe() {
      // Storage that cannot be read may still be reset.
      await claim().catch((error) => error.problem === 'conflict' && Promise.reject(error));
      const keyCount = layout.wipe?.keyCount ?? Math.max(layout.pages.length, layout.oldKeyCount);
      await withRoom(
        () => commit(encodeWipeMarker(keyCount)),
        () => true,
      );
      layout = { ...layout, ...EMPTY_LAYOUT, root: null, wipe: { keyCount } };
      [data, needsSaving, migration] = [EMPTY_DATA, false, null];
      await finishWipe().catch(() => {});
    },
  };
}
