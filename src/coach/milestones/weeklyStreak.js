import { longestStreak, streakOf } from '../streak';

export default {
  key: 'streak_4',
  icon: 'fire',
  needed: 4,
  // A session logged afterwards can complete a streak that has since ended.
  progress: ({ history }) => longestStreak(history),
  shownProgress: ({ history, today }) => streakOf(history, today).weeks,
};
