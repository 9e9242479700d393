import { greatest } from 'd3-array';

import { inConditions } from './conditions';
import { countOutcomes } from './counts';
import { numberOfShots, withoutFuture } from './history';
import { accuracyOf, canBeJudged } from './numbers';
import { readPenaltyRecord } from './penaltyRecord';
import { directionOf } from './zones';

const SHOTS_NEEDED = 20;
const COUNTDOWN_SHOTS_NEEDED = 10;
/** No penalty is certain, so the promise never rounds to 10 in 10. */
const HIGHEST_PROMISE = 94;

const outscores = (one, other) =>
  one.shots >= other.shots && one.goals * other.shots > other.goals * one.shots;

/** The likeliest of some zones, passing over any that another has beaten in as many attempts. */
const bestOf = (zones) =>
  greatest(
    zones.filter((zone) => !zones.some((other) => outscores(other, zone))),
    (a, b) => a.edge - b.edge || a.shots - b.shots,
  );

function countdownScoreOf(record, first) {
  if (record.countdown.shots < COUNTDOWN_SHOTS_NEEDED) return null;
  const isAtZone = canBeJudged(first.countdown);
  const { goals, shots } = (isAtZone ? first : record).countdown;
  return { goals, shots, isAtZone };
}

function chooseFrom(history, today, weakZones) {
  const overall = countOutcomes(history);
  if (overall.shots < SHOTS_NEEDED) return null;
  const record = readPenaltyRecord(history, today);
  const fit = record.zones
    .filter((zone) => canBeJudged(zone) && !weakZones.includes(zone.zone))
    .filter((zone) => zone.goals > 0 && 2 * accuracyOf(zone) >= accuracyOf(overall));
  const choices = ['left', 'right'].flatMap(
    (side) => bestOf(fit.filter(({ zone }) => directionOf(zone) === side)) ?? [],
  );
  const first = bestOf(choices);
  if (!first) return null;
  // Keeper is the switch's default, so only a save shows that someone was in goal.
  const hasMetKeeper = overall.saved > overall.wrongZone;
  const promise = Math.max(0, Math.min(HIGHEST_PROMISE, Math.round(first.chance * 100)));
  return {
    first,
    second: choices.find((choice) => choice !== first) ?? null,
    expected: hasMetKeeper ? promise : null,
    countdown: hasMetKeeper ? countdownScoreOf(record, first) : null,
    isAtEmptyGoal: !history[0].session.keeper,
    fadedShots: record.fadedShots,
  };
}

/**
 * Where to put a penalty that counts. `first` and `second` are { zone, goals, shots, isRecent }, on
 * opposite sides, or null if no zone will do. `expected` is the first's chance in percent, and
 * `countdown` a score under pressure; both are null until a keeper has saved a shot.
 */
export function choosePenalty(history, today, insights = []) {
  const weakZones = insights
    .filter(({ type, strength }) => type === 'weak_zone' && strength !== 'better')
    .map(({ subject }) => subject);
  const past = withoutFuture(history, today);
  const [withKeeper, atEmptyGoal] = [true, false].map((keeper) => inConditions(past, { keeper }));

  const againstKeeper = chooseFrom(withKeeper, today, weakZones);
  if (againstKeeper?.expected && againstKeeper.fadedShots >= SHOTS_NEEDED) return againstKeeper;
  const penalties = [againstKeeper, chooseFrom(atEmptyGoal, today, weakZones)].filter(Boolean);
  if (penalties.length > 0) return greatest(penalties, ({ fadedShots }) => fadedShots);

  const shots = Math.max(numberOfShots(withKeeper), numberOfShots(atEmptyGoal));
  const shotsNeeded = Math.max(0, SHOTS_NEEDED - shots);
  return { first: null, second: null, expected: null, shotsNeeded };
}
