import { directionOf } from './zones';

// Each has five of each choice, and neither alternates nor keeps to one choice for long.
const ORDERS = [
  [1, 2, 2, 1, 1, 2, 1, 2, 2, 1],
  [2, 1, 1, 2, 1, 2, 2, 2, 1, 1],
  [1, 1, 2, 1, 2, 2, 1, 2, 1, 2],
  [2, 2, 1, 2, 1, 1, 1, 2, 2, 1],
  [1, 2, 1, 1, 2, 2, 2, 1, 1, 2],
  [2, 1, 2, 2, 1, 1, 2, 1, 1, 2],
  [1, 1, 2, 2, 1, 2, 1, 1, 2, 2],
];

const STEPS_TO_OTHER_SIDE = { left: 2, right: -2 };

/** The second choice's zone, or until there is one, the first choice's on the other side. */
const secondZoneOf = ({ first, second }) =>
  second?.zone ?? first.zone + STEPS_TO_OTHER_SIDE[directionOf(first.zone)];

/** The ten zones that a rehearsal calls. The order changes with every session in the history. */
export const rehearsalZones = (penalty, history) =>
  ORDERS[history.length % ORDERS.length].map((choice) =>
    choice === 1 ? penalty.first.zone : secondZoneOf(penalty),
  );
