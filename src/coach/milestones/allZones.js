import { between } from '../history';
import { ZONES } from '../zones';

const hasGoalIn = (history, zone) =>
  history.some(({ shots }) => shots.some((shot) => shot.zone === zone && shot.outcome === 'goal'));

export default {
  key: 'all_zones',
  icon: 'grid',
  needed: ZONES.length,
  progress: ({ history }) => ZONES.filter((zone) => hasGoalIn(history, zone)).length,
  // Only a zone's first goal can do it, which spares most shots a search of the whole history.
  canBeUnlockedBy: ({ shot, day }, { history }) =>
    shot.outcome === 'goal' && !hasGoalIn(between(history, -Infinity, day - 1), shot.zone),
};
