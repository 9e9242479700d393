import { scoreOf } from './counts';
import { drillOf } from './drillPlan';

const STAR_PERCENTS = [40, 60, 80];

/** The goals that one, two and three stars take. */
export const goalsForStars = ({ shotCount }) =>
  STAR_PERCENTS.map((percent) => Math.ceil((shotCount * percent) / 100));

/** { goals, shots, stars } over a drill's own kicks. Null unless the session took them all. */
export function drillResultOf(session) {
  const drill = drillOf(session);
  if (!drill || session.shots.length < drill.shotCount) return null;
  const score = scoreOf([{ shots: session.shots.slice(0, drill.shotCount) }]);
  return { ...score, stars: goalsForStars(drill).filter((goals) => score.goals >= goals).length };
}

/** The best result of each drill that has been completed, by the drill's id. */
export function bestDrillResults(history) {
  const best = new Map();
  for (const { session } of history) {
    const result = session.drillId !== null && drillResultOf(session);
    if (result && result.goals > (best.get(session.drillId)?.goals ?? -1)) {
      best.set(session.drillId, result);
    }
  }
  return best;
}
