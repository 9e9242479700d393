export default {
  key: 'goal_run_10',
  icon: 'lightning-bolt',
  needed: 10,
  progress: ({ history }) => history.bestRun,
};
