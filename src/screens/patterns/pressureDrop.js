import { accuracyOf } from '../../coach';

const icon = 'timer-outline';

const numbers = ({ pressure, normal }) => ({
  pressure: accuracyOf(pressure),
  normal: accuracyOf(normal),
});

export default {
  icon,
  naming: () => ({}),
  numbers,
  picture: () => ({ icon }),

  meters: ({ pressure, normal }, { scoreRow }) => [
    scoreRow('meter', pressure, 'error'),
    scoreRow('normal', normal, 'good'),
  ],

  notes: ({ pressure: { timedOut } }, say) => [
    timedOut > 0 && say('timeouts', { count: timedOut }),
  ],

  watch(seen, say) {
    if (seen.pressureNeeded > 0) return say('needs', { count: seen.pressureNeeded });
    if (seen.normalNeeded > 0) return say('needsNormal', { count: seen.normalNeeded });
    return say('quiet', numbers(seen));
  },
};
