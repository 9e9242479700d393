import { countByZone, countZones } from '../counts';
import { drillAwayFrom } from '../drills';
import { numberOfShots, listLastShots } from '../history';
import { KEEPER_MEMORY, keeperView } from '../keeper';
import { recentPartOf } from '../recent';
import { binomialAtLeast } from '../significance';
import { DIRECTIONS, zonesOf } from '../zones';

const FREE_SHOTS_TESTED = 120;
const CLEAR_CHANCE = 0.00005;

const lastShotsOf = (history, count) =>
  listLastShots(history, count).map(({ day, session, shot }) => ({ day, session, shots: [shot] }));

const measure = (history, direction) => ({
  hits: countZones(countByZone(history), zonesOf(direction)).shots,
  shots: numberOfShots(history),
});

// A drill dictates the aim, so only free shots can show a habit. The test is against one half,
// since a sound taker may use both corners and never the center.
function isClear(history, today, direction) {
  const free = recentPartOf(history, today).filter(({ session }) => session.drillId === null);
  const { hits, shots } = measure(lastShotsOf(free, FREE_SHOTS_TESTED), direction);
  return binomialAtLeast(hits, shots) <= CLEAR_CHANCE;
}

export default {
  type: 'predictable',
  subjects: DIRECTIONS,
  measuresAim: true,

  find(history, today) {
    const view = keeperView(history, today);
    if (!view.isPredictable) return [];
    const { direction, hits, shots, share, drillShots, pointsOverLimit } = view;
    const strength = isClear(history, today, direction) ? 'clear' : 'early';
    const numbers = { hits, shots, share, drillShots };
    return [{ subject: direction, strength, margin: pointsOverLimit, cause: null, ...numbers }];
  },

  drillFor: ({ subject }, profile) => drillAwayFrom(subject, profile),

  evidenceIn: (history) => lastShotsOf(history, KEEPER_MEMORY),

  measure,
};
