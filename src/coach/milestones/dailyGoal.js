import { daysOnTarget } from '../streak';

export default {
  key: 'daily_goal_7',
  icon: 'calendar-check',
  needed: 7,
  progress: ({ history, profile }) => daysOnTarget(history, profile),
};
