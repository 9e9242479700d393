import { scoreOf } from '../counts';

export default {
  key: 'pressure_goals_10',
  icon: 'timer-outline',
  needed: 10,
  progress: ({ history }) => scoreOf(history.filter(({ session }) => session.pressure)).goals,
};
