/** A row for Meters, filled to `hits` out of `shots`. */
export const fractionMeter = (label, { hits, shots }, color, text) => ({
  label,
  percent: shots === 0 ? 0 : (100 * hits) / shots,
  color,
  text,
});
