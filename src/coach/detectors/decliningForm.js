import { daysUpTo } from '../history';
import { accuracyOf } from '../numbers';
import { fisherBelow, withoutWorstDay } from '../significance';
import { countOf, scoreOf, subtractTally } from '../tally';
import { goalsAsHits, lessonForLosses, levelFit } from './common';
import { weakZonesIn } from './weakZone';

const WINDOW = 7;
const NEEDS = 10;
const GAP = 15;
const CLEAR_LEVEL = 0.005;

function look(history, today) {
  const recent = countOf(history.tallyOfDays(daysUpTo(today, WINDOW)));
  const earlier = countOf(history.tallyOfDays(daysUpTo(today - WINDOW, WINDOW)));
  return {
    recent,
    earlier,
    recentNeeded: Math.max(0, NEEDS - recent.shots),
    earlierNeeded: Math.max(0, NEEDS - earlier.shots),
  };
}

// Practising a weak zone lowers accuracy with no loss of form. A zone counts if it is weak now or
// was as these days began.
function weakZoneDrillShots(history, days) {
  const recent = history.tallyOfDays(days);
  const weak = [history.total, subtractTally(history.total, recent)].flatMap(weakZonesIn);
  const zones = [...new Set(weak.map(({ subject }) => subject))];
  return countOf(recent, { zones, drill: true }).shots;
}

export default {
  type: 'declining_form',

  find(history, today) {
    const { recent, earlier, recentNeeded, earlierNeeded } = look(history, today);
    const margin = accuracyOf(earlier) - accuracyOf(recent) - GAP;
    if (recentNeeded > 0 || earlierNeeded > 0 || margin < 0) return [];
    const days = daysUpTo(today, WINDOW);
    const scores = days.map((day) => ({ day, ...history.scoreOn(day) }));
    const clear = fisherBelow(withoutWorstDay(recent, scores, earlier), earlier) <= CLEAR_LEVEL;
    const weakZoneShots = weakZoneDrillShots(history, days);
    return [{ subject: null, recent, earlier, weakZoneShots, margin, clear }];
  },

  watch: look,
  measure: (tally) => goalsAsHits(scoreOf(tally)),
  evidenceSpan: ({ recent }) => recent.shots,
  fit: levelFit,
  lessonFor: ({ recent }) => lessonForLosses(recent),
};
