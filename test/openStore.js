import { parseMoment } from '../src/clock';
import { createStore, selectStatus } from '../src/redux';
import * as changes from '../src/redux/changes';
import { thunkOf } from '../src/redux/thunks';
import { NOW } from './histories';

/** A clock that stands still until `set` moves it to another time, UTC offset and all. */
export function testClock(iso = NOW) {
  let moment = parseMoment(iso);
  return { now: () => moment, set: (next) => (moment = parseMoment(next)) };
}

/** The real store over `storage`, once it has tried to read it and to store any migration. */
export async function openStore(storage, { clock = testClock(), track = () => {}, ...more } = {}) {
  const store = createStore({ storage, clock, track, ...more });
  await new Promise((resolve) => {
    const stop = store.subscribe(() => {
      if (selectStatus(store.getState()) !== 'loading') resolve(stop());
    });
  });
  await store.dispatch((_dispatch, _getState, { inTurn }) => inTurn(() => {}));
  return store;
}

// These go straight to storage, past shot entry, and resolve to whether they were stored.
export const storeShot = thunkOf(changes.logShot);
export const storeUndo = thunkOf((data, now) =>
  changes.undoShot(data, now, { shotId: data.openSession.shots.at(-1)?.id }),
);
export const storeStart = thunkOf(changes.startSession);
export const storeEnd = thunkOf(changes.endSession);

export const dataIn = (store) => store.getState().stored;

export const sessionsIn = ({ finishedSessions, openSession }) =>
  openSession ? [...finishedSessions, openSession] : finishedSessions;

/** Every shot, with the fields that it takes from its session. */
export const shotsIn = (store) =>
  sessionsIn(dataIn(store)).flatMap(({ id: sessionId, pressure, keeper, shots }) =>
    shots.map((shot) => ({ ...shot, sessionId, pressure, keeper })),
  );
