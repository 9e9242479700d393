import { groups, least, sum } from 'd3-array';

import { splitByConditions, splitHistory } from './conditions';
import { NO_ZONE, addCounts, countAlike, countOutcomes } from './counts';
import { SHOTS_TO_JUDGE, accuracyOf } from './numbers';
import { zonesOf } from './zones';

// The comparison behind every conclusion: a shot is only ever set against shots taken in the same
// conditions. A pair is both sides' counts in one set of conditions, as
// { keeper, pressure, height, session, own, other }.

const BY_CONDITIONS = ['keeper', 'pressure'];

// A shot with no zone timed out, so it is in the plain counts alone, whichever row holds it.
const ROWS = [zonesOf('high'), [NO_ZONE, ...zonesOf('mid')], zonesOf('low')];

/** What a side is said to have, when it has more or less of a factor than the other side. */
const CAUSES = {
  keeper: { more: 'keeper', less: 'emptyGoal' },
  pressure: { more: 'countdown', less: 'noCountdown' },
  height: { more: 'lowerAim', less: 'higherAim' },
};

// Until a player's own sessions say otherwise, good and bad days are taken to double the variance.
const USUAL_DISPERSION = 2;
const USUAL_DISPERSION_SESSIONS = 6;

/** Percents closer than this suggest nothing, so they need no cause. */
export const STRIKING_POINTS = 10;

/** A timeout may be a slow walk back to the phone, so it is no evidence about the kick. */
export const withoutTimeouts = (count) => ({
  ...count,
  shots: count.shots - count.timedOut,
  missed: count.missed - count.timedOut,
  timedOut: 0,
});

/** The count of a side, or of a part of its history. */
export const countSide = ({ history, zones, count = countOutcomes }, part = history) =>
  count(part, zones);

function listPairs(sides, by) {
  const parts = sides.map(({ history }) =>
    by.includes('session') ? splitHistory(history, ({ id }) => id) : splitByConditions(history),
  );
  const rows = by.includes('height') ? ROWS : [null];
  return Object.entries({ ...parts[0], ...parts[1] }).flatMap(([key, [{ session }]]) =>
    rows.map((row, height) => {
      const [own, other] = sides.map(({ zones, count = countAlike }, side) =>
        count(
          parts[side][key] ?? [],
          row?.filter((zone) => zones?.includes(zone) ?? true) ?? zones,
        ),
      );
      return {
        keeper: session.keeper,
        pressure: session.pressure,
        height,
        session: key,
        own,
        other,
      };
    }),
  );
}

const joinPairs = (pairs) => ({
  ...pairs[0],
  own: addCounts(pairs.map(({ own }) => own)),
  other: addCounts(pairs.map(({ other }) => other)),
});

/** The pairs when only `factors` are told apart, less their timeouts and any with an empty side. */
const comparablePairs = (pairs, factors) =>
  groups(pairs, (pair) => factors.map((factor) => pair[factor]).join())
    .map(([, alike]) => joinPairs(alike))
    .map((pair) => ({
      ...pair,
      own: withoutTimeouts(pair.own),
      other: withoutTimeouts(pair.other),
    }))
    .filter(({ own, other }) => own.shots > 0 && other.shots > 0);

const weightOf = ({ own, other }) => (own.shots * other.shots) / (own.shots + other.shots);
const leadOf = ({ own, other }) => own.goals / own.shots - other.goals / other.shots;
const wholeGapOf = ({ own, other }) => accuracyOf(own) - accuracyOf(other);
const goalsAhead = (pairs) => sum(pairs, (pair) => weightOf(pair) * leadOf(pair));

/** In points. If the mix hardly matters it is the plain gap, so that rounding is never a cause. */
function gapOf(pairs, shotsNeeded) {
  const all = joinPairs(pairs);
  if (Math.min(all.own.shots, all.other.shots) < shotsNeeded) return null;
  const fairLead = goalsAhead(pairs) / sum(pairs, weightOf);
  return Math.abs(fairLead - leadOf(all)) < 0.01 ? wholeGapOf(all) : Math.round(100 * fairLead);
}

/** The Mantel–Haenszel test, with a continuity correction. */
function standardErrorsOf(pairs) {
  const variance = sum(pairs, ({ own, other }) => {
    const shots = own.shots + other.shots;
    const rate = (own.goals + other.goals) / shots;
    return (own.shots * other.shots * rate * (1 - rate)) / (shots - 1);
  });
  const ahead = goalsAhead(pairs);
  return Math.abs(ahead) > 0.5 ? (ahead - Math.sign(ahead) / 2) / Math.sqrt(variance) : 0;
}

