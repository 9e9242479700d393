import { parseMoment } from '../src/clock';
import { createStore, selectStatus } from '../src/redux';
import { sessionLog, shotLog } from '../src/storage';
import { NOW } from './histories';

/** A clock that stands still until `set` moves it to another time, UTC offset and all. */
export function testClock(iso = NOW) {
  let moment = parseMoment(iso);
  return { now: () => moment, set: (next) => (moment = parseMoment(next)) };
}

/** The real store over `storage`, once it has finished trying to read it. */
export function openStore(storage, { clock = testClock(), track = () => {} } = {}) {
  const store = createStore({ storage, clock, track });
  return new Promise((resolve) => {
    const stop = store.subscribe(() => {
      if (selectStatus(store.getState()) === 'loading') return;
      stop();
      resolve(store);
    });
  });
}

/** Stored data as plain records, whatever pages they are in. */
const recordsIn = ({ shots, sessions, ...rest }) => ({
  ...rest,
  shots: shotLog.slice(shots, 0, Infinity),
  sessions: sessionLog.slice(sessions, 0, Infinity),
});

export const recordsShown = (store) => recordsIn(store.getState().saved);
