import { lruMemoize } from '@reduxjs/toolkit';

import {
  findPatterns,
  historyOf,
  inHistoryOrder,
  listFollowUps,
  reviewInsights,
  splitByDay,
} from '../coach';

// The caches between the stored data and the rules, each of its last answer alone. So a shot does
// not sort the past again, and showing the insights and recording them works them out once.

const finishedHistory = lruMemoize(historyOf);

const withOpenSession = lruMemoize((finished, openSession) => {
  const history = finished.slice();
  for (const sessionDay of openSession ? splitByDay(openSession) : []) {
    const before = history.findLastIndex((other) => inHistoryOrder(other, sessionDay) < 0);
    history.splice(before + 1, 0, sessionDay);
  }
  return history;
});

/** The history that the coach reads. */
export const historyIn = ({ finishedSessions, openSession }) =>
  withOpenSession(finishedHistory(finishedSessions), openSession);

const lastPatterns = lruMemoize(findPatterns);
const lastFollowUps = lruMemoize(listFollowUps);
const lastInsights = lruMemoize(reviewInsights);

export const patternsIn = (data, day) => lastPatterns(historyIn(data), day);

export const followUpsIn = (data, today) =>
  lastFollowUps(historyIn(data), today, data.closedFollowUps);

export function insightsIn(data, today) {
  const [patterns, followUps] = [patternsIn(data, today), followUpsIn(data, today)];
  return lastInsights(data.insights, historyIn(data), data.profile, today, patterns, followUps);
}

export const findSession = ({ finishedSessions, openSession }, id) =>
  (openSession?.id === id ? openSession : finishedSessions.findLast((one) => one.id === id)) ??
  null;
