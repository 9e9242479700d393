import { greatest, least } from 'd3-array';

import { compareFairly } from '../fairComparison';
import { canBeJudged } from '../numbers';
import { ZONES } from '../zones';

// `shown` is a countFiltered(), and `insights` are those on Insights, which ignore the filters.

export const insightAt = (insights, zone) =>
  insights.find(({ type, subject }) => type === 'weak_zone' && subject === zone);

export const isMended = (insights, zone) => insightAt(insights, zone)?.strength === 'better';

export const zonesOutside = (zones) => ZONES.filter((zone) => !zones.includes(zone));

/** Some `zones` of a history against its `others`. */
export const compareZones = (history, zones, others, options) =>
  compareFairly({ history, zones }, { history, zones: others }, options);

/**
 * The zones that score most and least, among those with enough shots. Its `kind` is 'ranked', or
 * 'tooFew', or 'unclear' if conditions explain their gap. More shots break a tie. A zone whose card
 * says otherwise is not named.
 */
export function rankZones({ history, zones }, insights) {
  const judged = zones.filter(canBeJudged);
  if (judged.length < 2) return { kind: 'tooFew' };
  const best = greatest(judged, (a, b) => a.accuracy - b.accuracy || a.shots - b.shots);
  const weakest = least(judged, (a, b) => a.accuracy - b.accuracy || b.shots - a.shots);
  const { gap, plainGap } = compareZones(history, [best.zone], [weakest.zone]);
  const isBestInDoubt = insightAt(insights, best.zone) && !isMended(insights, best.zone);
  if (!(plainGap > 0 && gap * 2 > plainGap) || isBestInDoubt) return { kind: 'unclear' };
  return isMended(insights, weakest.zone)
    ? { kind: 'bestOnly', best: best.zone }
    : { kind: 'ranked', best: best.zone, weakest: weakest.zone };
}

/**
 * Of some `zones` of a summary, the one that is most goals short of the rate of the `usual` history
 * in the same conditions, with those `goalsShort`. Null if none with enough shots is short.
 */
export function zoneMostShort(history, zones, usual = history) {
  const shortZones = zones.filter(canBeJudged).flatMap((zone) => {
    const { gap, plainGap } = compareFairly({ history, zones: [zone.zone] }, { history: usual });
    // One point can be rounding.
    return gap < -1 && plainGap < 0 ? { ...zone, goalsShort: (-gap * zone.shots) / 100 } : [];
  });
  return greatest(shortZones, ({ goalsShort }) => goalsShort) ?? null;
}
