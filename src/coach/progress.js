import { DETECTORS } from './detectors';
import { percent } from './numbers';
import { fisherBelow } from './significance';

const PROGRESS_NEEDS = 18;
const IMPROVING_LEVEL = 0.05;

function measureBetween(history, { type, detail }, from, to, match) {
  const { hits, shots } = DETECTORS[type].measure(history.tally(from, to), detail.subject, match);
  return { hits, shots, percent: percent(hits, shots) };
}

// A pattern found in a window of shots is measured against that window, not the whole history.
const measureBefore = (history, insight, position, span) =>
  measureBetween(history, insight, span === null ? 0 : Math.max(0, position - span), position);

/** The attempts since an insight appeared, and whether they are better by more than luck. */
export function progressOf(history, insight) {
  const { hitsAreBad, progressShots } = DETECTORS[insight.type];
  const position = history.positionAfter(insight.since.shotId);
  const before = measureBefore(history, insight, position, insight.since.span);
  const since = measureBetween(history, insight, position, history.count, progressShots);
  const score = ({ hits, shots }) => ({ goals: hitsAreBad ? shots - hits : hits, shots });
  const shotsNeeded = Math.max(0, PROGRESS_NEEDS - since.shots);
  const improving =
    shotsNeeded === 0 && fisherBelow(score(before), score(since)) <= IMPROVING_LEVEL;
  return { before, since, shotsNeeded, improving };
}

/** What a drill session, the shots at positions `from` to `to`, did for the insight behind it. */
export function drillOutcome(history, insight, { from, to }) {
  const span = DETECTORS[insight.type].evidenceSpan(insight.detail);
  return {
    before: measureBefore(history, insight, from, span),
    today: measureBetween(history, insight, from, to),
    allTime: measureBetween(history, insight, 0, history.count),
    progress: progressOf(history, insight),
  };
}
