import { ascending, group } from 'd3-array';

import { missingCondition } from './conditions';
import { countOutcomes } from './counts';
import { SUBJECTS, detectorOf } from './detectors';
import { drillOf } from './drillPlan';
import { evidenceFor } from './evidence';
import {
  STRIKING_POINTS,
  compareFairly,
  countSide,
  isDownToHeight,
  withoutTimeouts,
} from './fairComparison';
import { withoutFuture } from './history';
import { accuracyOf } from './numbers';
import { RECENT_DAYS } from './recent';

// A follow-up sets the attempts since a subject's first drill against the evidence before it. Both
// are counts. For a detector that measures aim, their "goals" are the shots in the overused direction.

const ATTEMPTS_FOR_VERDICT = 18;
// One-sided p = 0.05. A single kick before the drill cannot reach that.
const VERDICT_TEST = { limit: 1.645, shotsNeeded: 2 };

/**
 * `verdict` is 'tooEarly', 'better', 'worse' or 'unchanged'. `lean` is which way the two numbers
 * point, luck or not: 'higher', 'lower' or 'same'. `cause` is what else explains that, if anything.
 */
function judge(earlier, later, { before, since }, measuresAim) {
  const shotsNeeded = ATTEMPTS_FOR_VERDICT - since.shots;
  if (shotsNeeded > 0) return { verdict: 'tooEarly', shotsNeeded };
  const rise = accuracyOf(since) - accuracyOf(before);
  const lean = rise === 0 ? 'same' : rise > 0 ? 'higher' : 'lower';
  const points = Math.abs(rise) / 2;
  const { finding, cause } = compareFairly(later, earlier, { ...VERDICT_TEST, points });
  if (finding !== lean) {
    return { verdict: 'unchanged', lean, cause: Math.abs(rise) >= STRIKING_POINTS ? cause : null };
  }
  if (!measuresAim && isDownToHeight(later, earlier, points)) {
    return { verdict: 'unchanged', lean, cause: 'targets' };
  }
  return { verdict: (lean === 'higher') === measuresAim ? 'worse' : 'better', lean, cause: null };
}

/** The first drill since the last break that was long enough for a card to lapse. */
function firstOfLatestRun(drills) {
  let first = drills.length - 1;
  while (first > 0 && drills[first].day - drills[first - 1].day < RECENT_DAYS) first -= 1;
  return drills[first];
}

function followUpOf(subject, drills, history) {
  const { attemptsIn, measuresAim } = detectorOf(subject.type);
  const first = firstOfLatestRun(drills);
  const start = history.lastIndexOf(first);
  const { statsFilters } = first.session;
  const evidence = evidenceFor(subject, history.slice(0, start), first.day, statsFilters);
  const { count: before, conditions } = evidence;

  const daysSince = history.slice(start);
  const later = attemptsIn(daysSince, subject.subject);
  const countIn = (part) =>
    measuresAim ? withoutTimeouts(countSide(later, part)) : countSide(later, part);
  const lacks = ({ session }) => missingCondition(session, conditions);
  const counted = later.history.filter((sessionDay) => !lacks(sessionDay));
  const since = countIn(counted);
  const latest = later.history.findLast((sessionDay) => countIn([sessionDay]).shots > 0);
  const needs = latest && lacks(latest);
  return {
    ...subject,
    startedOn: first.day,
    sessionsSince: [...new Set(daysSince.map(({ session }) => session))],
    latestSessionId: latest?.session.id ?? null,
    before,
    since,
    conditions,
    setAside: needs ? { ...countOutcomes(later.history.filter(lacks), later.zones), needs } : null,
    ...judge(evidence.side, { ...later, history: counted }, { before, since }, measuresAim),
  };
}

const startsFollowUp = (session) =>
  session.subjectId !== null &&
  session.endedAt !== null &&
  session.shots.length * 2 >= drillOf(session)?.shotCount;

/**
 * The follow-ups that are open, newest first. If the latest attempts were in other `conditions`,
 * `setAside` counts all such attempts, and says what comparing them `needs`. `closedFollowUps` maps
 * a subject's id to the highest session id when the player closed its card.
 */
export function listFollowUps(history, today, closedFollowUps) {
  const past = withoutFuture(history, today);
  const drills = past.filter(
    ({ session }) =>
      startsFollowUp(session) && Number(session.id) > (closedFollowUps[session.subjectId] ?? 0),
  );
  const bySubject = group(drills, ({ session }) => session.subjectId);
  return SUBJECTS.filter(({ id }) => today - bySubject.get(id)?.at(-1).day < RECENT_DAYS)
    .map((subject) => followUpOf(subject, bySubject.get(subject.id), past))
    .filter(({ before }) => before.shots > 0)
    .sort((a, b) => b.startedOn - a.startedOn || ascending(a.id, b.id));
}

/** The drill for a follow-up whose insight has gone. */
export const drillToRepeat = ({ id, type, subject, before }, profile) =>
  detectorOf(type).planFor({ id, type, subject, detail: { count: before } }, profile, []).ownDrill;

/**
 * What a session for a subject would need for its kicks to be compared with evidence in some
 * `conditions`. Null if they can be, or if it calls no kick that the follow-up would count.
 */
export function conditionToCount({ type, subject }, conditions, session) {
  const { history, zones } = detectorOf(type).attemptsIn([{ session }], subject);
  const called = drillOf(session)?.targetZones;
  const hasAttempts =
    history.length > 0 && (!zones || !called || called.some((zone) => zones.includes(zone)));
  return hasAttempts && conditions.length > 0 ? missingCondition(session, conditions) : null;
}
