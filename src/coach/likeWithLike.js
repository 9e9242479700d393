import { sum } from 'd3-array';

import { countByZone } from './counts';

// Comparisons in which a shot is only ever set against shots taken in the same conditions.
// A score is { goals, shots }.

// Until a player's own sessions say otherwise, good and bad days are taken to double the variance.
const USUAL_SPREAD = 2;
const USUAL_SPREAD_SESSIONS = 6;

/** A history in two parts: against a keeper, and at an empty goal. */
export const splitByKeeper = (history) =>
  [true, false].map((keeper) => history.filter(({ session }) => session.keeper === keeper));

/** A history in two parts: under the countdown, and without it. */
export const splitByPressure = (history) =>
  [true, false].map((pressure) => history.filter(({ session }) => session.pressure === pressure));

export const splitByConditions = (history) => splitByKeeper(history).flatMap(splitByPressure);

/** countByZone() of each part: [against a keeper, at an empty goal], each [pressure, normal]. */
export const countByConditions = (history) =>
  splitByKeeper(history).map((part) => splitByPressure(part).map(countByZone));

/** A timeout may be a slow walk back to the phone, so it is no evidence about the kick. */
export function scoreWithoutTimeouts(history, zone = null) {
  const score = { goals: 0, shots: 0 };
  for (const { shots } of history) {
    for (let index = 0; index < shots.length; index += 1) {
      const shot = shots[index];
      if (shot.timedOut || (zone !== null && shot.zone !== zone)) continue;
      score.shots += 1;
      if (shot.outcome === 'goal') score.goals += 1;
    }
  }
  return score;
}

/**
 * By how many standard errors the first score of each pair falls short of the second, over all the
 * pairs: the Mantel–Haenszel test, with a continuity correction.
 */
export function shortfallOf(pairs) {
  let goalsShort = 0;
  let variance = 0;
  for (const [part, rest] of pairs) {
    if (part.shots === 0 || rest.shots === 0) continue;
    const shots = part.shots + rest.shots;
    const rate = (part.goals + rest.goals) / shots;
    goalsShort += part.shots * rate - part.goals;
    variance += (part.shots * rest.shots * rate * (1 - rate)) / (shots - 1);
  }
  return variance === 0 ? 0 : (goalsShort - 0.5) / Math.sqrt(variance);
}

/**
 * How many times more the sessions within each of `groups` vary than luck alone would make them:
 * Pearson's dispersion, and never under 1.
 */
function spreadOf(groups) {
  let squares = USUAL_SPREAD * USUAL_SPREAD_SESSIONS;
  let freedom = USUAL_SPREAD_SESSIONS;
  for (const group of groups) {
    const scores = group
      .map((sessionDay) => scoreWithoutTimeouts([sessionDay]))
      .filter(({ shots }) => shots > 0);
    const rate = sum(scores, ({ goals }) => goals) / sum(scores, ({ shots }) => shots);
    if (!(rate > 0 && rate < 1)) continue;
    squares += sum(
      scores,
      ({ goals, shots }) => (goals - shots * rate) ** 2 / (shots * rate * (1 - rate)),
    );
    freedom += scores.length - 1;
  }
  return Math.max(1, squares / freedom);
}

/** shortfallOf() for pairs of histories, allowing for the player's own good and bad days. */
export function shortfallBetweenSessions(pairs) {
  const scores = pairs.map((pair) => pair.map((history) => scoreWithoutTimeouts(history)));
  return shortfallOf(scores) / Math.sqrt(spreadOf(pairs.flat()));
}
