import { zonesOf } from '../../coach';
import { fractionMeter } from './fractionMeter';

export default {
  names: (t, direction) => ({
    band: t(`band.${direction}`),
    way: t(`way.${direction}`),
    side: t(`patterns.predictable.side.${direction}`),
  }),
  picture: (direction) => ({ zones: zonesOf(direction) }),
  numbers: ({ hits, shots }) => ({ hits, shots }),

  meters({ detail: { hits, shots } }, say, t) {
    const meter = (key, part, color) =>
      fractionMeter(
        say(key),
        { hits: part, shots },
        color,
        t('followUp.measure', { hits: part, shots }),
      );
    return [meter('meter', hits, 'weak'), meter('usualMeter', shots - hits, 'good')];
  },

  note: ({ drillShots }, say) => drillShots > 0 && say('drillShots', { count: drillShots }),
  checkingSession: { pressure: false },
};
