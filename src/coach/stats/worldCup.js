import { DIRECTIONS, HEIGHTS, sideOf } from '../zones';

// Totals of the 279 kicks in World Cup shoot-outs from 1982 to 2018, worked out from the records
// compiled by Pablo López Landeros (github.com/pablolopez2733/9plus6).
const KICKS = {
  left: { shots: 127, goals: 88 },
  center: { shots: 57, goals: 34 },
  right: { shots: 95, goals: 73 },
  natural: { shots: 128, goals: 90 },
  open: { shots: 94, goals: 71 },
  high: { shots: 63, goals: 46 },
  mid: { shots: 87, goals: 63 },
  low: { shots: 129, goals: 86 },
};

/** Scores by band. A one-footed player meets each taker's natural side on their own. */
export function worldCupScores(foot) {
  return {
    directions: DIRECTIONS.map((band) => KICKS[sideOf(band, foot) ?? band]),
    heights: HEIGHTS.map((band) => KICKS[band]),
  };
}
