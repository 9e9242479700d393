import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Button, Caption, Heatmap, Row, Tile } from '../../components';
import { selectInsights, selectMilestones, selectSessionSummary } from '../../redux';
import {
  AllInsightsRow,
  Screen,
  StrengthBadge,
  TotalsTile,
  showDrillFor,
  useGoBack,
} from '../parts';
import { titleOfInsight } from '../patterns';
import { Purpose } from './Purpose';

function InsightNews({ idsBefore, navigation }) {
  const { t } = useTranslation();
  const insights = useSelector(selectInsights);
  const appeared = insights.filter(({ id }) => !idsBefore.includes(id));
  const gone = idsBefore.filter(
    (id) => titleOfInsight(t, id) && !insights.some((one) => one.id === id),
  );
  return (
    <Tile flush>
      {appeared.map((insight) => (
        <Row
          key={insight.id}
          testID={`appeared-${insight.id}`}
          icon="lightbulb-on-outline"
          title={titleOfInsight(t, insight.id)}
          description={t('summary.appeared')}
          trailing={<StrengthBadge insight={insight} />}
          onPress={() => showDrillFor(navigation, insight)}
        />
      ))}
      {gone.map((id) => (
        <Row
          key={id}
          testID={`gone-${id}`}
          icon="lightbulb-off-outline"
          iconColor="quiet"
          title={titleOfInsight(t, id)}
          description={t('summary.gone')}
        />
      ))}
      <AllInsightsRow testID="summary-insights" icon="format-list-bulleted" insights={insights} />
    </Tile>
  );
}

/** `route.params.session` is the session as it was while open, with what it knew at its start. */
export function SummaryScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { id, insightIds, purpose } = route.params.session;
  const summary = useSelector((state) => selectSessionSummary(state, id));
  const earned = useSelector(selectMilestones).filter(({ unlock }) => unlock?.sessionId === id);
  const done = <Button testID="done" label={t('summary.done')} onPress={useGoBack()} />;
  return (
    <Screen noBack title={t('summary.title')} footer={done}>
      <TotalsTile name="summary" summary={summary} />
      <Tile>
        <Heatmap mini name="summary-heat" zones={summary.zones} />
      </Tile>
      {purpose && titleOfInsight(t, purpose.id) && <Purpose insight={purpose} span={summary} />}
      {earned.length > 0 && (
        <>
          <Caption>{t('summary.milestones', { count: earned.length })}</Caption>
          <Tile flush>
            {earned.map(({ key, icon }) => (
              <Row
                key={key}
                testID={`new-${key}`}
                icon={icon}
                iconColor="good"
                title={t(`milestones.names.${key}`)}
              />
            ))}
          </Tile>
        </>
      )}
      <Caption>{t('insights.title')}</Caption>
      <InsightNews idsBefore={insightIds} navigation={navigation} />
    </Screen>
  );
}
