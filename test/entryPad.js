import { EMPTY_ENTRY, describePad, nextEntry, nextStepOf } from '../src/coach';
import { createSession } from '../src/records';

export const DRILL = { drillId: 'weak-top-right' };
export const PRESSURE = { pressure: true };

export const inWords = ({ zone, outcome, timedOut }) => `${zone} ${timedOut ? 'timeout' : outcome}`;

const STORED_AFTER = {
  log: (shots, { moment, zone, outcome, timedOut }) => [
    ...shots,
    { id: moment, zone, outcome, timedOut },
  ],
  correct: (shots, { shotId, zone, outcome }) =>
    shots.map((shot) => (shot.id === shotId ? { ...shot, zone, outcome, timedOut: false } : shot)),
  undo: (shots, { shotId }) => shots.filter(({ id }) => id !== shotId),
};

/**
 * The entry machine with a stand-in for storage. Events are a second apart unless told otherwise.
 * They are numbered, and a shot takes the number of the one that logged it as its id.
 */
export function createPad(fields) {
  const session = { ...createSession('1', 0, 0), ...fields };
  let [entry, stopwatchMs, moment] = [EMPTY_ENTRY, 0, 0];
  function send(type, details, afterMs = 1000) {
    [stopwatchMs, moment] = [stopwatchMs + afterMs, moment + 1];
    entry = nextEntry(entry, { type, session, moment, stopwatchMs, ...details });
    return pad;
  }
  const pad = {
    send,
    pick: (zone) => send('zonePicked', { zone }, 0),
    tap: (outcome, afterMs) => send('outcomeTapped', { outcome }, afterMs),
    ready: () => send('readyTapped', { seconds: 5 }, 0),
    undo: () => send('undoTapped', {}, 0),
    fail: () => (nextStepOf(entry) ? send('stepFailed', {}, 0) : pad),
    storeOne() {
      const step = nextStepOf(entry);
      if (!step) return pad;
      session.shots = STORED_AFTER[step.type](session.shots, step);
      return send('stepStored', {}, 0);
    },
    store() {
      while (nextStepOf(entry)) pad.storeOne();
      return pad;
    },
    edit(change) {
      session.shots = change(session.shots);
      return send('sessionEdited');
    },
    entry: () => entry,
    now: () => ({ moment, stopwatchMs }),
    view: () => describePad(entry, session),
    shots: () => session.shots,
    stored: () => session.shots.map(inWords),
  };
  return pad;
}
