import { lostTo } from '../../coach';
import { allTimeNote, gapMeters, gapNumbers } from './gap';

export const namesOfZone = (t, zone) => ({
  zone,
  place: t(`zone.place.${zone}`),
  placeTitle: t(`zone.name.${zone}`),
});

/** What most of a count's lost goals went to, if any one thing did. */
export function describeLosses(t, count) {
  const loss = lostTo(count);
  return loss !== 'mixed' && loss !== 'nothing' && t(`patterns.weak_zone.lostTo.${loss}`);
}

export default {
  names: namesOfZone,
  picture: (zone) => ({ zones: [zone] }),
  numbers: gapNumbers,
  meters: gapMeters,
  diagnosis: ({ count }, t) => describeLosses(t, count),
  note: allTimeNote,
  checkingSession: null,
};
