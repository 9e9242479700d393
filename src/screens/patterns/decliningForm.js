import { accuracyOf } from '../../coach';

const numbers = ({ recent, earlier }) => ({
  recent: accuracyOf(recent),
  earlier: accuracyOf(earlier),
});

export default {
  icon: 'trending-up',
  naming: () => ({}),
  numbers,
  picture: () => ({ icon: 'trending-down' }),

  meters: ({ recent, earlier }, { scoreRow }) => [
    scoreRow('meter', recent, 'error'),
    scoreRow('earlier', earlier, 'good'),
  ],

  notes: ({ weakZoneShots }, say) => [
    weakZoneShots > 0 && say('practice', { count: weakZoneShots }),
  ],

  watch(seen, say) {
    if (seen.recentNeeded > 0) return say('needs', { count: seen.recentNeeded });
    if (seen.earlierNeeded > 0) return say('needsEarlier', { count: seen.earlierNeeded });
    return say('quiet', numbers(seen));
  },
};
