import { dayOf } from '../src/clock';
import { inHistoryOrder, splitByDay } from '../src/coach/history';
import { findPatterns } from '../src/coach/insights';
import { choosePenalty } from '../src/coach/penalty';

/** What the coach says after each of a player's sessions, on the day that the session ended. */
export function reviewSessions(sessions) {
  const history = [];
  return sessions.map((session) => {
    history.push(...splitByDay(session));
    history.sort(inHistoryOrder);
    const { takenAt, utcOffset } = session.shots.at(-1) ?? {
      ...session,
      takenAt: session.startedAt,
    };
    const today = dayOf(session.endedAt ?? takenAt, utcOffset);
    const { first, second, expected } = choosePenalty(history, today);
    return {
      insights: findPatterns(history, today).map(({ id, strength }) => ({ id, strength })),
      penalty: first && { first: first.zone, second: second?.zone ?? null, expected },
    };
  });
}
