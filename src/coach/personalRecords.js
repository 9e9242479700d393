import { greatest } from 'd3-array';

import { inConditions } from './conditions';
import { countOutcomes } from './counts';
import { withoutFuture } from './history';
import { longestRunOf } from './longestRun';
import { accuracyOf } from './numbers';

export const SHOTS_FOR_A_RECORD = 10;

/** The first finished session with the highest accuracy, as { goals, shots, accuracy, day }. */
export function bestSessionOf(history) {
  const scores = history
    .filter(({ session }) => session.endedAt !== null && session.shots.length >= SHOTS_FOR_A_RECORD)
    .map(({ day, session }) => {
      const { goals, shots } = countOutcomes([{ session, shots: session.shots }]);
      return { goals, shots, accuracy: accuracyOf({ goals, shots }), day };
    });
  return greatest(scores, ({ accuracy }) => accuracy) ?? null;
}

/** The longest run of goals, and the best session with a keeper and at an empty goal. */
export function recordsOf(history, today) {
  const believable = withoutFuture(history, today);
  return {
    run: longestRunOf(believable),
    keeper: bestSessionOf(inConditions(believable, { keeper: true })),
    empty: bestSessionOf(inConditions(believable, { keeper: false })),
  };
}
