import { streakOf } from '../streak';

export default {
  key: 'streak_4',
  icon: 'fire',
  needed: 4,
  progress: ({ history, today }) => streakOf(history, today).weeks,
};
