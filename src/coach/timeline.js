import { bisector } from 'd3-array';

import { scoreOf } from './tally';

const byDay = bisector((entry) => entry.day);
const built = new WeakMap();

function buildTimeline(digest, mode) {
  const entries = [];
  digest.days.forEach((tally, day) => {
    const { shots, goals, timedOut } = scoreOf(tally, mode);
    if (shots > 0) entries.push({ day, shots, goals, timedOut, shotsSoFar: 0, goalsSoFar: 0 });
  });
  entries.sort((a, b) => a.day - b.day);
  entries.forEach((entry, index) => {
    entry.shotsSoFar = entry.shots + (entries[index - 1]?.shotsSoFar ?? 0);
    entry.goalsSoFar = entry.goals + (entries[index - 1]?.goalsSoFar ?? 0);
  });
  return entries;
}

function timelineOf(digest, mode) {
  if (!built.has(digest)) built.set(digest, {});
  return (built.get(digest)[mode] ??= buildTimeline(digest, mode));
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
