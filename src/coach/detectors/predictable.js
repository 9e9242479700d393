import { countOutcomes } from '../counts';
import { drillsFor } from '../drills';
import { countSide } from '../fairComparison';
import { freeShotsOf, listLastShots, withoutFuture } from '../history';
import { KEEPER_MEMORY, keeperView } from '../keeper';
import { accuracyOf } from '../numbers';
import { recentPartOf } from '../recent';
import { leanOf } from '../significance';
import { DIRECTIONS, ZONES, directionOf, zonesOf } from '../zones';

const FREE_SHOTS_TESTED = 120;
const CLEAR_LIMIT = 3.82;

const lastShotsOf = (history, count) =>
  listLastShots(history, count).map(({ day, session, shot }) => ({ day, session, shots: [shot] }));

/** A side whose "goals" are the shots aimed one way. Those with no zone are its timeouts. */
const aimIn = (history, direction) => ({
  history,
  count(part) {
    const all = countOutcomes(part);
    const [zoned, aimed] = [ZONES, zonesOf(direction)].map((zones) => countOutcomes(part, zones));
    return { ...all, goals: aimed.shots, timedOut: all.shots - zoned.shots };
  },
});

const attemptsIn = (history, direction) => aimIn(freeShotsOf(history), direction);

const evidenceIn = (history, today, direction) =>
  aimIn(lastShotsOf(withoutFuture(history, today), KEEPER_MEMORY), direction);

// The test is against one half, since a sound taker may use both corners and never the center.
function isClear(history, today, direction) {
  const free = lastShotsOf(freeShotsOf(recentPartOf(history, today)), FREE_SHOTS_TESTED);
  const { goals: aimed, shots } = countSide(aimIn(free, direction));
  return leanOf(aimed, shots) >= CLEAR_LIMIT;
}

export default {
  type: 'predictable',
  subjects: DIRECTIONS,
  measuresAim: true,

  find(history, today) {
    const { isPredictable, direction, share, pointsOverLimit: margin } = keeperView(history, today);
    if (!isPredictable) return [];
    const evidence = evidenceIn(history, today, direction);
    const pattern = { subject: direction, margin, count: countSide(evidence) };
    if (isClear(history, today, direction)) return [{ ...pattern, strength: 'clear', cause: null }];
    const freeShare = accuracyOf(countSide(attemptsIn(evidence.history, direction)));
    return [{ ...pattern, strength: 'early', cause: freeShare > share - margin ? null : 'drills' }];
  },

  attemptsIn,
  evidenceIn,

  planFor({ type, subject }, profile) {
    const isAddressedBy = ({ fixes, targetZones }) =>
      fixes.includes(type) && targetZones.every((zone) => directionOf(zone) !== subject);
    return { ownDrill: drillsFor(profile).find(isAddressedBy), isAddressedBy };
  },
};
