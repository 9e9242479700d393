import { CONDITIONS, inConditions } from './conditions';
import { detectorOf } from './detectors';
import { countSide, withoutTimeouts } from './fairComparison';
import { applyFilters } from './filters';

/**
 * What a drill for a subject starts from: the shots behind its insight, or with `statsFilters` those
 * behind its bar. Gives their `side`, its `count`, and the `conditions` in it, commonest first.
 */
export function evidenceFor({ type, subject }, history, today, statsFilters) {
  const { attemptsIn, evidenceIn } = detectorOf(type);
  const side = statsFilters
    ? attemptsIn(applyFilters(history, statsFilters, today), subject)
    : evidenceIn(history, today, subject);
  const count = countSide(side);
  const hasKicks = count.shots > count.timedOut;
  const conditions = Object.values(CONDITIONS)
    .map((one) => ({ one, count: countSide(side, inConditions(side.history, one)) }))
    .filter((part) => (hasKicks ? withoutTimeouts(part.count) : part.count).shots > 0)
    .sort((a, b) => b.count.shots - a.count.shots)
    .map(({ one }) => one);
  return { side, count, conditions };
}
