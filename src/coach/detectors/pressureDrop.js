import { transpose } from 'd3-array';

import { addCounts, scoreOf } from '../counts';
import { drillForLevel } from '../drills';
import {
  countByConditions,
  shortfallBetweenSessions,
  splitByKeeper,
  splitByPressure,
} from '../likeWithLike';
import { recentPartOf } from '../recent';
import { compareCounts, compareHistories, gradeGap } from './gap';

const SHOTS_NEEDED = 10;
const GAP = 15;
const CLEAR_SHORTFALL = 2.9;

const compareModes = (byConditions) =>
  compareCounts(...transpose(byConditions.map((byMode) => byMode.map(addCounts))), GAP);

const compare = (history) => compareModes(countByConditions(history));

const hasDrop = ({ count, usual, margin }) =>
  count.shots >= SHOTS_NEEDED && usual.shots >= SHOTS_NEEDED && margin >= 0;

const isClear = (recent) =>
  hasDrop(compare(recent)) &&
  shortfallBetweenSessions(splitByKeeper(recent).map(splitByPressure)) >= CLEAR_SHORTFALL;

// A player who has lately trained only under the countdown is set against their older normal shots.
function compareLately(history, recent) {
  const lately = compare(recent);
  if (lately.usual.shots >= SHOTS_NEEDED) return lately;
  const [underPressure] = splitByPressure(recent);
  const [, normal] = splitByPressure(history);
  return compareHistories(underPressure, normal, GAP);
}

export default {
  type: 'pressure_drop',
  subjects: [null],
  measuresAim: false,

  find(history, today, counts) {
    const allTime = compareModes(counts);
    if (!hasDrop(allTime)) return [];
    const recent = recentPartOf(history, today);
    return [
      { subject: null, ...gradeGap(allTime, compareLately(history, recent), isClear(recent)) },
    ];
  },

  drillFor: (_pattern, profile) => drillForLevel('pressure_drop', profile),

  evidenceIn(history, today) {
    const recent = recentPartOf(history, today);
    return isClear(recent) ? recent : history;
  },

  measure(history) {
    const [underPressure] = splitByPressure(history);
    const { goals, shots } = scoreOf(underPressure);
    return { hits: goals, shots };
  },
};
