import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Caption, HelpButton, Note, Row, Tile } from '../../components';
import { selectFollowUps } from '../../redux';
import { Screen, useFreshInsights, useSessionStart } from '../parts';
import { FollowUpCard } from './FollowUpCard';
import { InsightCard } from './InsightCard';
import { PenaltyCard } from './PenaltyCard';

export function InsightsScreen({ navigation }) {
  const { t } = useTranslation();
  const insights = useFreshInsights();
  const followUps = useSelector(selectFollowUps);
  const { start, dialog } = useSessionStart();
  const help = <HelpButton color="onBar" title={t('insights.title')} text={t('insights.help')} />;
  return (
    <Screen title={t('insights.title')} action={help}>
      <PenaltyCard insights={insights} onStart={start} />
      {(insights.length > 0 || followUps.length === 0) && (
        <Caption>{t('insights.patterns')}</Caption>
      )}
      {insights.length === 0 && followUps.length === 0 && (
        <Note testID="insights-empty" title={t('insights.emptyTitle')} text={t('insights.empty')} />
      )}
      {insights.map((insight) => (
        <InsightCard key={insight.id} insight={insight} />
      ))}
      {followUps.length > 0 && <Caption>{t('followUp.heading')}</Caption>}
      {followUps.map((followUp) => (
        <FollowUpCard key={followUp.id} followUp={followUp} onStart={start} />
      ))}
      <Tile flush>
        <Row
          testID="insights-drills"
          icon="bullseye-arrow"
          title={t('drills.title')}
          onPress={() => navigation.navigate('Drills')}
        />
      </Tile>
      {dialog}
    </Screen>
  );
}
