import { ascending } from 'd3-array';

import { DETECTORS, detectorOf, subjectIdOf } from './detectors';
import { countByConditions } from './likeWithLike';

const STRENGTHS = ['clear', 'early', 'better'];

const inDisplayOrder = (a, b) =>
  STRENGTHS.indexOf(a.strength) - STRENGTHS.indexOf(b.strength) ||
  b.detail.margin - a.detail.margin ||
  ascending(a.id, b.id);

/** Every pattern that holds on a day, as { id, type, subject, strength, detail }. */
export function findPatterns(history, day) {
  const counts = countByConditions(history);
  return DETECTORS.flatMap(({ type, find }) =>
    find(history, day, counts).map(({ subject, strength, ...detail }) => ({
      id: subjectIdOf(type, subject),
      type,
      subject,
      strength,
      detail,
    })),
  ).sort(inDisplayOrder);
}

/**
 * The insights among the `patterns` that hold today. `known` lists those already shown, as
 * { id, createdAt, dismissed }.
 *
 * `shotsChangedOn` is the day the shots last changed, or null if they have not since the last
 * review. Only a pattern that held on that day may be new, so the passing of days never creates one.
 */
export function reviewInsights(
  { known, shotsChangedOn },
  history,
  profile,
  today,
  patterns = findPatterns(history, today),
) {
  let mayBeNew = [];
  if (shotsChangedOn === today) mayBeNew = patterns;
  else if (shotsChangedOn !== null) mayBeNew = findPatterns(history, shotsChangedOn);

  return patterns.flatMap((pattern) => {
    const isThisPattern = ({ id }) => id === pattern.id;
    const shown = known.find(isThisPattern);
    if (!shown && !mayBeNew.some(isThisPattern)) return [];
    return {
      ...pattern,
      drillId: detectorOf(pattern.type).drillFor(pattern, profile).id,
      createdAt: shown?.createdAt ?? null,
      dismissed: shown?.dismissed ?? false,
    };
  });
}

/** Whether an insight belongs on Home and in the recommendation. */
export const isOpenInsight = ({ dismissed, strength }) => !dismissed && strength !== 'better';
