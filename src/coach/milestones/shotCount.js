import { numberOfShots } from '../history';

const shotCount = (key, needed, icon) => ({
  key,
  icon,
  needed,
  progress: ({ history }) => numberOfShots(history),
});

export default [
  shotCount('first_shot', 1, 'soccer'),
  shotCount('shots_100', 100, 'medal-outline'),
  shotCount('shots_500', 500, 'medal'),
  shotCount('shots_1000', 1000, 'trophy'),
];
