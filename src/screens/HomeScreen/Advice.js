import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { isOpenInsight } from '../../coach';
import { Caption, Tile } from '../../components';
import { selectPenalty } from '../../redux';
import { joinFacts, useFreshInsights } from '../parts';
import { InsightRow, PenaltyPicture, PictureRow, namesOfZone } from '../patterns';
import { Recommendation } from './Recommendation';

const INSIGHTS_SHOWN = 3;

function PenaltyRow({ penalty }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { first, second } = penalty;
  const facts = [
    t('common.scored', { goals: first.goals, shots: first.shots }),
    second && t('penalty.rowSecond', namesOfZone(t, second.zone)),
  ];
  return (
    <Tile flush>
      <PictureRow
        testID="home-penalty"
        picture={<PenaltyPicture penalty={penalty} />}
        title={t('penalty.row', namesOfZone(t, first.zone))}
        description={joinFacts(t, facts)}
        onPress={() => navigation.navigate('Insights')}
      />
    </Tile>
  );
}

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
