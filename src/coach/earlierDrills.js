import { scoreOf } from './counts';
import { drillOf } from './drillPlan';

/**
 * A drill session against those of the same drill before it: { last, lastKeeper, isBest }, or null
 * if there were none. Only a complete drill is a best, and only among those that were as complete
 * and had a keeper or not as it did.
 */
export function compareWithEarlierDrills(history, session) {
  const drill = drillOf(session);
  const sessions = new Set(
    history.filter((one) => one.session.drillId === drill?.id).map((one) => one.session),
  );
  const earlier = [...sessions].slice(0, [...sessions].indexOf(session));
  if (!drill || earlier.length === 0) return null;

  const isComplete = ({ shots }) => shots.length >= drill.shotCount;
  const rateOf = (one) => scoreOf([one]).goals / one.shots.length;
  const rivals = earlier.filter((one) => one.keeper === session.keeper && isComplete(one));
  return {
    last: scoreOf([earlier.at(-1)]),
    lastKeeper: earlier.at(-1).keeper,
    isBest:
      isComplete(session) &&
      rivals.length > 0 &&
      rivals.every((one) => rateOf(one) < rateOf(session)),
  };
}
