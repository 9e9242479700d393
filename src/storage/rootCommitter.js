import { StorageProblem } from './problems';

/**
 * Writes under one root key, whose last confirmed value is `confirmed`. Writing the root is the
 * only commit point: other values go first, under keys that nothing refers to yet.
 */
export function createRootCommitter(adapter, rootKey, confirmed) {
  // Roots whose write reported failure. Any of them may have landed all the same.
  const unconfirmed = new Set();

  async function putRoot(root) {
    unconfirmed.add(root);
    await (root === null ? adapter.removeItem(rootKey) : adapter.setItem(rootKey, root));
    unconfirmed.clear();
    confirmed = root;
  }

  return {
    /** False while a root whose write failed may be the stored one. Its values have to stay. */
    isRootCertain: () => unconfirmed.size === 0,

    /** Refuses if another copy of the app has written, and undoes any unconfirmed root. */
    async claim() {
      const root = (await adapter.getItem(rootKey)) ?? null;
      if (root !== confirmed && !unconfirmed.has(root)) throw new StorageProblem('conflict');
      // A read cannot show that this is needless: iOS's cache holds failed writes too.
      if (unconfirmed.size > 0) await putRoot(confirmed);
    },

    /** `values` are { key, value }. A null root removes it. */
    async commit(root, values = []) {
      try {
        for (const { key, value } of values) await adapter.setItem(key, value);
        await putRoot(root);
      } catch (error) {
        if (unconfirmed.size > 0) await putRoot(confirmed).catch(() => {});
        throw error;
      }
    },
  };
}
