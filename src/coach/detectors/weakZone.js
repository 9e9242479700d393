import { addCounts, countByZone } from '../counts';
import { drillForZone } from '../drills';
import { compareFairly } from '../fairComparison';
import { KICKS_A_STEP, climbLadder } from '../ladder';
import { SHOTS_TO_JUDGE, accuracyOf } from '../numbers';
import { RECENT_DAYS, recentPartOf } from '../recent';
import { ZONES, isHigher } from '../zones';
import { gapBetween } from './gap';
import { gradeGap } from './strength';

const RULE = { points: 20, shotsNeeded: SHOTS_TO_JUDGE };

// A zone that went wrong a month ago shows sooner in five weeks than in eight.
const CLEAR_SPELLS = [
  { days: RECENT_DAYS, limit: 3.8 },
  { days: 35, limit: 4 },
];

const attemptsIn = (history, zone) => ({ history, zones: [zone] });
const restOf = (history, zone) => ({ history, zones: ZONES.filter((other) => other !== zone) });

/** Gives a zone's gap from all shots, its own included. One count rules most zones out. */
function gapsIn(history) {
  const byZone = countByZone(history);
  const highest = accuracyOf(addCounts(byZone)) - RULE.points;
  return (zone) =>
    byZone[zone].shots > 0 && accuracyOf(byZone[zone]) <= highest
      ? gapBetween(attemptsIn(history, zone), { history }, RULE)
      : null;
}

// A zone is set against the other shots of the same session, so a bad day cannot count against it.
// Nor can one drill's kicks.
const isBeyondLuck = (history, today, zone) =>
  CLEAR_SPELLS.some(({ days, limit }) => {
    const spell = recentPartOf(history, today, days);
    const test = { by: ['session'], limit, shotsNeeded: KICKS_A_STEP + 1 };
    return compareFairly(attemptsIn(spell, zone), restOf(spell, zone), test).finding === 'lower';
  });

function find(history, today, zones = ZONES) {
  const [gapOf, recentGapOf] = [history, recentPartOf(history, today)].map(gapsIn);
  return zones.flatMap((zone) => {
    const [allTime, lately] = [gapOf(zone), recentGapOf(zone)];
    const clear = lately && isBeyondLuck(history, today, zone) ? lately : null;
    if (!allTime && !clear) return [];
    const [attempts, rest] = [attemptsIn(history, zone), restOf(history, zone)];
    return { subject: zone, ...gradeGap({ attempts, rest, rule: RULE, allTime, clear }, today) };
  });
}

export default {
  type: 'weak_zone',
  subjects: ZONES,
  measuresAim: false,
  find,
  attemptsIn,

  evidenceIn: (history, today, zone) =>
    find(history, today, [zone])[0]?.evidence ?? attemptsIn(history, zone),

  planFor({ id, subject, strength, detail }, profile, sessionsSince) {
    const hasLadder =
      strength !== 'better' && drillForZone(subject, detail.count, profile).cures === 'misses';
    const ladder = hasLadder ? climbLadder(subject, id, sessionsSince) : null;
    const step = ladder?.step ?? subject;
    return {
      ladder,
      ownDrill: drillForZone(step, detail.count, profile),
      isAddressedBy: ({ cures, pressure, fixes, goals, targetZones }) =>
        !cures &&
        !pressure &&
        (fixes.includes('weak_zone') || goals.includes(profile.goal)) &&
        targetZones.includes(step) &&
        !targetZones.some((zone) => isHigher(zone, step)),
    };
  },
};
