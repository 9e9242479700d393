import { drillOf, hintedZone } from './drillPlan';
import { kicksAfter, oneStepPerKick, stillNeeded, withShotIds } from './shotEntryQueue';

// Shot entry as one state machine: taps and storage's answers in, a queue of steps to store out.
// Its rule: a tap stores what was lit and named on its button, once, and changes no other kick. So
// the screen and the transitions both go by `describePad`.
//
// `moment` is the time of a tap, and `stopwatchMs` a reading of a clock that only runs forward.

const DOUBLED_TAP_MS = 350;

export const EMPTY_ENTRY = {
  pickedZone: null,
  isZoneMissing: false,
  // { outcome, stopwatchMs }, until a zone, Ready or Undo shows that the next tap is no double.
  lastOutcomeTap: null,
  // null, or { startedMs, seconds }.
  countdown: null,
  // The player has moved on from the last timeout. A restart forgets it, and offers that again.
  isTimeoutPast: false,
  queue: [],
  // { cause } once the first step has failed. Nothing is stored until it is retried or discarded.
  failure: null,
  isEnding: false,
};

/** What the pad shows and takes, for an entry and the open session. */
export function describePad(entry, session) {
  const { queue, countdown } = entry;
  const kicks = kicksAfter(queue, session.shots);
  const drill = drillOf(session);
  const hintAfter = (count) => drill && hintedZone(drill, count);
  const failedStep = entry.failure && queue[0];
  const lastKick = kicks.at(-1);
  const isCorrecting =
    Boolean(lastKick?.timedOut) && !entry.isTimeoutPast && (!failedStep || failedStep === lastKick);
  const isBlocked = failedStep !== null && !isCorrecting;
  const isDrillComplete = kicks.length === drill?.shotCount && !session.keptGoing;
  const awaitsKick = session.pressure ? countdown !== null : !isDrillComplete;
  const takesOutcome = isBlocked ? failedStep.type !== 'undo' : isCorrecting || awaitsKick;
  const litZone = isBlocked ? (failedStep.zone ?? null) : entry.pickedZone;
  const unlitZone = isCorrecting
    ? (lastKick.zone ?? hintAfter(kicks.length - 1))
    : hintAfter(kicks.length);
  return {
    keeper: session.keeper,
    pressure: session.pressure,
    keptGoing: session.keptGoing || kicks.length > drill?.shotCount,
    drill,
    countdown,
    isZoneMissing: entry.isZoneMissing,
    kickCount: kicks.length,
    failedStep,
    isCorrecting,
    isDrillComplete,
    hint: isDrillComplete || failedStep ? null : hintAfter(kicks.length),
    litZone,
    // Where an outcome tap puts its kick.
    namedZone: litZone ?? unlitZone,
    // No button names a timeout, so only Retry stores one that has kicks waiting behind it.
    takesOutcome: takesOutcome && !entry.isEnding && !(isBlocked && failedStep.timedOut),
    // The one outcome that is taken while its kick is unsaved.
    retryOutcome: isBlocked ? (failedStep.outcome ?? null) : null,
  };
}

/** The step that storage should take next, if any. */
export const nextStepOf = ({ queue, failure }) => (failure ? undefined : queue[0]);

/** For a queue that has stopped. Its failure is over if a later tap has changed the failed step. */
function withStoppedQueue(entry, steps) {
  const queue = oneStepPerKick(steps);
  return { ...entry, queue, failure: queue[0] === steps[0] ? entry.failure : null };
}

function enqueue(entry, { session, moment }, step) {
  const queue = withShotIds([...entry.queue, { ...step, moment }], session.shots);
  const queued = entry.failure ? withStoppedQueue(entry, queue) : { ...entry, queue };
  return { ...queued, isZoneMissing: false };
}

const logKick = (entry, event, kick) => ({
  ...enqueue(entry, event, { type: 'log', timedOut: false, responseMs: null, ...kick }),
  pickedZone: null,
  countdown: null,
  isTimeoutPast: !kick.timedOut,
});

function takeOutcome(entry, pad, event) {
  const { outcome, stopwatchMs } = event;
  const kick = { zone: pad.namedZone, outcome };
  if (pad.retryOutcome) return entry;
  if (pad.isCorrecting) {
    return { ...enqueue(entry, event, { type: 'correct', ...kick }), pickedZone: null };
  }
  const responseMs = pad.countdown && Math.round(stopwatchMs - pad.countdown.startedMs);
  return logKick(entry, event, { ...kick, responseMs });
}

