import { useTranslation } from 'react-i18next';

import { takeawayOf } from '../../coach';
import { namesOfZone } from '../patterns';
import { Paragraph } from './Paragraph';

function costInWords(t, { band, zone, cause, isEarly, goalsLost, accuracy, elsewhere }) {
  if (cause) return t(`spread.cause.${cause}`);
  if (band) return t(`spread.cost.${band}`, { accuracy, elsewhere });
  const values = { ...namesOfZone(t, zone), count: goalsLost };
  return t(isEarly ? 'spread.cost.earlyZone' : 'spread.cost.zone', values);
}

/** What costs the player goals, and then which way they lean or else where those goals go. */
export function Takeaway({ spread, history, today, insights }) {
  const { t } = useTranslation();
  const { cost, lean, isTooSoon } = takeawayOf(spread, history, today, insights);
  const found = [
    cost && costInWords(t, cost),
    lean
      ? t(`spread.lean.${lean.kind}.${lean.band}`, lean)
      : cost?.loss && t(`stats.loss.${cost.loss}`),
  ];
  const nothing = [t(isTooSoon ? 'spread.tooSoon' : 'spread.noCost')];
  return <Paragraph testID="takeaway" sentences={cost || lean ? found : nothing} />;
}
