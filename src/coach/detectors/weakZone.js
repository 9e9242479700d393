import { addCounts, countByZone } from '../counts';
import { drillForZone } from '../drills';
import { scoreWithoutTimeouts, shortfallOf, splitByKeeper } from '../likeWithLike';
import { withoutScore } from '../numbers';
import { RECENT_DAYS, recentPartOf } from '../recent';
import { ZONES } from '../zones';
import { compareCounts, gradeGap } from './gap';

const ATTEMPTS_NEEDED = 5;
const GAP = 20;

// A zone that went wrong a month ago shows sooner in five weeks than in eight.
const CLEAR_SPELLS = [
  { days: RECENT_DAYS, shortfall: 3.85 },
  { days: 35, shortfall: 4 },
];

/** Each zone against all shots, its own included, in the order of ZONES. */
function compareZones(history) {
  const byZone = splitByKeeper(history).map(countByZone);
  const overall = byZone.map(addCounts);
  return ZONES.map((zone) =>
    compareCounts(
      byZone.map((counts) => counts[zone]),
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

  find(history, today) {
    const recent = recentPartOf(history, today);
    const [allTime, lately] = [history, recent].map(compareZones);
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
      isWeak(compareZones(recent)[ZONES.indexOf(zone)]) && isBeyondLuck(recent, today, zone);
    return isClear ? recent : history;
  },

  measure(history, zone) {
    const { goals, shots } = countByZone(history)[zone];
    return { hits: goals, shots };
  },
};
