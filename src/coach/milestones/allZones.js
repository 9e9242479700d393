import { summarise } from '../counts';
import { ZONES } from '../zones';

export default {
  key: 'all_zones',
  icon: 'grid',
  needed: ZONES.length,
  progress: ({ history }) => summarise(history).zones.filter(({ goals }) => goals > 0).length,
};
