import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Caption, HelpButton, Note } from '../../components';
import { selectFollowUps, selectInsights } from '../../redux';
import { Screen, useFindings, useSessionStart } from '../parts';
import { FollowUpCard } from './FollowUpCard';
import { InsightCard } from './InsightCard';
import { PenaltyCard } from './PenaltyCard';
import { ProgressTile } from './ProgressTile';

const sameSubjectAs = (one) => (other) => one.id === other.id;

export function InsightsScreen() {
  const { t } = useTranslation();
  useFindings();
  const insights = useSelector(selectInsights);
  const followUps = useSelector(selectFollowUps);
  const workingOn = followUps.filter((followUp) => !insights.some(sameSubjectAs(followUp)));
  const { start, dialog } = useSessionStart();
  const help = <HelpButton color="onBar" title={t('insights.title')} text={t('insights.help')} />;
  return (
    <Screen title={t('insights.title')} action={help}>
      <ProgressTile />
      <Caption>{t('insights.toWorkOn')}</Caption>
      {insights.length + workingOn.length === 0 && (
        <Note testID="insights-empty" title={t('insights.emptyTitle')} text={t('insights.empty')} />
      )}
      {insights.map((insight) => (
        <InsightCard
          key={insight.id}
          insight={insight}
          followUp={followUps.find(sameSubjectAs(insight))}
        />
      ))}
      {workingOn.map((followUp) => (
        <FollowUpCard key={followUp.id} followUp={followUp} onStart={start} />
      ))}
      <Caption>{t('penalty.title')}</Caption>
      <PenaltyCard onStart={start} />
      {dialog}
    </Screen>
  );
}
