import { TARGET_DAYS, daysOnTarget } from '../targets';

export default {
  key: 'daily_goal_7',
  icon: 'calendar-check',
  needed: TARGET_DAYS,
  progress: ({ history, profile }) => daysOnTarget(history, profile),
};
