import { weakMapMemoize } from 'reselect';

import { accuracyOf } from '../numbers';
import { fisherBelow, withoutWorstDay } from '../significance';
import { scoreOf } from '../tally';
import { goalsAsHits, levelFit } from './common';

const NEEDS = 10;
const GAP = 15;
const CLEAR_LEVEL = 0.01;

function look(history) {
  const pressure = scoreOf(history.total, 'pressure');
  const normal = scoreOf(history.total, 'normal');
  return {
    pressure,
    normal,
    pressureNeeded: Math.max(0, NEEDS - pressure.shots),
    normalNeeded: Math.max(0, NEEDS - normal.shots),
  };
}

// A timeout may be a slow walk back to the phone, so it is no evidence of nerves.
const kicked = ({ shots, timedOut }) => shots - timedOut;

// A day cannot be the worst if another had as many kicks and no more goals, which leaves a few.
const poorDaysIn = weakMapMemoize((quarter) => {
  const days = [];
  quarter.forEach((tally, day) => {
    const score = scoreOf(tally, 'pressure');
    if (kicked(score) > 0) days.push({ day, shots: kicked(score), goals: score.goals });
  });
  days.sort((a, b) => b.shots - a.shots || a.goals - b.goals || b.day - a.day);
  const poor = [];
  for (const day of days) if (day.goals < (poor.at(-1)?.goals ?? Infinity)) poor.push(day);
  return poor;
});

export default {
  type: 'pressure_drop',

  find(history) {
    const { pressure, normal, pressureNeeded, normalNeeded } = look(history);
    const margin = accuracyOf(normal) - accuracyOf(pressure) - GAP;
    if (pressureNeeded > 0 || normalNeeded > 0 || margin < 0) return [];
    const days = [...history.quarters.values()].flatMap((quarter) => poorDaysIn(quarter));
    const tested = withoutWorstDay({ ...pressure, shots: kicked(pressure) }, days, normal);
    const clear = fisherBelow(tested, normal) <= CLEAR_LEVEL;
    return [{ subject: null, pressure, normal, margin, clear }];
  },

  watch: look,
  measure: (tally) => goalsAsHits(scoreOf(tally, 'pressure')),
  evidenceSpan: () => null,
  fit: levelFit,
  lessonFor: () => 'building-a-routine',
};
