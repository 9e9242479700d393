import { dayOfMoment } from '../../clock';
import { insightsIn } from '../history';

export function noteShotsChanged(data, now) {
  const shotsChangedOn = dayOfMoment(now);
  if (data.insights.shotsChangedOn === shotsChangedOn) return data;
  return { ...data, insights: { ...data.insights, shotsChangedOn } };
}

/** Records which insights hold, so that each keeps its date and its place on or off Home. */
export function review(data, now) {
  if (!data.profile) return data;
  const known = insightsIn(data, dayOfMoment(now)).map(({ id, createdAt, dismissed }) => ({
    id,
    createdAt: createdAt ?? now.at,
    dismissed,
  }));
  // Showing a screen writes nothing unless there is news.
  const isSame =
    data.insights.shotsChangedOn === null && known.length === data.insights.known.length;
  return isSame ? data : { ...data, insights: { known, shotsChangedOn: null } };
}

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
