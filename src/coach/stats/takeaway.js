import { addCounts, lostTo } from '../counts';
import { accuracyOf, percent } from '../numbers';
import { binomialAtLeast, fisherBelow } from '../significance';
import { SHOTS_TO_JUDGE } from './judgedZones';

// Three leans and six costs are looked for, so nine one-sided tests share a 5% chance of a false
// claim (weighted Bonferroni). Left and right get the most: a lean to one side is the common fault.
const LEAN_CHANCES = { left: 0.011, center: 0.004, right: 0.011 };
const COST_CHANCE = 0.004;
// Thousands of shots can prove a difference that is too small to matter.
const SMALLEST_LEAN_PERCENT = 55;
const SMALLEST_COST_POINTS = 5;
const SHOTS_TO_SHOW_A_HABIT = 10;

// A side is tested against the other side, never against a third of the shots: good takers avoid
// the center, and that is no lean. The center is tested against the busier side.
function findLean([left, center, right]) {
  const rivals = [right.shots, Math.max(left.shots, right.shots), left.shots];
  const most = Math.max(left.shots, center.shots, right.shots);
  return [left, center, right].find(
    ({ band, shots }, index) =>
      shots === most &&
      percent(shots, shots + rivals[index]) >= SMALLEST_LEAN_PERCENT &&
      binomialAtLeast(shots, shots + rivals[index]) <= LEAN_CHANCES[band],
  );
}

const restOf = (bars, bar) => addCounts(bars.filter((other) => other !== bar));
const canBeCompared = (bar, rest) => Math.min(bar.shots, rest.shots) >= SHOTS_TO_JUDGE;
const accuracies = (bar, rest) => ({ accuracy: bar.accuracy, elsewhere: accuracyOf(rest) });

/** The bar that most surely scores less than the other two, as a list of one, or none. */
function findCost(bars) {
  return bars
    .map((bar) => ({ bar, rest: restOf(bars, bar) }))
    .filter(({ bar, rest }) => canBeCompared(bar, rest))
    .filter(({ bar, rest }) => accuracyOf(rest) - bar.accuracy >= SMALLEST_COST_POINTS)
    .map((pair) => ({ ...pair, chance: fisherBelow(pair.bar, pair.rest) }))
    .filter(({ chance }) => chance <= COST_CHANCE)
    .sort((a, b) => a.chance - b.chance)
    .slice(0, 1)
    .map(({ bar, rest }) => ({ band: bar.band, ...accuracies(bar, rest), cause: lostTo(bar) }));
}

/** What keeperView() amounts to: 'predictable', 'mixed', 'noZones', 'tooFew' or 'fewZones'. */
export function keeperVerdictOf({ isPredictable, directions, hits, shotsNeeded }) {
  if (isPredictable) return 'predictable';
  if (hits === 0) return 'noZones';
  if (shotsNeeded > 0) return 'tooFew';
  // Shots with no zone can keep a one-sided run under the limit, and that is not a mixed one.
  return hits * 3 < directions.filter(Boolean).length * 2 ? 'mixed' : 'fewZones';
}

/** How the chart's lean, or the lack of one, stands to the coach's view of the last shots. */
function kindOfHabit(lean, { directions, zonedShots }, view) {
  const verdict = keeperVerdictOf(view);
  const showsLastShots = directions.every(
    ({ band, shots }) => shots === view.directions.filter((last) => last === band).length,
  );
  if (verdict === 'predictable' && lean?.band !== view.direction) {
    if (lean) return 'leanButOtherWayLately';
    return showsLastShots ? 'predictableButMaybeLuck' : 'noLeanButPredictableLately';
  }
  if (!lean) return zonedShots < SHOTS_TO_SHOW_A_HABIT ? 'tooFew' : 'noLean';
  if (verdict !== 'mixed') return 'lean';
  return showsLastShots ? 'leanButNotPredictable' : 'leanButMixedLately';
}

/**
 * What is worth saying about a spreadOf(), beside the keeperView() that Home's insight comes from.
 * `habit` is about where shots go, and is null if only the `costs` are worth telling: at most one
 * direction and one height. A lean that is not among the costs has its `accuracies` told instead.
 */
export function takeawayOf(spread, view) {
  const { directions, heights, zonedShots } = spread;
  const lean = findLean(directions);
  const costs = [...findCost(directions), ...findCost(heights)];
  const kind = kindOfHabit(lean, spread, view);
  if (costs.length > 0 && kind === 'noLean') return { habit: null, costs };

  const habit = { kind, shots: zonedShots, band: lean?.band ?? null, hits: lean?.shots ?? null };
  const rest = lean && restOf(directions, lean);
  const tellsAccuracies = kind === 'lean' && costs.length === 0 && canBeCompared(lean, rest);
  return {
    habit: { ...habit, accuracies: tellsAccuracies ? accuracies(lean, rest) : null },
    costs,
  };
}
