import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { MILESTONES, goodNewsOf, splitByDay } from '../../coach';
import { Button, Row, Tile } from '../../components';
import { selectHistory, selectSession, selectToday, selectUnlocks } from '../../redux';
import { Screen, SessionNote, useGoBack, useLastPresent } from '../parts';
import { CoachNotes } from './CoachNotes';
import { KeeperQuestion } from './KeeperQuestion';
import { NewMilestones } from './NewMilestones';
import { NextStep } from './NextStep';
import { Result } from './Result';
import { describeGoodNews } from './goodNewsWords';

/** `insightIdsBefore` are the insights that the player had been shown before the session ended. */
export function SummaryScreen({ route }) {
  const { t } = useTranslation();
  const { sessionId, insightIdsBefore } = route.params;
  const session = useLastPresent((state) => selectSession(state, sessionId));
  const history = useSelector(selectHistory);
  const today = useSelector(selectToday);
  const unlocks = useSelector(selectUnlocks).filter((unlock) => unlock.sessionId === sessionId);
  const milestones = MILESTONES.filter(({ key }) => unlocks.some((unlock) => unlock.key === key));
  const goodNews = useMemo(() => goodNewsOf(history, session, today), [history, session, today]);

  // Milestones take many words, so the lesser things go unsaid beside them.
  const isBrief = milestones.length > 0;
  const [headline, record] = describeGoodNews(t, goodNews, isBrief);
  const done = <Button testID="done" label={t('summary.done')} onPress={useGoBack()} />;
  return (
    <Screen noBack title={t('summary.title')} footer={done}>
      <Result {...{ session, headline, isBrief }} />
      <KeeperQuestion session={session} />
      {record && (
        <Tile flush>
          <Row {...record} />
        </Tile>
      )}
      <NewMilestones milestones={milestones} />
      <CoachNotes session={session} insightIdsBefore={insightIdsBefore} />
      <NextStep
        wasToday={splitByDay(session).at(-1).day === today}
        isBrief={isBrief || goodNews.records.length > 0}
      />
      <SessionNote session={session} />
    </Screen>
  );
}
