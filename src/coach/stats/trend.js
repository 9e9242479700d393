import { daysUpTo } from './history';
import { accuracyOf, withoutScore } from './numbers';
import { readTimeline } from './timeline';

const MOST_POINTS = 60;

const toPoint = ({ day, shots, goals }) => ({
  day,
  shots,
  goals,
  accuracy: accuracyOf({ shots, goals }),
});

// Groups of whole weeks that end on the last day with shots, each plotted on its final day.
function groupedTrend(timeline) {
  const span = timeline.lastDay - timeline.firstDay + 1;
  const weeksPerPoint = Math.ceil(span / 7 / MOST_POINTS);
  const step = weeksPerPoint * 7;
  const scores = [];
  let upToEnd = timeline.scoreUpTo(timeline.lastDay);
  for (let day = timeline.lastDay; day >= timeline.firstDay; day -= step) {
    const upToStart = timeline.scoreUpTo(day - step);
    scores.unshift({ day, ...withoutScore(upToEnd, upToStart) });
    upToEnd = upToStart;
  }
  return { scores, weeksPerPoint };
}

function trendScores(history, today, { period, mode }) {
  const daily = (days) => ({ scores: days.map((day) => ({ day, ...history.scoreOn(day, mode) })) });
  if (period !== 'all') return daily(daysUpTo(today, period));
  const timeline = readTimeline(history, mode);
  return timeline.dayCount > MOST_POINTS ? groupedTrend(timeline) : daily(timeline.everyDay());
}

/** Accuracy over time. A rest day has no point. `weeksPerPoint` is null for a point a day. */
export function trendOf(history, today, filter) {
  const { scores, weeksPerPoint = null } = trendScores(history, today, filter);
  return { points: scores.filter(({ shots }) => shots > 0).map(toPoint), weeksPerPoint };
}
