import { weakMapMemoize } from 'reselect';
import { bisectRight, sort } from 'd3-array';

import { scoreOf } from './tally';

// A line holds the days that have shots in a mode, in order. `shots` and `goals` are running
// totals: each starts at 0, for before the first day.
const emptyLine = () => ({ days: [], shots: [0], goals: [0] });

function extend(line, day, shots, goals) {
  if (shots === 0) return;
  const last = line.days.length;
  line.days.push(day);
  line.shots.push(line.shots[last] + shots);
  line.goals.push(line.goals[last] + goals);
}

// All three modes in one walk, so that changing the filter never has to walk the days again.
const linesOf = weakMapMemoize((quarter) => {
  const lines = { all: emptyLine(), normal: emptyLine(), pressure: emptyLine() };
  sort(quarter.keys()).forEach((day) => {
    const normal = scoreOf(quarter.get(day), 'normal');
    const pressure = scoreOf(quarter.get(day), 'pressure');
    extend(lines.all, day, normal.shots + pressure.shots, normal.goals + pressure.goals);
    extend(lines.normal, day, normal.shots, normal.goals);
    extend(lines.pressure, day, pressure.shots, pressure.goals);
  });
  return lines;
});

/** Works out a digest's lines now, so that no screen waits for years of them later. */
export const prepareTimeline = ({ quarters }) => quarters.forEach((quarter) => linesOf(quarter));

/** The days with shots in a mode, with running totals, so any span of days costs a few searches. */
export function readTimeline({ quarters }, mode) {
  const lines = [];
  // A line of the lines, with each quarter's score on its first day.
  const whole = emptyLine();
  let dayCount = 0;
  for (const number of sort(quarters.keys())) {
    const line = linesOf(quarters.get(number))[mode];
    const { length } = line.days;
    if (length > 0) lines.push(line);
    extend(whole, line.days[0], line.shots[length], line.goals[length]);
    dayCount += length;
  }

  return {
    firstDay: whole.days[0],
    lastDay: lines.at(-1)?.days.at(-1),
    dayCount,
    everyDay: () => lines.flatMap(({ days }) => days),

    /** The score of every day up to and including this one. */
    scoreUpTo(day) {
      const index = Math.max(0, bisectRight(whole.days, day) - 1);
      const { days, shots, goals } = lines[index];
      const within = bisectRight(days, day);
      return {
        shots: whole.shots[index] + shots[within],
        goals: whole.goals[index] + goals[within],
      };
    },
  };
}
