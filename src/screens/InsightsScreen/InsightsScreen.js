import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Caption, HelpButton, Icon, Note, Row, Tile } from '../../components';
import { selectFollowUps, selectInsights } from '../../redux';
import { Screen, useFindings, useSessionStart } from '../parts';
import { FollowUpCard } from './FollowUpCard';
import { InsightCard } from './InsightCard';
import { PenaltyCard } from './PenaltyCard';
import { ProgressTile } from './ProgressTile';

// Past this many cards, those that are only being worked on fold into a row.
const MOST_CARDS = 4;

const sameSubjectAs = (one) => (other) => one.id === other.id;
const isGoodNews = ({ verdict }) => verdict === 'better';

function WorkingOn({ followUps, room, onStart }) {
  const { t } = useTranslation();
  const [isUnfolded, setIsUnfolded] = useState(false);
  const [goodNews, rest] = [true, false].map((kind) =>
    followUps.filter((one) => isGoodNews(one) === kind),
  );
  const shown = [...goodNews, ...rest].slice(
    0,
    isUnfolded ? Infinity : Math.max(room, goodNews.length),
  );
  const count = followUps.length - shown.length;
  return (
    <>
      {shown.map((followUp) => (
        <FollowUpCard key={followUp.id} followUp={followUp} onStart={onStart} />
      ))}
      {count > 0 && (
        <Tile flush>
          <Row
            testID="more-working-on"
            title={t('followUp.folded', { count })}
            trailing={<Icon name="chevron-down" color="quiet" />}
            onPress={() => setIsUnfolded(true)}
          />
        </Tile>
      )}
    </>
  );
}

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
      <WorkingOn followUps={workingOn} room={MOST_CARDS - insights.length} onStart={start} />
      <Caption>{t('penalty.title')}</Caption>
      <PenaltyCard onStart={start} />
      {dialog}
    </Screen>
  );
}
