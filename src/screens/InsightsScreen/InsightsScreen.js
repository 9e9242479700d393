import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { stillWatching } from '../../coach';
import { Caption, HelpButton, Note, Row, Tile } from '../../components';
import { selectHistory, selectToday } from '../../redux';
import { Screen, showDrillFor, useFreshInsights } from '../parts';
import { describeWatch } from '../patterns';
import { InsightCard } from './InsightCard';

export function InsightsScreen({ navigation }) {
  const { t } = useTranslation();
  const insights = useFreshInsights();
  const history = useSelector(selectHistory);
  const watching = stillWatching(history, useSelector(selectToday), insights);
  const help = <HelpButton color="onBar" title={t('insights.title')} text={t('insights.help')} />;
  return (
    <Screen title={t('insights.title')} action={help}>
      {insights.length === 0 && (
        <Note testID="insights-empty" title={t('insights.emptyTitle')} text={t('insights.empty')} />
      )}
      {insights.map((insight) => (
        <InsightCard
          key={insight.id}
          insight={insight}
          history={history}
          onDrill={() => showDrillFor(navigation, insight)}
        />
      ))}
      {watching.length > 0 && (
        <>
          <Caption>{t('insights.watching')}</Caption>
          <Tile flush>
            {watching.map((watch) => (
              <Row
                key={watch.type}
                testID={`watching-${watch.type}`}
                iconColor="quiet"
                {...describeWatch(t, watch)}
              />
            ))}
          </Tile>
        </>
      )}
      <Tile flush>
        <Row
          icon="bullseye-arrow"
          title={t('drills.title')}
          onPress={() => navigation.navigate('Drills')}
        />
      </Tile>
    </Screen>
  );
}
