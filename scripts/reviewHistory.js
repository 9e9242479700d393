import { range } from 'd3-array';

import { dayOf } from '../src/clock';
import { hintedZone } from '../src/coach/drillPlan';
import { inHistoryOrder, splitByDay } from '../src/coach/history';
import { reviewInsights } from '../src/coach/insights';
import { choosePenalty } from '../src/coach/penalty';
import { progressOf } from '../src/coach/progress';
import { recommendDrill } from '../src/coach/recommendation';

/** What `look(history, today)` gives after each of a player's sessions, on the day that it ended. */
export function afterEachSession(sessions, look) {
  let history = [];
  return sessions.map((session) => {
    history = [...history, ...splitByDay(session)].sort(inHistoryOrder);
    const { takenAt = session.startedAt, utcOffset } = session.shots.at(-1) ?? session;
    return look(history, dayOf(session.endedAt ?? takenAt, utcOffset));
  });
}

/** The insights just after a session, and the drill that Home then recommends. */
export function adviceFor(profile, history, today) {
  const insights = reviewInsights({ known: [], shotsChangedOn: today }, history, profile, today);
  const { drill, insight } = recommendDrill(profile, insights, history);
  const subjectId = insight?.id ?? null;
  const next = {
    insight: subjectId,
    zones: range(drill.shotCount).map((kick) => hintedZone(drill, kick)),
    session: { drillId: drill.id, subjectId, pressure: drill.pressure },
  };
  return { insights, next };
}

/** What the coach says after each session, as `npm run review` prints it. */
export const reviewHistory = ({ profile, sessions }) =>
  afterEachSession(sessions, (history, today) => {
    const { insights, next } = adviceFor(profile, history, today);
    const { first, second, expected } = choosePenalty(history, today, insights);
    return {
      insights: insights.map(({ id, strength }) => ({ id, strength })),
      penalty: first && { first: first.zone, second: second?.zone ?? null, expected },
      progress: progressOf(history, today).verdict,
      next,
    };
  });
