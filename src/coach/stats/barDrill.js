import { lostTo } from '../counts';
import { isOpenInsight } from '../insights';
import { canBeJudged, withoutScore } from '../numbers';
import { isMended, zoneMostShort } from './judgedZones';

/** What most of a count's lost goals go to, or null if there is no one thing, or too little to go on. */
export function chiefLossOf(count) {
  const loss = lostTo(count);
  return canBeJudged(count) && !['mixed', 'nothing'].includes(loss) ? loss : null;
}

function findOpenInsight({ band, zones }, insights) {
  const open = insights.filter(isOpenInsight);
  const isInBar = (subject) => zones.some(({ zone }) => zone === subject);
  // A side that is overused needs fewer shots before it needs better ones.
  return (
    open.find(({ type, subject }) => type === 'predictable' && subject === band) ??
    open.find(({ type, subject }) => type === 'weak_zone' && isInBar(subject))
  );
}

/**
 * What a bar's drill would be for. Its `kind` is 'insight' or 'shortZone', or else why there is no
 * drill: 'noShots', 'noneJudged', 'noneShort' or 'mended'. `zone` is the count of the zone concerned.
 * `shown` is the countFiltered() that the bar is part of.
 */
export function findBarDrillReason(bar, shown, wholeHistory, insights) {
  if (bar.shots === 0) return { kind: 'noShots' };
  const insight = findOpenInsight(bar, insights);
  if (insight) return { kind: 'insight', insight };
  if (!bar.zones.some(canBeJudged)) return { kind: 'noneJudged' };
  // A zone that is all that the filters show has only the player's other days to be set against.
  const hasOthers = bar.zones.every((zone) => canBeJudged(withoutScore(shown, zone)));
  const zone = zoneMostShort(shown.history, bar.zones, hasOthers ? shown.history : wholeHistory);
  if (!zone) return { kind: 'noneShort' };
  return isMended(insights, zone.zone)
    ? { kind: 'mended', zone }
    : { kind: 'shortZone', zone, loss: chiefLossOf(zone) };
}
