import { SPACE, TIGHT_TEXT } from '../../theme';

// The canvas and the words around it are placed by the same numbers, so neither waits to measure
// the other.

/** The colour role of each part of a bar, from its foot to its end. */
export const BAR_PARTS = { goals: 'goalBar', saved: 'savedBar', missed: 'missBar' };

const NARROWEST_WINDOW = 320;
const COLUMN_LENGTH = 132;
const ROW_THICKNESS = 24;
const ROOM_FOR_OUTLINE = 14;

/** Sizes in points. Text grows with the phone's setting, as far as three columns have room for. */
export function layOutBars({ width, fontScale }, namesSides) {
  const mostGrowth = Math.min(TIGHT_TEXT, Math.max(1, width / NARROWEST_WINDOW));
  const grown = (size) => Math.ceil(size * Math.min(Math.max(1, fontScale), mostGrowth));
  const baseline = grown(28) + COLUMN_LENGTH;
  const columnHeight = baseline + grown(namesSides ? 76 : 59) + SPACE.m;
  const rowWordsHeight = grown(26);
  const rowHeight = rowWordsHeight + ROW_THICKNESS + ROOM_FOR_OUTLINE;
  const rowLabelWidth = grown(104);
  return {
    mostGrowth,
    baseline,
    columnHeight,
    columnLength: COLUMN_LENGTH,
    columnThickness: width > NARROWEST_WINDOW ? 60 : 52,
    rowHeight,
    rowWordsHeight,
    rowLabelWidth,
    rowThickness: ROW_THICKNESS,
    rowMiddles: [0, 1, 2].map(
      (row) => columnHeight + row * rowHeight + rowWordsHeight + ROW_THICKNESS / 2,
    ),
    padding: {
      top: baseline - COLUMN_LENGTH,
      bottom: columnHeight - baseline + 3 * rowHeight,
      left: SPACE.s,
      right: SPACE.s + rowLabelWidth,
    },
  };
}

/** Each bar's parts, whole and outline, as percents of the plot. The longest reaches `longest`. */
export function measureBars(bars, longest) {
  const sum = (shotsOf) => bars.reduce((total, bar) => total + shotsOf(bar), 0) || 1;
  const otherShotsOf = ({ other }) => other?.shots ?? 0;
  const [ownTotal, otherTotal] = [sum(({ shots }) => shots), sum(otherShotsOf)];
  const fractions = bars.flatMap((bar) => [bar.shots / ownTotal, otherShotsOf(bar) / otherTotal]);
  const scale = longest / (Math.max(...fractions) || 1);
  return bars.map((bar) => ({
    parts: Object.keys(BAR_PARTS).map((part) => (bar[part] / ownTotal) * scale),
    whole: (bar.shots / ownTotal) * scale,
    outline: (otherShotsOf(bar) / otherTotal) * scale,
  }));
}
