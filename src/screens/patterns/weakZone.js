import { accuracyOf, lostTo } from '../../coach';

const icon = 'crosshairs';

const naming = (t, zone) => ({ zone, place: t(`zone.place.${zone}`) });

const numbers = ({ score, overall }) => ({
  goals: score.goals,
  shots: score.shots,
  accuracy: accuracyOf(score),
  overall: accuracyOf(overall),
});

export default {
  icon,
  naming,
  numbers,
  picture: ({ subject }) => ({ icon, zones: [subject] }),

  meters: ({ score, overall }, { scoreRow }) => [
    scoreRow('meter', score, 'error'),
    scoreRow('overall', overall, 'good'),
  ],

  notes: ({ score }, say) => [say(`lostTo.${lostTo(score)}`)],

  watch: (seen, say, t) =>
    seen.shotsNeeded > 0
      ? say('needs', { count: seen.shotsNeeded })
      : say('quiet', { ...numbers(seen), ...naming(t, seen.subject) }),
};
