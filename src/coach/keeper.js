import { percent } from './numbers';
import { DIRECTIONS, directionOf } from './zones';

export const KEEPER_MEMORY = 30;
const KEEPER_NEEDS = 20;
export const KEEPER_LIMIT = 60;

/**
 * What a keeper who had watched the last 30 shots would know: the commonest direction, and how many
 * shots a dive that way would meet. A shot with no zone counts in the total and in no direction.
 */
export function keeperView(history) {
  const shots = history.slice(Math.max(0, history.count - KEEPER_MEMORY), history.count);
  const directions = shots.map(({ zone }) => (zone === null ? null : directionOf(zone)));
  const counts = DIRECTIONS.map((direction) => directions.filter((d) => d === direction).length);
  const met = Math.max(...counts);
  const share = percent(met, shots.length);
  return {
    directions,
    direction: met > 0 ? DIRECTIONS[counts.indexOf(met)] : null,
    met,
    shots: shots.length,
    share,
    drillShots: shots.filter((shot) => shot.drill).length,
    shotsNeeded: Math.max(0, KEEPER_NEEDS - shots.length),
    readable: shots.length >= KEEPER_NEEDS && share > KEEPER_LIMIT,
  };
}
