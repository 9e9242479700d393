import { lostTo } from '../tally';
import { heightOf } from '../zones';

export const goalsAsHits = ({ goals, shots }) => ({ hits: goals, shots });

/** A drill written for one level fits better than one written for all. */
export const levelFit = (drill) => 1 / drill.levels.length;

/** Saves call for a lesson on the keeper, misses for one on technique. */
export function lessonForLosses(count, zone) {
  if (lostTo(count) === 'saves') return 'out-of-reach';
  return zone && heightOf(zone) === 'high' ? 'lifting-the-ball' : 'clean-contact';
}
