// Every stored field is declared here, with its value when nothing says otherwise. Storage keeps
// whatever differs from these, so a new field needs no code there.
//
// A time is epoch milliseconds, cut to the second, and `utcOffset` is minutes east of UTC.

export const OUTCOMES = ['goal', 'saved', 'miss'];

/**
 * The spec's Shot. Its session owns it, and so says whether it was under pressure. The start makes
 * one for every shot, so it copies no other field, and its id is a number and not text.
 */
export const plainShot = (id, takenAt, utcOffset, { zone, outcome, timedOut = false }) => ({
  id,
  takenAt,
  utcOffset,
  zone,
  outcome,
  timedOut,
  responseMs: null,
});

/** A shot with any of its `fields`. */
export const createShot = (id, takenAt, utcOffset, fields) => ({
  ...plainShot(id, takenAt, utcOffset, fields),
  ...fields,
});

/** The spec's Session. It is open while `endedAt` is null. */
export const createSession = (id, startedAt, utcOffset) => ({
  id,
  startedAt,
  utcOffset,
  endedAt: null,
  drillId: null,
  pressure: false,
  // False at an empty goal, where the outcome 'saved' means "wrong zone".
  keeper: true,
  // What its drill was done for, in the form of an insight's id, such as 'weak_zone-3'.
  subjectId: null,
  // If that was a bar in Stats, the filters that the bar was under.
  statsFilters: null,
  // The zones that a rehearsal calls, in place of a drill's own.
  targetZones: null,
  // The player chose "Keep going" when the drill was complete.
  keptGoing: false,
  // Logged on a later day, so its time of day is not known.
  loggedAfterwards: false,
  note: null,
  // In logging order, which is the order of their ids.
  shots: [],
});

/** How a session is played, without what happened in it: all that another like it needs. */
export function setUpOf(session) {
  const { id, startedAt, utcOffset, endedAt, keptGoing, loggedAfterwards, note, shots, ...setUp } =
    session;
  return setUp;
}

export const LONGEST_NOTE = 200;

/** The fields of the spec's Profile that onboarding does not ask for. */
export const PROFILE_DEFAULTS = {
  id: '1',
  pressureSeconds: 5,
  analyticsOptIn: false,
  // Null follows the phone.
  language: null,
};

/** All that is stored. */
export const EMPTY_DATA = {
  // After onboarding, the spec's Profile with `targetChanges` (see coach/targets.js).
  profile: null,
  // `known` holds { id, createdAt, dismissed }; the rest of an insight is worked out from the shots.
  // `shotsChangedOn` is the day that the shots changed, while that change awaits a review.
  insights: { known: [], shotsChangedOn: null },
  // For each "Working on" card that was closed, the highest session id at the time.
  closedFollowUps: {},
  // { key, unlockedAt, utcOffset, sessionId }. The session, if any, shows it on its summary.
  milestones: [],
  // The first shot that the pad has set since milestones were last judged.
  firstUnjudgedShotId: null,
  // { lessonId, readAt }
  lessonReads: [],
  // What a new session starts with.
  lastKeeperChoice: true,
  hasChosenKeeper: false,
  // An id is never used twice, so nothing that refers to a deleted record finds another.
  lastIds: { session: 0, shot: 0 },
  openSession: null,
  // In the order of their ids.
  finishedSessions: [],
};

export const byId = (a, b) => a.id - b.id;
