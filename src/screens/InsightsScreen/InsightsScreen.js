import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { HelpButton, Note, Row, Tile } from '../../components';
import { selectHistory } from '../../redux';
import { Screen, showDrillFor, useFreshInsights } from '../parts';
import { InsightCard } from './InsightCard';
import { StillWatching } from './StillWatching';

const CARDS_A_SCREEN = 2;

export function InsightsScreen({ navigation }) {
  const { t } = useTranslation();
  const insights = useFreshInsights();
  const history = useSelector(selectHistory);
  // A screenful of cards is painted first, and what lies below them follows.
  const whole = useDeferredValue(true, insights.length < CARDS_A_SCREEN);
  const help = <HelpButton color="onBar" title={t('insights.title')} text={t('insights.help')} />;
  return (
    <Screen title={t('insights.title')} action={help}>
      {insights.length === 0 && (
        <Note testID="insights-empty" title={t('insights.emptyTitle')} text={t('insights.empty')} />
      )}
      {(whole ? insights : insights.slice(0, CARDS_A_SCREEN)).map((insight) => (
        <InsightCard
          key={insight.id}
          insight={insight}
          history={history}
          onDrill={() => showDrillFor(navigation, insight)}
        />
      ))}
      {whole && (
        <>
          <StillWatching history={history} insights={insights} />
          <Tile flush>
            <Row
              icon="bullseye-arrow"
              title={t('drills.title')}
              onPress={() => navigation.navigate('Drills')}
            />
          </Tile>
        </>
      )}
    </Screen>
  );
}
