import { drillOf, hintedZone } from './drillPlan';

// Shot entry as one state machine: taps and storage's answers in, a queue of steps to store out.
// A step is { type: 'log' | 'correct' | 'undo', moment, ... }. `moment` is the time of its tap, and
// `stopwatchMs` is a reading of a clock that only runs forward.

// An outcome tap that has no zone of its own this soon after the last is that tap doubled.
const DOUBLED_TAP_MS = 600;

export const EMPTY_ENTRY = {
  pickedZone: null,
  isZoneMissing: false,
  lastOutcomeMs: null,
  // null, or { startedMs, seconds }.
  countdown: null,
  // The number of the kick that an outcome tap corrects, or 0 for none. Null, as after a restart,
  // leaves it to whether the last kick timed out.
  correctableKick: null,
  queue: [],
  // The first step failed. Nothing more is taken or stored until it is retried or discarded.
  hasFailed: false,
  isEnding: false,
};

/** The session's kicks as they will be once the queue is stored. */
const applyQueue = (shots, queue) =>
  queue.reduce((kicks, step) => {
    if (step.type === 'log') return [...kicks, step];
    const corrected = { ...kicks.at(-1), zone: step.zone, outcome: step.outcome, timedOut: false };
    return [...kicks.slice(0, -1), ...(step.type === 'correct' ? [corrected] : [])];
  }, shots);

const lastKickOf = (entry, session) => applyQueue(session.shots, entry.queue).at(-1);

/** What the pad shows and takes, for an entry and the open session. */
export function describePad(entry, session) {
  const kicks = applyQueue(session.shots, entry.queue);
  const drill = drillOf(session);
  const hasTimedOut = kicks.at(-1)?.timedOut ?? false;
  const failedStep = entry.hasFailed ? entry.queue[0] : null;
  const correctableKick = entry.correctableKick ?? (hasTimedOut ? kicks.length : 0);
  const isCorrecting = correctableKick > 0 && correctableKick === kicks.length;
  const standing = failedStep ?? (isCorrecting ? kicks.at(-1) : null);
  const isDrillComplete = kicks.length === drill?.shotCount && !session.keptGoing;
  const isWaitingForKick = session.pressure ? entry.countdown !== null : !isDrillComplete;
  return {
    keeper: session.keeper,
    pressure: session.pressure,
    keptGoing: session.keptGoing,
    drill,
    countdown: entry.countdown,
    isZoneMissing: entry.isZoneMissing,
    kickCount: kicks.length,
    hasTimedOut,
    failedStep,
    isCorrecting,
    standingOutcome: standing && !standing.timedOut ? standing.outcome : null,
    isDrillComplete,
    hint: drill && hintedZone(drill, kicks.length),
    zone: failedStep ? failedStep.zone : entry.pickedZone,
    takesOutcome: !entry.isEnding && (entry.hasFailed || isCorrecting || isWaitingForKick),
  };
}

/** The step that storage should take next, if any. */
export const nextStepOf = ({ queue, hasFailed }) => (hasFailed ? undefined : queue[0]);

const enqueue = (entry, step) => ({
  ...entry,
  isZoneMissing: false,
  queue: [...entry.queue, step],
});

function logKick(entry, kick) {
  const step = { type: 'log', timedOut: false, responseMs: null, ...kick };
  return {
    ...enqueue(entry, step),
    pickedZone: null,
    countdown: null,
    correctableKick: step.timedOut ? null : 0,
  };
}

function correctKick(entry, { kickCount, drill }, { outcome, moment, session }) {
  const lastKick = lastKickOf(entry, session);
  const zone = lastKick.zone ?? entry.pickedZone ?? (drill && hintedZone(drill, kickCount - 1));
  if (zone === null) return { ...entry, isZoneMissing: true };
  if (!lastKick.timedOut && lastKick.outcome === outcome) return entry;
  return {
    ...enqueue(entry, { type: 'correct', moment, shotId: lastKick.id, zone, outcome }),
    pickedZone: lastKick.zone === null ? null : entry.pickedZone,
    correctableKick: kickCount,
    hasFailed: false,
  };
}

const dropLastKick = (queue) =>
  queue.slice(
    0,
    Math.max(
      0,
      queue.findLastIndex(({ type }) => type === 'log'),
    ),
  );

