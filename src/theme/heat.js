import Color from 'color';

// The same in light and dark, so that a colour always means the same.
const STOPS = [
  { accuracy: 25, color: Color('#E2703A') },
  { accuracy: 60, color: Color('#F9EAC7') },
  { accuracy: 75, color: Color('#87CDAD') },
  { accuracy: 95, color: Color('#1A6E56') },
];
const [BLACK, WHITE] = [Color('#000000'), Color('#FFFFFF')];
const PALENESS = 0.7;
// Any deeper green would pale to a grey, which means no shots.
const GREENEST_PALE = 75;

function colorAt(accuracy) {
  const next = STOPS.findIndex((stop) => stop.accuracy >= accuracy);
  if (next <= 0) return STOPS.at(next).color;
  const [from, to] = STOPS.slice(next - 1);
  return from.color.mix(to.color, (accuracy - from.accuracy) / (to.accuracy - from.accuracy));
}

const known = new Map();

/** The { fill, ink } for a whole-percent accuracy. A `pale` one rests on too few shots. */
export function heatOf(accuracy, pale = false) {
  const key = `${accuracy} ${pale}`;
  if (!known.has(key)) {
    const fill = pale
      ? colorAt(Math.min(accuracy, GREENEST_PALE)).mix(WHITE, PALENESS)
      : colorAt(accuracy);
    const ink = fill.contrast(BLACK) >= fill.contrast(WHITE) ? BLACK : WHITE;
    known.set(key, { fill: fill.hex(), ink: ink.hex() });
  }
  return known.get(key);
}
