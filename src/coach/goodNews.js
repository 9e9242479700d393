import { inConditions } from './conditions';
import { lastBelievableDay, splitByDay, withoutFuture } from './history';
import { longestRunOf } from './longestRun';
import { accuracyOf } from './numbers';
import { SHOTS_FOR_A_RECORD, bestSessionOf } from './personalRecords';
import { compareSkill } from './progress';
import { recentPartOf } from './recent';
import { bestDrillResults, drillResultOf } from './stars';

// What a session's summary may praise. A best has to beat the one that the app shows elsewhere, and
// one from the same conditions too: a first session in any conditions has beaten nothing.
// `others` is the rest of the history, and `alike` the part of it in the session's conditions.

const SHORTEST_RUN = 3;
const SESSIONS_FOR_A_USUAL = 3;
const ABOVE_USUAL = { limit: 1.65, points: 10, shotsNeeded: SHOTS_FOR_A_RECORD };

function isBestAtDrill({ session, others, alike }) {
  const result = drillResultOf(session);
  if (!result) return false;
  const bestIn = (history) =>
    bestDrillResults(history.filter((one) => one.session.drillId === session.drillId)).get(
      session.drillId,
    );
  return [alike, others].every((history) => result.goals > bestIn(history)?.goals);
}

function findRunRecord({ history, own, others, alike }) {
  const { goals, day } = longestRunOf(history);
  const isNew =
    alike.length > 0 &&
    goals >= SHORTEST_RUN &&
    day >= own[0].day &&
    goals > longestRunOf(others).goals;
  return isNew && { key: goals > longestRunOf(own).goals ? 'joinedRun' : 'run', goals };
}

function findSessionRecord({ session: { keeper }, own, others, alike }) {
  const score = bestSessionOf(own);
  const isNew = [alike, inConditions(others, { keeper })].every(
    (history) => score?.accuracy > bestSessionOf(history)?.accuracy,
  );
  return isNew && { key: keeper ? 'keeper' : 'empty' };
}

function findUsualBeaten({ own, alike }) {
  const usual = recentPartOf(alike, own[0].day);
  if (usual.length < SESSIONS_FOR_A_USUAL) return null;
  const { finding, plainGap, otherCount } = compareSkill(own, usual, ABOVE_USUAL);
  return finding === 'higher' && plainGap >= ABOVE_USUAL.points ? accuracyOf(otherCount) : null;
}

/**
 * { isBestAtDrill, records, usualBeaten } for a finished session of the history. A record is
 * { key, goals }, and `usualBeaten` is the percent that the session is clearly above, or null.
 */
export function goodNewsOf(wholeHistory, session, today) {
  const own = splitByDay(session);
  const history = withoutFuture(wholeHistory, today);
  const others = history.filter((one) => one.session.id !== session.id);
  const isBelievable = own.at(-1).day <= lastBelievableDay(today);
  const alike = isBelievable ? inConditions(others, session) : [];
  const facts = { session, history, own, others, alike };
  return {
    isBestAtDrill: isBestAtDrill(facts),
    records: [findRunRecord(facts), findSessionRecord(facts)].filter(Boolean),
    usualBeaten: findUsualBeaten(facts),
  };
}