/** How many times more like sessions vary than luck alone would make them, by Pearson's measure. */
function dispersionOf(sides) {
  let squares = USUAL_DISPERSION * USUAL_DISPERSION_SESSIONS;
  let freedom = USUAL_DISPERSION_SESSIONS;
  for (const side of sides) {
    for (const alike of Object.values(splitByConditions(side.history))) {
      const scores = alike
        .map((sessionDay) => withoutTimeouts(countSide(side, [sessionDay])))
        .filter(({ shots }) => shots > 0);
      const rate = sum(scores, ({ goals }) => goals) / sum(scores, ({ shots }) => shots);
      if (!(rate > 0 && rate < 1)) continue;
      squares +=
        sum(scores, ({ goals, shots }) => (goals - shots * rate) ** 2 / shots) /
        (rate * (1 - rate));
      freedom += scores.length - 1;
    }
  }
  return Math.max(1, squares / freedom);
}

function findCause(pairs, factors, gapLeftBy, points) {
  const all = joinPairs(pairs);
  if (all.own.timedOut + all.other.timedOut > 0 && gapLeftBy([]) < points) return 'timeouts';
  const meanOf = (factor, side) =>
    sum(pairs, (pair) => pair[factor] * pair[side].shots) / all[side].shots;
  const surplusOf = (factor) => meanOf(factor, 'own') - meanOf(factor, 'other');
  const uneven = factors.filter((factor) => Math.abs(surplusOf(factor)) > 0);
  const chief = least(uneven, (factor) => gapLeftBy([factor]));
  return chief ? CAUSES[chief][surplusOf(chief) > 0 ? 'more' : 'less'] : null;
}

/**
 * Sets one side against another. A side is { history, zones }; with no `zones`, all its shots. To
 * compare something other than goals, give it a `count` of its own, like countOutcomes().
 *
 * - `by`: what must be the same for two shots to be compared: any of 'keeper', 'pressure' and
 *   'height', or just 'session'.
 * - `limit` and `points`: the standard errors, and the percentage points, that a finding takes.
 * - `shotsNeeded`: the comparable shots that each side must have.
 * - `allowsForDays`: for sides from different sessions, which good and bad days push apart.
 *
 * It gives `count`, `otherCount` and the `plainGap` between them; the fair `gap`, or null if too
 * few shots compare, and its `z`; the `finding`, 'higher', 'lower' or null; and the `cause` of a
 * plain gap of `points` that the fair one falls short of, which is 'timeouts' or one of CAUSES.
 */
export function compareFairly(own, other, options = {}) {
  const { by = BY_CONDITIONS, limit = Infinity, shotsNeeded = SHOTS_TO_JUDGE } = options;
  const points = options.points || 1;
  const sides = [own, other];
  const pairs = listPairs(sides, by);
  const fairPairs = comparablePairs(pairs, by);
  const factors = by.includes('session') ? BY_CONDITIONS : by;

  const all = joinPairs(pairs);
  const plainGap = all.own.shots > 0 && all.other.shots > 0 ? wholeGapOf(all) : null;
  const gap = gapOf(fairPairs, shotsNeeded);
  const dispersion = options.allowsForDays ? dispersionOf(sides) : 1;
  const z = standardErrorsOf(fairPairs) / Math.sqrt(dispersion);
  const isFound = Math.abs(z) >= limit && gap * Math.sign(z) >= points;

  const way = Math.sign(plainGap);
  const gapLeftBy = (some) => way * gapOf(comparablePairs(pairs, some), shotsNeeded);
  const isMisleading = way * plainGap >= points && way * gap < points;
  return {
    count: all.own,
    otherCount: all.other,
    plainGap,
    gap,
    z,
    finding: isFound ? (z > 0 ? 'higher' : 'lower') : null,
    cause: isMisleading ? findCause(pairs, factors, gapLeftBy, points) : null,
  };
}

/** Whether a gap falls short of `points` once each height is compared only with itself. */
export function isDownToHeight(own, other, points) {
  const { gap, cause } = compareFairly(own, other, { by: [...BY_CONDITIONS, 'height'], points });
  return gap !== null && Object.values(CAUSES.height).includes(cause);
}
