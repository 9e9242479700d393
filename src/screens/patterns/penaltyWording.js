import { directionOf } from '../../coach';
import { namesOfZone } from './weakZone';
import { joinSentences } from './wording';

// No penalty is certain, so the promise stops short of 10 in 10.
const MOST_TENTHS = 9;

/** What the player must do before the coach can name a first choice. */
export function describePenaltyNeeds(t, { against, shots, shotsNeeded: count }) {
  if (shots === 0) return t('penalty.noShots', { count });
  return count > 0
    ? t(`penalty.needsShots.${against}`, { count })
    : t(`penalty.needsZone.${against}`);
}

function describePromise(t, expected) {
  if (expected === null) return t('penalty.noRate');
  const tenths = Math.min(MOST_TENTHS, Math.round(expected / 10));
  return tenths === 0 ? t('penalty.expectFew') : t('penalty.expect', { tenths });
}

/** The advice for a penalty that has a first choice. It owns up to a choice that is a weak zone. */
export function describePenaltyAdvice(t, { first, second, expected, against }, insights) {
  const isWeak = ({ zone }) =>
    insights.some(
      ({ type, subject, strength, detail }) =>
        type === 'weak_zone' && subject === zone && strength !== 'better' && !detail.cause,
    );
  return joinSentences([
    describePromise(t, expected),
    !second && t(`penalty.needsSecond.${against}`),
    second &&
      against === 'keeper' &&
      t('penalty.mixItUp', { way: t(`way.${directionOf(second.zone)}`) }),
    ...[first, second]
      .filter((choice) => choice && isWeak(choice))
      .map(({ zone }) => t('penalty.weakChoice', namesOfZone(t, zone))),
  ]);
}
