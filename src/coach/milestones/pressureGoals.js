import { scoreOf } from '../tally';

export default {
  key: 'pressure_goals_10',
  icon: 'timer-outline',
  needed: 10,
  progress: ({ history }) => scoreOf(history.total, 'pressure').goals,
};
