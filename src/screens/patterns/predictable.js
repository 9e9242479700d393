import { KEEPER_LIMIT, zonesOf } from '../../coach';
import { measureRow } from '../parts';

const ICONS = {
  left: 'arrow-left-bold-outline',
  center: 'arrow-up-bold-outline',
  right: 'arrow-right-bold-outline',
};

const naming = (t, direction) => ({ band: t(`band.${direction}`), way: t(`way.${direction}`) });

export default {
  icon: 'arrow-decision-outline',
  naming,
  numbers: ({ met, shots, drillShots }) => ({ met, shots, drillShots }),
  picture: ({ subject }) => ({ icon: ICONS[subject], zones: zonesOf(subject) }),

  meters: ({ met, shots, share }, { t, say }) => [
    measureRow(t, say('meter'), { hits: met, shots, percent: share }, 'error'),
    {
      label: say('limit'),
      percent: KEEPER_LIMIT,
      color: 'savedBar',
      text: t('common.percent', { value: KEEPER_LIMIT }),
    },
  ],

  notes: ({ drillShots }, say) => [drillShots > 0 && say('drillShots', { count: drillShots })],

  watch(seen, say, t) {
    if (seen.shotsNeeded > 0) return say('needs', { count: seen.shotsNeeded });
    if (seen.direction === null) return say('noZones');
    return say('quiet', { met: seen.met, shots: seen.shots, ...naming(t, seen.direction) });
  },
};
