import { longestRunOf } from '../longestRun';

export default {
  key: 'goal_run_10',
  icon: 'lightning-bolt',
  needed: 10,
  // A run that deleting or moving shots has made is no achievement, until a shot adds to it.
  progress: ({ history, isEarning }) => longestRunOf(history, isEarning).goals,
};
