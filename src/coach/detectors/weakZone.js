import { addCounts, countByZone } from '../counts';
import { drillForZone } from '../drills';
import { countByConditions, scoreWithoutTimeouts, shortfallOf } from '../likeWithLike';
import { withoutScore } from '../numbers';
import { RECENT_DAYS, recentPartOf } from '../recent';
import { ZONES } from '../zones';
import { compareCounts, gradeGap } from './gap';

const ATTEMPTS_NEEDED = 5;
const GAP = 20;

// A zone that went wrong a month ago shows sooner in five weeks than in eight.
const CLEAR_SPELLS = [
  { days: RECENT_DAYS, shortfall: 3.8 },
  { days: 35, shortfall: 4 },
];

/** Each zone against all shots, its own included, in the order of ZONES. */
function compareZones(byConditions) {
  const overall = byConditions.map((byMode) => addCounts(byMode.flat()));
  return ZONES.map((zone) =>
    compareCounts(
      byConditions.map((byMode) => addCounts(byMode.map((byZone) => byZone[zone]))),
      overall,
      GAP,
    ),
  );
}

const isWeak = ({ count, margin }) => count.shots >= ATTEMPTS_NEEDED && margin >= 0;

// A zone is set against the other shots of the same session, so a bad day cannot count against it.
const isBeyondLuck = (history, today, zone) =>
  CLEAR_SPELLS.some(({ days, shortfall }) => {
    const pairs = recentPartOf(history, today, days).map((sessionDay) => {
      const atZone = scoreWithoutTimeouts([sessionDay], zone);
      return [atZone, withoutScore(scoreWithoutTimeouts([sessionDay]), atZone)];
    });
    return shortfallOf(pairs) >= shortfall;
  });

export default {
  type: 'weak_zone',
  subjects: ZONES,
  measuresAim: false,

  find(history, today, counts) {
    const recent = recentPartOf(history, today);
    const [allTime, lately] = [counts, countByConditions(recent)].map(compareZones);
    return ZONES.flatMap((zone, index) => {
      const isClear = isWeak(lately[index]) && isBeyondLuck(recent, today, zone);
      if (!isClear && !isWeak(allTime[index])) return [];
      return { subject: zone, ...gradeGap(allTime[index], lately[index], isClear) };
    });
  },

  drillFor: ({ subject, detail }, profile) => drillForZone(subject, detail.count, profile),

  evidenceIn(history, today, zone) {
    const recent = recentPartOf(history, today);
    const isClear =
      isWeak(compareZones(countByConditions(recent))[ZONES.indexOf(zone)]) &&
      isBeyondLuck(recent, today, zone);
    return isClear ? recent : history;
  },

  measure(history, zone) {
    const { goals, shots } = countByZone(history)[zone];
    return { hits: goals, shots };
  },
};
