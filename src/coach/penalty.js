import { countByZone, countZones } from './counts';
import { numberOfShots, withoutFuture } from './history';
import { splitByKeeper } from './likeWithLike';
import { recentPartOf } from './recent';
import { ZONES, directionOf, heightOf, zonesOf } from './zones';

const SHOTS_NEEDED = 20;
const RECENT_SHOTS_NEEDED = 30;
const ATTEMPTS_NEEDED = 5;

// A zone's own shots count for half once it has this many, and likewise a row's or a column's.
const WEIGHT_IN_SHOTS = 40;

const SIDE_ZONES = ZONES.filter((zone) => directionOf(zone) !== 'center');

const pulledTowards = (rate, { goals, shots }, weight) =>
  (goals + rate * weight) / (shots + weight);

/** A zone's chance of a goal, pulled towards its row, its column and the player's overall rate. */
function chanceAt(zone, byZone) {
  // Laplace's rule, so that a perfect record never promises a certain goal.
  const overall = pulledTowards(0.5, countZones(byZone, ZONES), 2);
  const edgeOf = (band) =>
    pulledTowards(overall, countZones(byZone, zonesOf(band)), WEIGHT_IN_SHOTS) - overall;
  const fromBands = overall + edgeOf(heightOf(zone)) + edgeOf(directionOf(zone));
  return pulledTowards(Math.min(1, Math.max(0, fromBands)), byZone[zone], WEIGHT_IN_SHOTS);
}

function chooseFrom(history, against, isRecent) {
  const byZone = countByZone(history);
  const ranked = (against === 'keeper' ? ZONES : SIDE_ZONES)
    .map((zone) => ({ zone, goals: byZone[zone].goals, shots: byZone[zone].shots }))
    .filter(({ goals, shots }) => shots >= ATTEMPTS_NEEDED && goals > 0)
    .map((choice) => ({ ...choice, chance: chanceAt(choice.zone, byZone) }))
    .sort((a, b) => b.chance - a.chance || b.shots - a.shots || a.zone - b.zone);
  if (ranked.length === 0) return null;
  const [first] = ranked;
  return {
    first,
    second: ranked.find(({ zone }) => directionOf(zone) !== directionOf(first.zone)) ?? null,
    expected: against === 'keeper' ? Math.round(first.chance * 100) : null,
    against,
    isRecent,
    shots: numberOfShots(history),
    shotsNeeded: 0,
  };
}

function chooseAgainst(against, history, today) {
  const recent = recentPartOf(history, today);
  return (
    (numberOfShots(recent) >= RECENT_SHOTS_NEEDED ? chooseFrom(recent, against, true) : null) ??
    (numberOfShots(history) >= SHOTS_NEEDED ? chooseFrom(history, against, false) : null)
  );
}

/**
 * Where to put a penalty that counts: { first, second, expected, against, isRecent, shots,
 * shotsNeeded }. A choice is { zone, goals, shots }, or null if no zone qualifies. `expected` is the
 * first choice's chance in percent, and null at an empty goal, which says little about a keeper.
 */
export function choosePenalty(history, today) {
  const [withKeeper, atEmptyGoal] = splitByKeeper(withoutFuture(history, today));
  const penalty =
    chooseAgainst('keeper', withKeeper, today) ?? chooseAgainst('empty', atEmptyGoal, today);
  if (penalty) return penalty;
  const [keeperShots, emptyGoalShots] = [withKeeper, atEmptyGoal].map(numberOfShots);
  const shots = Math.max(keeperShots, emptyGoalShots);
  return {
    first: null,
    second: null,
    expected: null,
    against: emptyGoalShots > keeperShots ? 'empty' : 'keeper',
    isRecent: false,
    shots,
    shotsNeeded: Math.max(0, SHOTS_NEEDED - shots),
  };
}
