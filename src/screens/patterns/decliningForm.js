import { gapMeters, gapNumbers } from './gap';

export default {
  picture: () => ({ icon: 'trending-down' }),
  numbers: gapNumbers,
  meters: gapMeters,
  note: ({ drillShots }, say) => drillShots > 0 && say('drillShots', { count: drillShots }),
  checkingSession: { pressure: false },
};
