import { dayOfMoment } from '../../clock';
import { knownInsights } from '../../coach';
import { patternsIn } from '../history';

export function noteShotsChanged(data, now) {
  const shotsChangedOn = dayOfMoment(now);
  if (data.insights.shotsChangedOn === shotsChangedOn) return data;
  return { ...data, insights: { ...data.insights, shotsChangedOn } };
}

/**
 * After a change of shots, records which insights hold, so that each keeps its date and its place on
 * or off Home.
 */
export function review(data, now) {
  if (!data.profile || data.insights.shotsChangedOn === null) return data;
  const known = knownInsights(data.insights, (day) => patternsIn(data, day)).map((one) => ({
    ...one,
    createdAt: one.createdAt ?? now.at,
  }));
  return { ...data, insights: { known, shotsChangedOn: null } };
}

export const reviewChangedShots = (data, now) => review(noteShotsChanged(data, now), now);

export function setInsightHidden(before, now, { id, hidden }) {
  const data = review(before, now);
  const known = data.insights.known.map((one) =>
    one.id === id ? { ...one, dismissed: hidden } : one,
  );
  return { ...data, insights: { ...data.insights, known } };
}

export const closeFollowUp = (data, _now, subjectId) => ({
  ...data,
  closedFollowUps: {
    ...data.closedFollowUps,
    [subjectId]: Number(data.finishedSessions.at(-1)?.id ?? 0),
  },
});
