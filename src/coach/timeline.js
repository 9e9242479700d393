import { bisector } from 'd3-array';

import { scoreOf } from './tally';

const byDay = bisector((entry) => entry.day);
const built = new WeakMap();

function extend(entries, day, shots, goals, timedOut) {
  if (shots === 0) return;
  const last = entries[entries.length - 1];
  const shotsSoFar = shots + (last?.shotsSoFar ?? 0);
  entries.push({
    day,
    shots,
    goals,
    timedOut,
    shotsSoFar,
    goalsSoFar: goals + (last?.goalsSoFar ?? 0),
  });
}

// All three modes in one walk, so that changing the filter never has to walk the days again.
function buildTimelines({ days }) {
  const timelines = { all: [], normal: [], pressure: [] };
  for (const day of Int32Array.from(days.keys()).sort()) {
    const { shots, goals, timedOut } = scoreOf(days.get(day));
    const pressure = scoreOf(days.get(day), 'pressure');
    extend(timelines.all, day, shots, goals, timedOut);
    extend(
      timelines.normal,
      day,
      shots - pressure.shots,
      goals - pressure.goals,
      timedOut - pressure.timedOut,
    );
    extend(timelines.pressure, day, pressure.shots, pressure.goals, pressure.timedOut);
  }
  return timelines;
}

function timelineOf(digest, mode) {
  if (!built.has(digest)) built.set(digest, buildTimelines(digest));
  return built.get(digest)[mode];
}

/** The days with shots in a mode, with running totals, so any span of days costs two searches. */
export function readTimeline(history, mode) {
  const [older, newest] = [history.older, history.newest].map((part) => timelineOf(part, mode));
  const parts = [older, newest].filter((entries) => entries.length > 0);
  const scoreOn = (day) => ({ day, ...history.scoreOn(day, mode) });

  return {
    firstDay: Math.min(...parts.map((entries) => entries[0].day)),
    lastDay: Math.max(...parts.map((entries) => entries[entries.length - 1].day)),
    dayCount:
      older.length +
      newest.filter(({ day }) => scoreOf(history.older.days.get(day), mode).shots === 0).length,

    /** The score of every day up to and including this one. */
    scoreUpTo(day) {
      const score = { shots: 0, goals: 0 };
      for (const entries of parts) {
        const last = entries[byDay.right(entries, day) - 1];
        score.shots += last?.shotsSoFar ?? 0;
        score.goals += last?.goalsSoFar ?? 0;
      }
      return score;
    },

    /** Each day's score, oldest first. */
    everyDay() {
      if (newest.length === 0) return older;
      const split = byDay.left(older, newest[0].day);
      const lateDays = new Set([...older.slice(split), ...newest].map(({ day }) => day));
      return older.slice(0, split).concat([...lateDays].sort((a, b) => a - b).map(scoreOn));
    },
  };
}
