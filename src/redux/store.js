import { configureStore } from '@reduxjs/toolkit';
import { REHYDRATE, persistReducer, persistStore } from 'redux-persist';

import { dayOfMoment } from '../clock';
import { EMPTY_DATA } from '../records';
import { createEngine } from '../storage';
import { rebuildMilestones } from './changes';
import { entryReducer } from './entrySlice';
import { daySeen, loadingBegan, resetFinished, runtimeReducer, stallSeen } from './runtimeSlice';
import { draftReducer, draftStaged, draftStored, storedReducer } from './storedSlice';

const PERSIST_KEY = 'draft';
const STALL_MS = 4000;

/**
 * `storage` has getItem, setItem and removeItem; `clock` has now(); `track` takes an analytics
 * event. `hidesFailedReads` is for createEngine(). Thunks get
 * { clock, track, inTurn, write, wipe, reopen }.
 */
export function createStore({ storage, clock, track, hidesFailedReads }) {
  const engine = createEngine(storage, { hidesFailedReads });
  let writeFailure = null;
  const persistence = {
    key: PERSIST_KEY,
    storage: engine,
    // Its default gives up on a slow read after five seconds and carries on empty.
    timeout: 0,
    serialize: false,
    deserialize: false,
    stateReconciler: false,
    // flush() resolves even when the write failed. Only this hears of it.
    writeFailHandler: (error) => (writeFailure = { error }),
  };

  // A write that hangs may still land, so it is never given up on: the player is told, and later
  // changes wait their turn.
  let queue = Promise.resolve();
  function inTurn(task) {
    const done = queue.then(async () => {
      const stall = setTimeout(() => store.dispatch(stallSeen(true)), STALL_MS);
      try {
        return await task();
      } finally {
        clearTimeout(stall);
        if (store.getState().runtime.isStalled) store.dispatch(stallSeen(false));
      }
    });
    queue = done.catch(() => {});
    return done;
  }

  /** Runs `task(data)`, and again on what another browser tab has stored if that got there first. */
  async function onLatestData(task) {
    try {
      await task(store.getState().stored);
    } catch (error) {
      if (error?.problem !== 'conflict') throw error;
      const { data } = await engine.getItem();
      const wasReset = !data.profile && store.getState().stored.profile;
      await (wasReset ? Promise.reject(error) : task(data)).catch((failure) => {
        store.dispatch(draftStored(data));
        throw failure;
      });
    }
  }

  /**
   * Within a turn. `onStored(before, after)` runs as the change shows, so the two paint as one.
   * `meta` goes with the action that shows it.
   */
  const write = (change, onStored, meta) =>
    onLatestData(async (before) => {
      const after = change(before);
      if (after !== before) {
        writeFailure = null;
        store.dispatch(draftStaged(after));
        await persistor.flush();
        if (writeFailure) throw writeFailure.error;
      }
      store.dispatch({ ...draftStored(after), meta });
      onStored(before, after);
    });

  async function wipe() {
    await onLatestData(() => persistor.purge());
    store.dispatch(draftStored(EMPTY_DATA));
    store.dispatch(resetFinished());
  }

  // If this fails, the next change does the same work, and reports its own failure.
  const catchUp = () => inTurn(engine.catchUp).catch(() => {});

  async function reopen({ carryOn }) {
    store.dispatch(loadingBegan());
    const repair = (data) => rebuildMilestones(data, clock.now());
    const result = await inTurn(() => (carryOn ? engine.carryOn(repair) : engine.getItem())).then(
      (payload) => ({ payload }),
      (err) => ({ err }),
    );
    store.dispatch({ type: REHYDRATE, key: PERSIST_KEY, ...result });
    await catchUp();
  }

  const store = configureStore({
    reducer: {
      stored: storedReducer,
      draft: persistReducer(persistence, draftReducer),
      entry: entryReducer,
      runtime: runtimeReducer,
    },
    // The two development checks walk the whole state on every action.
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: { clock, track, inTurn, write, wipe, reopen } },
        immutableCheck: false,
        serializableCheck: false,
      }),
    // The player's data is not offered to browser extensions.
    devTools: false,
  });
  store.dispatch(daySeen(dayOfMoment(clock.now())));
  const persistor = persistStore(store, null, catchUp);
  return store;
}
