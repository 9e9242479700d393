import { ascending, greatest } from 'd3-array';

import { SUBJECTS, detectorOf } from './detectors';
import { withoutFuture } from './history';
import { splitByKeeper } from './likeWithLike';
import { percent } from './numbers';
import { RECENT_DAYS } from './recent';
import { fisherBelow } from './significance';

// A follow-up is one "Working on" card. Its `before` and `since` are { hits, shots }. A hit is a
// goal, or for a detector that measures aim, a shot in the direction that the player overuses.

const ATTEMPTS_FOR_VERDICT = 18;
const VERDICT_CHANCE = 0.05;

/**
 * `verdict` is 'tooEarly', 'better', 'worse' or 'unchanged'. `lean` is which way the numbers point,
 * luck or not: 'better', 'worse' or 'same'.
 */
function judge(before, since, hitsAreBad) {
  const [earlier, later] = [before, since].map(({ hits, shots }) => ({
    goals: hitsAreBad ? shots - hits : hits,
    shots,
  }));
  const gain = percent(later.goals, later.shots) - percent(earlier.goals, earlier.shots);
  const lean = since.shots === 0 || gain === 0 ? 'same' : gain > 0 ? 'better' : 'worse';
  const shotsNeeded = Math.max(0, ATTEMPTS_FOR_VERDICT - since.shots);
  if (shotsNeeded > 0) return { verdict: 'tooEarly', lean, shotsNeeded };
  const chance = lean === 'better' ? fisherBelow(earlier, later) : fisherBelow(later, earlier);
  const isBeyondLuck = lean !== 'same' && chance <= VERDICT_CHANCE;
  return { verdict: isBeyondLuck ? lean : 'unchanged', lean, shotsNeeded };
}

// A drill dictates the aim, and a shot with no zone has none.
function compareAim(measure, evidence, later) {
  const counted = later
    .filter(({ session }) => session.drillId === null)
    .map((sessionDay) => ({
      ...sessionDay,
      shots: sessionDay.shots.filter(({ zone }) => zone !== null),
    }));
  return { before: measure(evidence), counted, against: null, leavesShotsOut: false };
}

// Keeper and empty-goal shots cannot be compared, so both numbers keep to the kind that lost more.
function compareGoals(measure, evidence, later) {
  const befores = splitByKeeper(evidence).map(measure);
  const laters = splitByKeeper(later);
  const kept =
    greatest(
      [0, 1].filter((index) => befores[index].shots > 0),
      (index) => befores[index].shots - befores[index].hits,
    ) ?? 0;
  return {
    before: befores[kept],
    counted: laters[kept],
    against: ['keeper', 'empty'][kept],
    leavesShotsOut: befores[1 - kept].shots + measure(laters[1 - kept]).shots > 0,
  };
}

/** The first drill since the last break that was long enough for a card to lapse. */
function firstOfLatestRun(drills) {
  let first = drills.length - 1;
  while (first > 0 && drills[first].day - drills[first - 1].day < RECENT_DAYS) first -= 1;
  return drills[first];
}

function followUpOf({ id, type, subject }, drills, history) {
  const detector = detectorOf(type);
  const measure = (part) => detector.measure(part, subject);
  const firstDrill = firstOfLatestRun(drills);
  const start = history.indexOf(firstDrill);
  const evidence = detector.evidenceIn(history.slice(0, start), firstDrill.day, subject);
  const compare = detector.measuresAim ? compareAim : compareGoals;
  const compared = compare(measure, evidence, history.slice(start));
  const since = measure(compared.counted);
  return {
    id,
    type,
    subject,
    startedOn: firstDrill.day,
    drillId: drills[drills.length - 1].session.drillId,
    ...compared,
    since,
    ...judge(compared.before, since, detector.measuresAim),
  };
}

/**
 * The follow-ups that are open, newest first. `closedFollowUps` maps a subject's id to the highest
 * session id when the player closed its card.
 */
export function listFollowUps(history, today, closedFollowUps) {
  const past = withoutFuture(history, today);
  const drills = past.filter(
    ({ session }) =>
      session.subjectId !== null &&
      session.endedAt !== null &&
      Number(session.id) > (closedFollowUps[session.subjectId] ?? 0),
  );
  return SUBJECTS.flatMap((subject) => {
    const own = drills.filter(({ session }) => session.subjectId === subject.id);
    const isOpen = own.length > 0 && today - own[own.length - 1].day < RECENT_DAYS;
    return isOpen ? followUpOf(subject, own, past) : [];
  })
    .filter(({ before }) => before.shots > 0)
    .sort((a, b) => b.startedOn - a.startedOn || ascending(a.id, b.id));
}

/** What one session added to a follow-up's `since`. */
export const measureInSession = ({ type, subject, counted }, sessionId) =>
  detectorOf(type).measure(
    counted.filter(({ session }) => session.id === sessionId),
    subject,
  );
