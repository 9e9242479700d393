import { lruMemoize } from '@reduxjs/toolkit';

import { inHistoryOrder, splitByDay } from '../coach';

// The only cache between the stored sessions and the rules: a shot does not sort the past again.

const finishedHistory = lruMemoize((sessions) => sessions.flatMap(splitByDay).sort(inHistoryOrder));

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

export const findSession = ({ finishedSessions, openSession }, id) =>
  (openSession?.id === id ? openSession : finishedSessions.findLast((one) => one.id === id)) ??
  null;
