import { canBeJudged } from '../numbers';

export { SHOTS_TO_JUDGE } from '../numbers';

const goalsLost = ({ shots, goals }) => shots - goals;

/**
 * The best and weakest of a summary's `zones`, among those with enough shots. Its `kind` is
 * 'ranked', or else why not: 'noneJudged', 'oneJudged' or 'allEqual'. More shots break a tie.
 */
export function rankZones(zones) {
  const judged = zones.filter(canBeJudged);
  if (judged.length === 0) return { kind: 'noneJudged' };
  if (judged.length === 1) return { kind: 'oneJudged', only: judged[0].zone };
  const [best] = [...judged].sort((a, b) => b.accuracy - a.accuracy || b.shots - a.shots);
  const [weakest] = [...judged].sort((a, b) => a.accuracy - b.accuracy || b.shots - a.shots);
  return best.accuracy === weakest.accuracy
    ? { kind: 'allEqual' }
    : { kind: 'ranked', best: best.zone, weakest: weakest.zone };
}

/** Of the zones with enough shots, the one that loses most goals. Null if they lose none. */
export function zoneLosingMost(zones) {
  const losing = zones.filter((zone) => canBeJudged(zone) && goalsLost(zone) > 0);
  return losing.sort((a, b) => goalsLost(b) - goalsLost(a) || a.shots - b.shots)[0] ?? null;
}