const TRANSITIONS = {
  zonePicked(entry, { zone, session }) {
    const { isCorrecting } = describePad(entry, session);
    const needsZone = isCorrecting && lastKickOf(entry, session).zone === null;
    const isBlocked = entry.hasFailed && !needsZone;
    return isBlocked ? entry : { ...entry, pickedZone: zone, isZoneMissing: false };
  },

  outcomeTapped(entry, event) {
    const { outcome, moment, stopwatchMs, session } = event;
    const { countdown, pickedZone, lastOutcomeMs } = entry;
    const pad = describePad(entry, session);
    if (!pad.takesOutcome) return entry;
    if (pad.failedStep?.outcome === outcome) return TRANSITIONS.retried(entry);
    if (pad.isCorrecting) return correctKick(entry, pad, event);
    if (pad.failedStep) return entry;

    const responseMs = countdown && Math.round(stopwatchMs - countdown.startedMs);
    if (countdown && responseMs >= countdown.seconds * 1000) {
      return TRANSITIONS.outcomeTapped(TRANSITIONS.timeRanOut(entry, event), event);
    }
    // Under pressure, Ready separates one kick from the next.
    const isSoon = lastOutcomeMs !== null && stopwatchMs - lastOutcomeMs < DOUBLED_TAP_MS;
    if (pickedZone === null && !countdown && isSoon) return entry;
    const zone = pickedZone ?? pad.hint;
    if (zone === null) return { ...entry, isZoneMissing: true };
    return { ...logKick(entry, { moment, zone, outcome, responseMs }), lastOutcomeMs: stopwatchMs };
  },

  readyTapped(entry, { seconds, stopwatchMs, session }) {
    const isBlocked = entry.countdown || entry.hasFailed || entry.isEnding;
    if (isBlocked || describePad(entry, session).isDrillComplete) return entry;
    const countdown = { startedMs: stopwatchMs, seconds };
    return { ...entry, countdown, correctableKick: 0, isZoneMissing: false };
  },

  timeRanOut: (entry, { moment }) =>
    entry.countdown
      ? logKick(entry, { moment, zone: entry.pickedZone, outcome: 'miss', timedOut: true })
      : entry,

  countdownCancelled: (entry) => (entry.countdown ? { ...entry, countdown: null } : entry),

  undoTapped(entry, { moment, session }) {
    if (entry.isEnding || describePad(entry, session).kickCount === 0) return entry;
    const stopped = { ...entry, countdown: null, correctableKick: 0 };
    if (!entry.hasFailed) return enqueue(stopped, { type: 'undo', moment });
    const queue = dropLastKick(entry.queue);
    return { ...stopped, queue, hasFailed: queue.length > 0 };
  },

  stepStored: (entry) => ({ ...entry, queue: entry.queue.slice(1) }),

  // An undo that waits behind a failed kick was meant for an unsaved one, not for a stored shot.
  stepFailed(entry) {
    const [failed, ...rest] = entry.queue;
    if (failed.type === 'undo') return { ...entry, queue: rest };
    const queue = entry.queue.reduce((kept, step) => {
      const undoesUnsaved = step.type === 'undo' && kept.some(({ type }) => type === 'log');
      return undoesUnsaved ? dropLastKick(kept) : [...kept, step];
    }, []);
    const hasFailed = queue[0] === failed;
    return { ...entry, queue, hasFailed, countdown: hasFailed ? null : entry.countdown };
  },

  retried: (entry) => ({ ...entry, hasFailed: false }),

  // The corrections of a discarded kick go with it.
  discarded(entry) {
    if (!entry.hasFailed) return entry;
    const next = entry.queue.findIndex(({ type }, index) => index > 0 && type !== 'correct');
    if (next < 0) return { ...entry, queue: [], hasFailed: false, correctableKick: 0 };
    return { ...entry, queue: entry.queue.slice(next), hasFailed: false };
  },

  endingBegan: (entry) => ({ ...entry, isEnding: true, countdown: null, hasFailed: false }),

  endingStopped: (entry) => ({ ...entry, isEnding: false }),
};

/** The entry after an event: { type, session, moment, stopwatchMs } and whatever its type reads. */
export const nextEntry = (entry, event) => TRANSITIONS[event.type](entry, event);
