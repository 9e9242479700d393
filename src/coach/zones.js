// Zones run 1 to 9 from top left to bottom right, as the shooter sees the goal.
export const ZONES = [1, 2, 3, 4, 5, 6, 7, 8, 9];
export const DIRECTIONS = ['left', 'center', 'right'];
export const HEIGHTS = ['high', 'mid', 'low'];

export const directionOf = (zone) => DIRECTIONS[(zone - 1) % 3];
const rowOf = (zone) => Math.floor((zone - 1) / 3);
export const heightOf = (zone) => HEIGHTS[rowOf(zone)];
export const isHigher = (zone, other) => rowOf(zone) < rowOf(other);

const BAND_ZONES = Object.fromEntries(
  [...DIRECTIONS, ...HEIGHTS].map((band) => [
    band,
    ZONES.filter((zone) => directionOf(zone) === band || heightOf(zone) === band),
  ]),
);

/** A band is a column of the goal (a direction) or a row (a height). */
export const zonesOf = (band) => BAND_ZONES[band];

const SIDES = {
  right: { left: 'natural', right: 'open' },
  left: { left: 'open', right: 'natural' },
};

/** The natural side is across the body. A two-footed player has neither side. */
export const sideOf = (direction, foot) => SIDES[foot]?.[direction] ?? null;
