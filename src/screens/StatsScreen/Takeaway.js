import { useTranslation } from 'react-i18next';

import { takeawayOf } from '../../coach';
import { Sentences } from './Sentences';

export function Takeaway({ spread, view }) {
  const { t } = useTranslation();
  const { habit, costs } = takeawayOf(spread, view);
  const sentences = [
    habit &&
      t(`spread.habit.${habit.kind}`, {
        way: habit.band && t(`spread.leanWay.${habit.band}`),
        hits: habit.hits,
        shots: habit.shots,
        lastWay: view.direction && t(`way.${view.direction}`),
        lastHits: view.hits,
        lastShots: view.shots,
      }),
    habit?.accuracies && t('spread.leanAccuracy', habit.accuracies),
    ...costs.map((cost) => t(`spread.cost.${cost.band}`, cost)),
    // With two costs the paragraph is long enough, and each bar's detail gives its cause.
    costs.length === 1 && costs[0].cause !== 'mixed' && t(`stats.cause.${costs[0].cause}`),
  ];
  return <Sentences testID="takeaway" sentences={sentences} />;
}
