import { createSelector } from '@reduxjs/toolkit';

import { MILESTONES, recommendDrill, streakOf, summarise, usableInsights } from '../coach';
import { sessionLog, shotSpanOf } from '../storage';
import { historyOf } from './history';
import { selectStoredInsights } from './insightsSlice';
import { selectLessonReads } from './lessonReadsSlice';
import { selectUnlocks } from './milestonesSlice';
import { selectOpenSession } from './openSessionSlice';
import { selectProfile } from './profileSlice';
import { selectToday } from './runtimeSlice';
import { selectLastDrillUse, selectSessions } from './sessionsSlice';
import { selectShots } from './shotsSlice';

// Reads that span slices.

export const selectHistory = (state) => historyOf(selectShots(state));

export const selectStreak = createSelector([selectHistory, selectToday], streakOf);

export const selectInsights = createSelector([selectStoredInsights, selectProfile], usableInsights);

export const selectRecommendation = createSelector(
  [selectProfile, selectInsights, selectLastDrillUse],
  recommendDrill,
);

export const selectMilestones = createSelector(
  [selectHistory, selectProfile, selectToday, selectLessonReads, selectUnlocks],
  (history, profile, today, lessonReads, unlocks) =>
    MILESTONES.map(({ key, icon, needed, progress }) => {
      const unlock = unlocks.find((candidate) => candidate.key === key) ?? null;
      const reached = unlock ? needed : progress({ history, profile, today, lessonReads });
      return { key, icon, needed, unlock, reached };
    }),
);

/** Every session, newest first, as { count, at(index) }: only the rows on screen are unpacked. */
export const selectSessionList = createSelector(
  [selectSessions, selectOpenSession],
  (sessions, open) => {
    const finished = sessionLog.count(sessions);
    const count = finished + (open ? 1 : 0);
    const at = (index) => sessionLog.slice(sessions, count - 1 - index, count - index)[0] ?? open;
    return { count, at };
  },
);

export function selectSession(state, id) {
  const open = selectOpenSession(state);
  return open?.id === id ? open : (sessionLog.find(selectSessions(state), id)?.record ?? null);
}

/** A session's totals and zones, its last shot, and its positions in the history. */
export const selectSessionSummary = createSelector(
  [selectShots, (_state, sessionId) => sessionId],
  (shots, sessionId) => {
    const history = historyOf(shots);
    const { from, to } = shotSpanOf(shots, sessionId);
    const last = from < to ? history.slice(to - 1, to)[0] : null;
    return { ...summarise(history.tally(from, to)), from, to, last };
  },
);
