import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { isOpenInsight } from '../../coach';
import { Caption } from '../../components';
import { selectPenalty } from '../../redux';
import { useFreshInsights } from '../parts';
import { InsightRow } from '../patterns';
import { PenaltyRow } from './PenaltyRow';
import { Recommendation } from './Recommendation';

const INSIGHTS_SHOWN = 3;

/** What the coach has to say on Home. */
export function Advice() {
  const { t } = useTranslation();
  const penalty = useSelector(selectPenalty);
  const insights = useFreshInsights().filter(isOpenInsight).slice(0, INSIGHTS_SHOWN);
  return (
    <>
      <Caption>{t('advice.recommended')}</Caption>
      <Recommendation />
      {(penalty.first || insights.length > 0) && <Caption>{t('insights.title')}</Caption>}
      {penalty.first && <PenaltyRow penalty={penalty} />}
      {insights.map((insight) => (
        <InsightRow key={insight.id} testID={`home-insight-${insight.id}`} insight={insight} />
      ))}
    </>
  );
}
