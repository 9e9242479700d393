import { weekOf } from '../../clock';
import { scoreOf } from '../counts';
import { applyFilters } from '../filters';
import { between, byDay, groupByDay, lastBelievableDay } from '../history';
import { accuracyOf } from '../numbers';

const MOST_POINTS = 60;
const DAYS_IN_AVERAGE = 5;
const MOST_TICKS = 4;

const FEW_DAYS = 3;
const GAP_AFTER_FEW_DAYS = 730;
const GAP_AFTER_MANY_DAYS = 3650;

/**
 * How many of the first `days` lie so long before the rest that they would flatten it. A real break
 * from training must stay in the chart, so even a few days need a gap of years.
 */
function countEarlyStrays(days) {
  const lastDay = days[days.length - 1].day;
  for (let index = days.length - 1; index > 0; index -= 1) {
    const gap = days[index].day - days[index - 1].day;
    const areFew = index <= FEW_DAYS && index < days.length - index;
    const longGap = areFew ? GAP_AFTER_FEW_DAYS : GAP_AFTER_MANY_DAYS;
    if (gap > Math.max(longGap, lastDay - days[index].day)) return index;
  }
  return 0;
}

function addUp(days) {
  const sum = { firstDay: days[0].day, day: days[days.length - 1].day, shots: 0, goals: 0 };
  for (const { shots, goals } of days) {
    sum.shots += shots;
    sum.goals += goals;
  }
  return { ...sum, accuracy: accuracyOf(sum) };
}

/** Groups of whole weeks, counted back from the last one. */
function groupByWeeks(days) {
  const lastWeek = weekOf(days[days.length - 1].day);
  const weeksPerPoint = Math.ceil((lastWeek - weekOf(days[0].day) + 1) / MOST_POINTS);
  const groups = new Map();
  for (const day of days) {
    const key = Math.floor((lastWeek - weekOf(day.day)) / weeksPerPoint);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(day);
  }
  return { weeksPerPoint, groups: [...groups.values()] };
}

const scoreDays = (days) => days.map(({ day, sessionDays }) => ({ day, ...scoreOf(sessionDays) }));

/** The training days just before a period, which its first averages reach back to. */
function daysBefore(wholeHistory, filters, today, firstDay) {
  const earlier = between(wholeHistory, -Infinity, firstDay - 1);
  const alike = applyFilters(earlier, { ...filters, period: 'all' }, today);
  return scoreDays(groupByDay(alike).slice(1 - DAYS_IN_AVERAGE));
}

/** Evenly spaced days that end on `lastDay`, and reach back to `firstDay` or just before it. */
function ticksBetween(firstDay, lastDay) {
  if (firstDay === lastDay) return [lastDay - 1, lastDay, lastDay + 1];
  const count = Math.min(MOST_TICKS, lastDay - firstDay + 1);
  const step = Math.ceil((lastDay - firstDay) / (count - 1));
  return Array.from({ length: count }, (_, index) => lastDay - step * (count - 1 - index));
}

/**
 * Accuracy over time, for a countFiltered() of `wholeHistory` that has shots. A point is a day with
 * shots or, when `weeksPerPoint` is not null, the days from `firstDay` to `day`. Its `average` is
 * that of the five training days up to `day`, whatever the period. Days far from the rest are no
 * part of the line: they are in `before` and `after`. The time axis runs from end to end of `ticks`.
 */
export function trendOf({ history, filters }, wholeHistory, today) {
  const { period } = filters;
  const days = scoreDays(groupByDay(history));
  const allDays = [...daysBefore(wholeHistory, filters, today, days[0].day), ...days];
  function pointOf(someDays) {
    const end = byDay.right(allDays, someDays.at(-1).day);
    const averaged = allDays.slice(Math.max(0, end - DAYS_IN_AVERAGE), end);
    return { ...addUp(someDays), average: addUp(averaged).accuracy };
  }
  const end = days.filter(({ day }) => day <= lastBelievableDay(today)).length || days.length;
  const start = countEarlyStrays(days.slice(0, end));
  const drawn = days.slice(start, end);
  const { groups, weeksPerPoint = null } =
    drawn.length > MOST_POINTS ? groupByWeeks(drawn) : { groups: drawn.map((day) => [day]) };
  const points = groups.map(pointOf);
  const pointOfDay = (day) => pointOf([day]);
  return {
    points,
    weeksPerPoint,
    before: days.slice(0, start).map(pointOfDay),
    after: days.slice(end).map(pointOfDay),
    ticks:
      period === 'all'
        ? ticksBetween(points[0].day, points[points.length - 1].day)
        : ticksBetween(today - period + 1, today),
  };
}
