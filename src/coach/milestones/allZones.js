import { countOf } from '../tally';
import { ZONES } from '../zones';

export default {
  key: 'all_zones',
  icon: 'grid',
  needed: ZONES.length,
  progress: ({ history }) =>
    ZONES.filter((zone) => countOf(history.total, { zones: [zone] }).goals > 0).length,
};
