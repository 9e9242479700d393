import { KEEPER_LIMIT, keeperView } from '../keeper';
import { binomialAtLeast } from '../significance';
import { countOf } from '../tally';
import { directionOf, zonesOf } from '../zones';

const CLEAR_LEVEL = 0.01;

function look(history) {
  const { directions, ...view } = keeperView(history);
  return view;
}

export default {
  type: 'predictable',

  find(history) {
    const view = look(history);
    if (!view.readable) return [];
    const clear = binomialAtLeast(view.met, view.shots) <= CLEAR_LEVEL;
    return [{ ...view, subject: view.direction, margin: view.share - KEEPER_LIMIT, clear }];
  },

  watch: look,

  measure: (tally, direction, match) => ({
    hits: countOf(tally, { ...match, zones: zonesOf(direction) }).shots,
    shots: countOf(tally, match).shots,
  }),
  hitsAreBad: true,
  // A drill dictates the aim, so only free shots can show that the habit has changed.
  progressShots: { drill: false },
  evidenceSpan: ({ shots }) => shots,

  fit({ targetZones }, direction) {
    const away = targetZones.filter((zone) => directionOf(zone) !== direction).length;
    return away * 3 >= targetZones.length * 2 ? away / targetZones.length : 0;
  },

  lessonFor: () => 'staying-hard-to-read',
};
