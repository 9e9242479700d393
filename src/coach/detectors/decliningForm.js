import { zip } from 'd3-array';

import { scoreOf } from '../counts';
import { drillForLevel } from '../drills';
import { numberOfShots, inLastDays } from '../history';
import { shortfallBetweenSessions, splitByConditions } from '../likeWithLike';
import { RECENT_DAYS } from '../recent';
import { compareHistories } from './gap';

const WEEK = 7;
const SHOTS_NEEDED = 10;
const GAP = 15;

// A slump that began just over a week ago shows better in ten days than in seven.
const CLEAR_DIPS = [
  { days: WEEK, shortfall: 3.9 },
  { days: 10, shortfall: 3.35 },
];

const isBeyondLuck = (history, today) =>
  CLEAR_DIPS.some(({ days, shortfall }) => {
    const dip = inLastDays(history, today, days);
    const earlier = inLastDays(history, today - days, RECENT_DAYS - days);
    const pairs = zip(splitByConditions(dip), splitByConditions(earlier));
    return shortfallBetweenSessions(pairs) >= shortfall;
  });

export default {
  type: 'declining_form',
  subjects: [null],
  measuresAim: false,

  find(history, today) {
    const weeks = [today, today - WEEK].map((lastDay) => inLastDays(history, lastDay, WEEK));
    const gap = compareHistories(...weeks, GAP);
    if (Math.min(gap.count.shots, gap.usual.shots) < SHOTS_NEEDED || gap.margin < 0) return [];
    const isClear = gap.cause === null && isBeyondLuck(history, today);
    const drillShots = numberOfShots(weeks[0].filter(({ session }) => session.drillId !== null));
    return [{ subject: null, strength: isClear ? 'clear' : 'early', ...gap, drillShots }];
  },

  drillFor: (_pattern, profile) => drillForLevel('declining_form', profile),

  evidenceIn: (history, today) => inLastDays(history, today, WEEK),

  measure(history) {
    const { goals, shots } = scoreOf(history);
    return { hits: goals, shots };
  },
};