const TRANSITIONS = {
  zonePicked(entry, { zone, session }) {
    if (entry.failure && !describePad(entry, session).isCorrecting) return entry;
    return { ...entry, pickedZone: zone, isZoneMissing: false, lastOutcomeTap: null };
  },

  outcomeTapped(entry, event) {
    const { outcome, stopwatchMs, session } = event;
    const { countdown, lastOutcomeTap: last } = entry;
    if (countdown && stopwatchMs - countdown.startedMs >= countdown.seconds * 1000) {
      return TRANSITIONS.outcomeTapped(TRANSITIONS.timeRanOut(entry, event), event);
    }
    const pad = describePad(entry, session);
    const isDoubled = last?.outcome === outcome && stopwatchMs - last.stopwatchMs < DOUBLED_TAP_MS;
    const isTaken = pad.retryOutcome ? pad.retryOutcome === outcome : !isDoubled;
    if (!pad.takesOutcome || !isTaken) return entry;
    if (pad.namedZone === null) return { ...entry, isZoneMissing: true };
    const lastOutcomeTap = { outcome, stopwatchMs };
    return { ...takeOutcome(entry, pad, event), failure: null, lastOutcomeTap };
  },

  readyTapped(entry, { seconds, stopwatchMs, session }) {
    const isBlocked = entry.countdown || entry.failure || entry.isEnding;
    if (isBlocked || describePad(entry, session).isDrillComplete) return entry;
    const countdown = { startedMs: stopwatchMs, seconds };
    return { ...entry, countdown, isTimeoutPast: true, isZoneMissing: false, lastOutcomeTap: null };
  },

  timeRanOut: (entry, event) =>
    entry.countdown
      ? logKick(entry, event, { zone: entry.pickedZone, outcome: 'miss', timedOut: true })
      : entry,

  countdownCancelled: (entry) =>
    entry.countdown ? { ...entry, countdown: null, isZoneMissing: false } : entry,

  undoTapped(entry, event) {
    if (entry.countdown) return TRANSITIONS.countdownCancelled(entry);
    if (entry.isEnding) return entry;
    if (entry.failure && entry.queue.at(-1).type === 'undo') return TRANSITIONS.retried(entry);
    if (describePad(entry, event.session).kickCount === 0) return entry;
    const undone = enqueue(entry, event, { type: 'undo' });
    return { ...undone, isTimeoutPast: true, lastOutcomeTap: null };
  },

  stepStored: (entry, { session }) => ({
    ...entry,
    queue: withShotIds(entry.queue.slice(1), session.shots),
  }),

  stepFailed(entry, { cause }) {
    const stopped = withStoppedQueue({ ...entry, failure: { cause } }, entry.queue);
    return stopped.failure ? { ...stopped, countdown: null, isZoneMissing: false } : stopped;
  },

  retried: (entry) => ({ ...entry, failure: null }),

  discarded(entry) {
    if (!entry.failure) return entry;
    const [failed, ...behind] = entry.queue;
    // Any Undo behind it is for a kick that now won't be the last.
    const queue = behind.filter(({ type }) => type === 'log');
    // An earlier timeout may be last again. A discarded correction leaves its own still to answer.
    const isTimeoutPast = entry.isTimeoutPast || (failed.type === 'log' && queue.length === 0);
    return { ...entry, queue, failure: null, isTimeoutPast, isZoneMissing: false };
  },

  sessionEdited(entry, { session }) {
    if (!entry.failure) return entry;
    const queue = stillNeeded(entry.queue, session.shots);
    return { ...entry, queue, failure: queue.length > 0 ? entry.failure : null };
  },

  endingBegan: (entry, { discardsUnsaved }) => ({
    ...entry,
    isEnding: true,
    countdown: null,
    failure: discardsUnsaved ? entry.failure : null,
  }),

  endingStopped: (entry) => ({ ...entry, isEnding: false }),
};

/** The entry after an event: { type, session, moment, stopwatchMs } and whatever its type reads. */
export const nextEntry = (entry, event) => TRANSITIONS[event.type](entry, event);
