import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { isOpenInsight } from '../../coach';
import { Caption } from '../../components';
import { selectInsights, selectPenalty, selectProgress } from '../../redux';
import { InsightRow } from '../patterns';
import { PenaltyRow } from './PenaltyRow';
import { ProgressRow } from './ProgressRow';
import { Recommendation } from './Recommendation';

const MOST_ROWS = 3;

/** What the coach has to say on Home: good news, then insights, then the penalty if there is room. */
export function Advice() {
  const { t } = useTranslation();
  const hasPenalty = useSelector(selectPenalty).first !== null;
  const isImproving = useSelector(selectProgress).verdict === 'up';
  const room = MOST_ROWS - (isImproving ? 1 : 0);
  const insights = useSelector(selectInsights).filter(isOpenInsight).slice(0, room);
  return (
    <>
      <Caption>{t('advice.recommended')}</Caption>
      <Recommendation />
      {(isImproving || insights.length > 0 || hasPenalty) && (
        <Caption>{t('insights.title')}</Caption>
      )}
      <ProgressRow />
      {insights.map((insight) => (
        <InsightRow key={insight.id} testID={`home-insight-${insight.id}`} insight={insight} />
      ))}
      {insights.length < room && <PenaltyRow />}
    </>
  );
}
