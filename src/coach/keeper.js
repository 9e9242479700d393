import { listLastShots, withoutFuture } from './history';
import { percent } from './numbers';
import { DIRECTIONS, directionOf } from './zones';

export const KEEPER_MEMORY = 30;
const SHOTS_NEEDED = 20;
const PREDICTABLE_SHARE = 60;

/**
 * What a keeper who had watched the last 30 shots would know: the commonest direction, and how many
 * shots went that way. A shot with no zone counts in the total and in no direction.
 */
export function keeperView(history, today) {
  const lastShots = listLastShots(withoutFuture(history, today), KEEPER_MEMORY);
  const directions = lastShots.map(({ shot }) => shot.zone && directionOf(shot.zone));
  const counts = DIRECTIONS.map((band) => directions.filter((other) => other === band).length);
  const hits = Math.max(...counts);
  const shots = lastShots.length;
  const share = percent(hits, shots);
  return {
    directions,
    direction: hits > 0 ? DIRECTIONS[counts.indexOf(hits)] : null,
    hits,
    shots,
    share,
    pointsOverLimit: share - PREDICTABLE_SHARE,
    shotsNeeded: Math.max(0, SHOTS_NEEDED - shots),
    isPredictable: shots >= SHOTS_NEEDED && share > PREDICTABLE_SHARE,
  };
}
