import { drillOf } from './drillPlan';

const STAR_PERCENTS = [40, 60, 80];

/** The goals that one, two and three stars take. */
export const goalsForStars = ({ shotCount }) =>
  STAR_PERCENTS.map((percent) => Math.ceil((shotCount * percent) / 100));

function completedDrillOf(session) {
  const drill = drillOf(session);
  return drill && session.shots.length >= drill.shotCount ? drill : null;
}

/** Kicks are numbered from 1, and both ends count. */
function goalsInKicks({ shots }, from, to) {
  let goals = 0;
  for (let index = from - 1; index < to; index += 1) {
    if (shots[index].outcome === 'goal') goals += 1;
  }
  return goals;
}

const resultOf = (drill, goals) => ({
  goals,
  shots: drill.shotCount,
  stars: goalsForStars(drill).filter((needed) => goals >= needed).length,
});

/** { goals, shots, stars } over a drill's own kicks. Null unless the session took them all. */
export function drillResultOf(session) {
  const drill = completedDrillOf(session);
  return drill && resultOf(drill, goalsInKicks(session, 1, drill.shotCount));
}

/** The best result of each drill that has been completed, by the drill's id. */
export function bestDrillResults(history) {
  const best = new Map();
  for (const { session } of history) {
    const drill = completedDrillOf(session);
    if (!drill) continue;
    const goals = goalsInKicks(session, 1, drill.shotCount);
    if (goals > (best.get(drill.id)?.goals ?? -1)) best.set(drill.id, resultOf(drill, goals));
  }
  return best;
}

/**
 * { won, lost, winner } for a completed drill whose phases are shoot-outs, and otherwise null.
 * `winner` is 'player', 'neither', 'keeper', or 'otherTeam' in a drill that is played alone.
 */
export function shootOutsOf(session) {
  const { goalsToWin, phases, needsKeeper } = completedDrillOf(session) ?? {};
  if (!goalsToWin) return null;
  const won = phases.filter(({ from, to }) => goalsInKicks(session, from, to) >= goalsToWin).length;
  const lost = phases.length - won;
  const opponent = needsKeeper ? 'keeper' : 'otherTeam';
  return { won, lost, winner: won === lost ? 'neither' : won > lost ? 'player' : opponent };
}
