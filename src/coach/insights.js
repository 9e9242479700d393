import { ascending } from 'd3-array';

import { DETECTORS, detectorOf, subjectIdOf } from './detectors';
import { chooseDrill, lastUsesIn } from './drills';
import { listFollowUps } from './followUps';

const STRENGTHS = ['clear', 'early', 'better'];

const inDisplayOrder = (a, b) =>
  STRENGTHS.indexOf(a.strength) - STRENGTHS.indexOf(b.strength) ||
  b.detail.margin - a.detail.margin ||
  ascending(a.id, b.id);

/** Every pattern that holds on a day, as { id, type, subject, strength, detail }. */
export function findPatterns(history, day) {
  return DETECTORS.flatMap(({ type, find }) =>
    find(history, day).map(({ subject, strength, evidence: _, ...detail }) => ({
      id: subjectIdOf(type, subject),
      type,
      subject,
      strength,
      detail,
    })),
  ).sort(inDisplayOrder);
}

/**
 * The insights that may be shown, as { id, createdAt, dismissed }: those that held on the day when
 * the shots last changed. So the passing of days may hide one, but neither creates nor forgets one.
 * `shotsChangedOn` is null if `known` is already that list.
 */
export function knownInsights({ known, shotsChangedOn }, patternsOn) {
  if (shotsChangedOn === null) return known;
  return patternsOn(shotsChangedOn).map(
    ({ id }) => known.find((one) => one.id === id) ?? { id, createdAt: null, dismissed: false },
  );
}

/** A pattern's own drill, unless that was the last one finished and another will do. */
function withDrill(pattern, profile, uses, followUp) {
  const plan = detectorOf(pattern.type).planFor(pattern, profile, followUp?.sessionsSince ?? []);
  const { ownDrill, isAddressedBy, ladder = null } = plan;
  const another =
    uses.drills[ownDrill.id] === uses.latest &&
    chooseDrill(profile, uses, (drill) => drill !== ownDrill && isAddressedBy(drill));
  return { ...pattern, ladder, ownDrillId: ownDrill.id, drillId: (another || ownDrill).id };
}

/** The insights among the `patterns` that hold today, each with its drill. */
export function reviewInsights(
  stored,
  history,
  profile,
  today,
  patterns = findPatterns(history, today),
  followUps = listFollowUps(history, today, {}),
) {
  const known = knownInsights(stored, (day) =>
    day === today ? patterns : findPatterns(history, day),
  );
  const uses = lastUsesIn(history);
  return patterns.flatMap((pattern) => {
    const isThisOne = ({ id }) => id === pattern.id;
    const shown = known.find(isThisOne);
    if (!shown) return [];
    return { ...withDrill(pattern, profile, uses, followUps.find(isThisOne)), ...shown };
  });
}

/** Whether an insight belongs on Home and in the recommendation. */
export const isOpenInsight = ({ dismissed, strength }) => !dismissed && strength !== 'better';
