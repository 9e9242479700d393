import { dayOfMoment } from '../clock';
import { findLesson } from '../content';
import { DETECTORS } from './detectors';
import { drillsFor } from './drills';

export const insightId = (type, subject) => (subject === null ? type : `${type}-${subject}`);

const byUrgency = (a, b) =>
  b.detail.clear - a.detail.clear || b.detail.margin - a.detail.margin || (a.id < b.id ? -1 : 1);

/** Every pattern that holds on a day: clear ones first, then the furthest past its threshold. */
export function detect(history, day) {
  return Object.values(DETECTORS)
    .flatMap(({ type, find }) =>
      find(history, day).map((detail) => ({ id: insightId(type, detail.subject), type, detail })),
    )
    .sort(byUrgency);
}

/**
 * The insights that hold now, keeping the identity of those in `current`.
 *
 * `changedOn` is the day the shots last changed, or null if they have not since the last review.
 * Only a pattern that held on that day may be new, so the passing of days never creates one.
 */
export function reviewInsights({ current, changedOn }, history, profile, now) {
  const today = dayOfMoment(now);
  const found = detect(history, today);
  const earned = () => (changedOn === today ? found : detect(history, changedOn));
  const mayBeNew = new Set(changedOn === null ? [] : earned().map(({ id }) => id));

  return found.flatMap(({ id, type, detail }) => {
    const known = current.find((insight) => insight.id === id);
    if (!known && !mayBeNew.has(id)) return [];
    const drillId = drillsFor(type, detail.subject, profile)[0].id;
    if (known) return { ...known, detail, drillId };
    const [lastShot] = history.slice(history.count - 1, history.count);
    const since = { shotId: lastShot.id, span: DETECTORS[type].evidenceSpan(detail) };
    return { id, type, detail, drillId, createdAt: now.at, dismissed: false, since };
  });
}

/** Stored insights, less any of a type that this release lacks, each with a drill that exists. */
export function usableInsights(insights, profile) {
  return insights
    .filter(({ type }) => type in DETECTORS)
    .map((insight) => {
      const drills = drillsFor(insight.type, insight.detail.subject, profile);
      const drill = drills.find(({ id }) => id === insight.drillId) ?? drills[0];
      return { ...insight, drillId: drill.id };
    });
}

/** What each detector with no insight has seen so far. */
export function stillWatching(history, today, insights) {
  return Object.values(DETECTORS)
    .filter(({ type }) => !insights.some((insight) => insight.type === type))
    .map(({ type, watch }) => ({ type, seen: watch(history, today) }));
}

export const lessonFor = ({ type, detail }) => findLesson(DETECTORS[type].lessonFor(detail));
