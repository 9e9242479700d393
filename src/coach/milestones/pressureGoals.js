import { inConditions } from '../conditions';
import { countOutcomes } from '../counts';

export default {
  key: 'pressure_goals_10',
  icon: 'timer-outline',
  needed: 10,
  progress: ({ history }) => countOutcomes(inConditions(history, { pressure: true })).goals,
};
