import { listTrainingDays } from '../targets';

export default {
  key: 'daily_goal_7',
  icon: 'calendar-check',
  needed: 7,
  progress: ({ history, profile }) =>
    listTrainingDays(history, profile).filter(({ isOnTarget }) => isOnTarget).length,
};
