import { lostTo } from '../counts';
import { SHOTS_TO_JUDGE, zoneLosingMost } from './judgedZones';

/** What most of a zone's lost goals go to, or null if there is no one thing, or too little to go on. */
function causeOf(zone) {
  const cause = lostTo(zone);
  return zone.shots < SHOTS_TO_JUDGE || ['mixed', 'nothing'].includes(cause) ? null : cause;
}

function findLiveInsight({ band, zones }, insights) {
  const live = insights.filter(({ strength }) => strength !== 'better');
  const isInBar = (subject) => zones.some(({ zone }) => zone === subject);
  // A side that is overused needs fewer shots before it needs better ones.
  return (
    live.find(({ type, subject }) => type === 'predictable' && subject === band) ??
    live.find(({ type, subject }) => type === 'weak_zone' && isInBar(subject))
  );
}

/**
 * What a bar's drill would be for. Its `kind` is 'insight' or 'losingZone', or else why there is no
 * drill: 'noShots', 'noneJudged' or 'nothingLost'. `zone` is the count of the zone concerned, and
 * `skipsZones` says that a zone with too few shots to judge has lost goals too.
 */
export function findBarDrillReason(bar, insights) {
  if (bar.shots === 0) return { kind: 'noShots' };
  const insight = findLiveInsight(bar, insights);
  if (insight) {
    const zone = bar.zones.find((candidate) => candidate.zone === insight.subject);
    return { kind: 'insight', insight, zone, cause: zone && causeOf(zone) };
  }
  const unjudged = bar.zones.filter(({ shots }) => shots < SHOTS_TO_JUDGE);
  if (unjudged.length === bar.zones.length) return { kind: 'noneJudged' };
  const skipsZones = unjudged.some(({ shots, goals }) => goals < shots);
  const zone = zoneLosingMost(bar.zones);
  return zone
    ? { kind: 'losingZone', zone, cause: causeOf(zone), skipsZones }
    : { kind: 'nothingLost', skipsZones };
}
