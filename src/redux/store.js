import { configureStore, createAction } from '@reduxjs/toolkit';
import { REHYDRATE, persistReducer, persistStore } from 'redux-persist';

import { dayOfMoment } from '../clock';
import { EMPTY_DATA, createEngine } from '../storage';
import { daySeen, loadingBegan, runtimeReducer, stallSeen } from './runtimeSlice';

const PERSIST_KEY = 'draft';
const STALL_MS = 4000;

const staged = createAction('draft/staged');
const promoted = createAction('saved/promoted');

// redux-persist writes whatever is staged in `draft`. Screens read only `saved`, which takes the
// draft once the write is confirmed. A draft that failed is never built on.
function draftReducer(draft = { data: null }, action) {
  if (action.type === REHYDRATE) return { data: null };
  return staged.match(action) ? { data: action.payload } : draft;
}

function savedReducer(saved = EMPTY_DATA, action) {
  if (action.type === REHYDRATE) return action.payload?.data ?? EMPTY_DATA;
  return promoted.match(action) ? action.payload : saved;
}

/**
 * `storage` has getItem, setItem and removeItem; `clock` has now(); `track` takes an analytics
 * event. Thunks get { clock, track, commit, wipe, reopen }.
 */
export function createStore({ storage, clock, track }) {
  const engine = createEngine(storage);
  let writeError = null;
  const persistence = {
    key: PERSIST_KEY,
    storage: engine,
    // Its default gives up on a slow read after five seconds and carries on empty.
    timeout: 0,
    serialize: false,
    deserialize: false,
    stateReconciler: false,
    // flush() resolves even when the write failed. Only this hears of it.
    writeFailHandler: (error) => (writeError = { error }),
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
        if (store.getState().runtime.stalled) store.dispatch(stallSeen(false));
      }
    });
    queue = done.catch(() => {});
    return done;
  }

  const commit = (change) =>
    inTurn(async () => {
      const before = store.getState().saved;
      const after = change(before);
      if (after !== before) {
        writeError = null;
        store.dispatch(staged(after));
        await persistor.flush();
        if (writeError) throw writeError.error;
        store.dispatch(promoted(after));
      }
      return { before, after };
    });

  const wipe = () =>
    inTurn(async () => {
      await persistor.purge();
      store.dispatch(promoted(EMPTY_DATA));
    });

  async function reopen({ carryOn }) {
    store.dispatch(loadingBegan());
    const result = await inTurn(carryOn ? engine.carryOn : engine.getItem).then(
      (payload) => ({ payload }),
      (err) => ({ err }),
    );
    store.dispatch({ type: REHYDRATE, key: PERSIST_KEY, ...result });
  }

  const store = configureStore({
    reducer: {
      saved: savedReducer,
      draft: persistReducer(persistence, draftReducer),
      runtime: runtimeReducer,
    },
    // The two development checks walk the whole state on every action.
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: { clock, track, commit, wipe, reopen } },
        immutableCheck: false,
        serializableCheck: false,
      }),
    // The player's data is not offered to browser extensions.
    devTools: false,
  });
  store.dispatch(daySeen(dayOfMoment(clock.now())));
  const persistor = persistStore(store);
  return store;
}
