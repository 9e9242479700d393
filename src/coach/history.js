import { bisector, groups } from 'd3-array';

import { dayOf, midnightOf } from '../clock';
import { byId } from '../records';
import { oncePer } from './oncePer';

// A session day is { day, session, shots }: the shots that one session had on one day. Nearly every
// session has just one. A history is a list of them, by day and then by session.

const dayOfShot = ({ takenAt, utcOffset }) => dayOf(takenAt, utcOffset);

// The start does this for every shot, so it compares times and works out just one day.
function areOnOneDay(shots) {
  const { utcOffset } = shots[0];
  const day = dayOfShot(shots[0]);
  const from = midnightOf(day, utcOffset);
  const to = midnightOf(day + 1, utcOffset);
  for (let index = 1; index < shots.length; index += 1) {
    const shot = shots[index];
    if (shot.takenAt < from || shot.takenAt >= to || shot.utcOffset !== utcOffset) return false;
  }
  return true;
}

/** A session's days, earliest first. A session with no shots has none. */
export const splitByDay = oncePer((session) => {
  const { shots } = session;
  if (shots.length === 0) return [];
  if (areOnOneDay(shots)) return [{ day: dayOfShot(shots[0]), session, shots }];
  return groups(shots, dayOfShot)
    .map(([day, shotsThatDay]) => ({ day, session, shots: shotsThatDay }))
    .sort(inHistoryOrder);
});

/** The day of a session's earliest shot, or with none, of its start. */
export const dayOfSession = (session) =>
  splitByDay(session)[0]?.day ?? dayOf(session.startedAt, session.utcOffset);

export const inHistoryOrder = (a, b) => a.day - b.day || byId(a.session, b.session);

export const historyOf = (sessions) => sessions.flatMap(splitByDay).sort(inHistoryOrder);

export const byDay = bisector(({ day }) => day);

/** The part of a history from `firstDay` to `lastDay`, both included. */
export function between(history, firstDay, lastDay) {
  const [from, to] = [byDay.left(history, firstDay), byDay.right(history, lastDay)];
  // The whole is not copied, so that what has been counted of it is not counted again.
  return to - from === history.length ? history : history.slice(from, to);
}

/** The `length` days that end on `lastDay`. */
export const inLastDays = (history, lastDay, length) =>
  between(history, lastDay - length + 1, lastDay);

/** A traveller may have logged tomorrow already. Anything later came from a wrong clock. */
export const lastBelievableDay = (today) => today + 1;

export const withoutFuture = (history, today) =>
  between(history, -Infinity, lastBelievableDay(today));

/** A drill dictates the aim, so only the other shots can show a habit. */
export const isFree = ({ session }) => session.drillId === null;

export const freeShotsOf = (history) => history.filter(isFree);

export const numberOfShots = (history) => history.reduce((sum, { shots }) => sum + shots.length, 0);

/** Each day that has shots, as { day, sessionDays }, earliest first. */
export function groupByDay(history) {
  const days = [];
  for (const sessionDay of history) {
    const latest = days[days.length - 1];
    if (latest?.day === sessionDay.day) latest.sessionDays.push(sessionDay);
    else days.push({ day: sessionDay.day, sessionDays: [sessionDay] });
  }
  return days;
}

/** When a session day began: at the session's start, unless that was on another day. */
export function startOf({ day, session, shots }) {
  const { startedAt, utcOffset } = session;
  return dayOf(startedAt, utcOffset) === day
    ? { at: startedAt, utcOffset }
    : { at: shots[0].takenAt, utcOffset: shots[0].utcOffset };
}

function msIntoDay(sessionDay) {
  const { at, utcOffset } = startOf(sessionDay);
  return at - midnightOf(sessionDay.day, utcOffset);
}

/** A history from its latest day back, and each day from its latest time of day. */
export const latestFirst = (history) =>
  groupByDay(history)
    .flatMap(({ sessionDays }) =>
      sessionDays.sort((a, b) => msIntoDay(a) - msIntoDay(b) || inHistoryOrder(a, b)),
    )
    .reverse();

/** Every shot as { day, session, shot }, by day and then in logging order. */
const listShots = (history) =>
  groupByDay(history).flatMap(({ day, sessionDays }) => {
    const listed = sessionDays.flatMap(({ session, shots }) =>
      shots.map((shot) => ({ day, session, shot })),
    );
    return sessionDays.length > 1 ? listed.sort((a, b) => byId(a.shot, b.shot)) : listed;
  });

/** The last `count` of listShots(history), or all of them if there are fewer. */
export function listLastShots(history, count) {
  let firstDay = Infinity;
  for (let index = history.length - 1, found = 0; index >= 0 && found < count; index -= 1) {
    found += history[index].shots.length;
    firstDay = history[index].day;
  }
  return listShots(between(history, firstDay, Infinity)).slice(-count);
}
