import { greatest } from 'd3-array';

import { addCounts } from '../counts';
import { STRIKING_POINTS } from '../fairComparison';
import { accuracyOf, canBeJudged } from '../numbers';
import { recentPartOf } from '../recent';
import { DIRECTIONS, zonesOf } from '../zones';
import { chiefLossOf } from './barDrill';
import { compareZones, insightAt, isMended, zoneMostShort, zonesOutside } from './judgedZones';

// Each of six bars is tested at p = 0.004, and one zone of nine at 0.001.
const BAND_LIMIT = 2.65;
const ZONE_LIMIT = 3.1;
// Thousands of shots can prove a difference that is too small to matter.
const POINTS = 5;

/**
 * Whether a comparison finds a cost that the plain percents do not overstate, and that the last eight
 * weeks have not left behind. `compare(history)` makes it.
 */
function findLastingCost(compare, history, today) {
  const comparison = compare(history);
  const { finding, gap, plainGap } = comparison;
  const isCost = finding === 'lower' && -plainGap >= POINTS && gap * 2 <= plainGap;
  const gapLately = isCost ? compare(recentPartOf(history, today)).gap : null;
  return { ...comparison, isCost: isCost && (gapLately === null || gapLately * 2 <= gap) };
}

function judgeBar(bar, { history }, today) {
  const zones = zonesOf(bar.band);
  // A side must not take the blame for being aimed higher.
  const by = ['keeper', 'pressure', ...(DIRECTIONS.includes(bar.band) ? ['height'] : [])];
  const compare = (part, some = zones) =>
    compareZones(part, some, zonesOutside(zones), { by, limit: BAND_LIMIT, points: POINTS });
  return { bar, compare, ...findLastingCost(compare, history, today) };
}

/** A bar's own cost shows without its worst zone too, and has no zone that beats the other bars. */
function isDownToOneZone({ bar, compare, gap, otherCount }, worst, history) {
  const others = bar.zones.filter(({ zone }) => zone !== worst.zone);
  const left = compare(
    history,
    others.map(({ zone }) => zone),
  );
  const isShared = left.gap !== null && left.gap * 2 <= gap && left.z <= -1;
  return (
    !isShared || others.some((one) => canBeJudged(one) && one.accuracy > accuracyOf(otherCount))
  );
}

function costOfZone(zone, shown, today, insights) {
  const insight = insightAt(insights, zone.zone);
  if (isMended(insights, zone.zone) || insight?.detail.cause) return null;
  const test = { limit: ZONE_LIMIT, points: POINTS };
  const compare = (part) => compareZones(part, [zone.zone], zonesOutside([zone.zone]), test);
  const { isCost, gap } = findLastingCost(compare, shown.history, today);
  if (!isCost) return null;
  const goalsLost = Math.round((-gap * zone.shots) / 100);
  return {
    zone: zone.zone,
    goalsLost,
    isEarly: insight?.strength === 'early',
    loss: chiefLossOf(zone),
  };
}

function costOfBar(judged, shown, insights) {
  const { bar, gap } = judged;
  const worst = zoneMostShort(shown.history, bar.zones);
  if (!worst || isMended(insights, worst.zone) || isDownToOneZone(judged, worst, shown.history)) {
    return null;
  }
  const rest = addCounts(zonesOutside(zonesOf(bar.band)).map((zone) => shown.zones[zone - 1]));
  return {
    band: bar.band,
    goalsLost: (-gap * bar.shots) / 100,
    accuracy: bar.accuracy,
    elsewhere: accuracyOf(rest),
    loss: chiefLossOf(bar),
  };
}

/**
 * What in a spreadOf() loses the most goals beyond luck: a `band`, with its `accuracy` and that
 * `elsewhere`, or a `zone`. Failing that, the `cause` of a striking gap between the bars, or null.
 */
export function findCost({ directions, heights, shown }, today, insights) {
  const bars = [...directions, ...heights]
    .filter(canBeJudged)
    .map((bar) => judgeBar(bar, shown, today));
  const barCosts = bars
    .filter(({ isCost }) => isCost)
    .flatMap((bar) => costOfBar(bar, shown, insights) ?? []);
  if (barCosts.length > 0) return greatest(barCosts, ({ goalsLost }) => goalsLost);

  const worst = zoneMostShort(shown.history, shown.zones);
  const zoneCost = worst && costOfZone(worst, shown, today, insights);
  if (zoneCost) return zoneCost;

  const explained = bars.find(({ cause, plainGap }) => cause && -plainGap >= STRIKING_POINTS);
  return explained ? { cause: explained.cause } : null;
}
