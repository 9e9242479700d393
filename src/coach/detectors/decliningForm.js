import { zip } from 'd3-array';

import { scoreOf } from '../counts';
import { drillForLevel } from '../drills';
import { inLastDays } from '../history';
import { shortfallBetweenSessions, splitByConditions } from '../likeWithLike';
import { RECENT_DAYS } from '../recent';
import { compareHistories } from './gap';

const WEEK = 7;
const SHOTS_NEEDED = 10;
const GAP = 15;
const CLEAR_SHORTFALL = 3.7;

function shortfallOfLastDays(history, today, days) {
  const dip = inLastDays(history, today, days);
  const earlier = inLastDays(history, today - days, RECENT_DAYS - days);
  return shortfallBetweenSessions(zip(splitByConditions(dip), splitByConditions(earlier)));
}

export default {
  type: 'declining_form',
  subjects: [null],
  measuresAim: false,

  find(history, today) {
    const weeks = [today, today - WEEK].map((lastDay) => inLastDays(history, lastDay, WEEK));
    const gap = compareHistories(...weeks, GAP);
    if (Math.min(gap.count.shots, gap.usual.shots) < SHOTS_NEEDED || gap.margin < 0) return [];
    const isClear =
      gap.cause === null && shortfallOfLastDays(history, today, WEEK) >= CLEAR_SHORTFALL;
    return [{ subject: null, strength: isClear ? 'clear' : 'early', ...gap }];
  },

  drillFor: (_pattern, profile) => drillForLevel('declining_form', profile),

  evidenceIn: (history, today) => inLastDays(history, today, WEEK),

  measure(history) {
    const { goals, shots } = scoreOf(history);
    return { hits: goals, shots };
  },
};
