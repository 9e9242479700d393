import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { formatDay } from '../../clock';
import { MILESTONES, between, listTrainingDays, splitByDay, summarise } from '../../coach';
import { Button, Caption, Heatmap, Row, Text, Tile } from '../../components';
import {
  selectHistory,
  selectProfile,
  selectSession,
  selectToday,
  selectUnlocks,
} from '../../redux';
import { SPACE } from '../../theme';
import {
  AllInsightsRow,
  Screen,
  TotalsTile,
  joinFacts,
  sessionTitle,
  useGoBack,
  useLastPresent,
} from '../parts';
import { CoachNotes } from './CoachNotes';
import { LastTime } from './LastTime';

const MINUTE_MS = 60_000;
// Any longer and the session was left open, so its length says nothing.
const LONGEST_MINUTES = 240;

const Facts = (props) => (
  <Text variant="detail" color="quiet" center style={{ paddingHorizontal: SPACE.l }} {...props} />
);

function Totals({ session, days, summary }) {
  const { t } = useTranslation();
  const today = useSelector(selectToday);
  const { day, shots } = days.at(-1);
  const minutes = Math.round((shots.at(-1).takenAt - session.startedAt) / MINUTE_MS);
  const about = [
    sessionTitle(t, session),
    t(session.keeper ? 'summary.keeper' : 'summary.emptyGoal'),
    day !== today && formatDay(day, 'weekday'),
    minutes > 0 && minutes <= LONGEST_MINUTES && t('summary.minutes', { minutes }),
  ];
  const { timedOut, unzonedShots } = summary;
  const oddities = [
    timedOut > 0 && t('summary.timedOut', { count: timedOut }),
    unzonedShots > 0 && t('summary.unzoned', { count: unzonedShots }),
  ].filter(Boolean);
  const header = <Facts testID="summary-about">{joinFacts(t, about)}</Facts>;
  return (
    <TotalsTile name="summary" summary={summary} header={header} style={{ gap: SPACE.s }}>
      {oddities.length > 0 && <Facts testID="summary-oddities">{oddities.join(' ')}</Facts>}
      <LastTime session={session} />
    </TotalsTile>
  );
}

function NewMilestones({ sessionId }) {
  const { t } = useTranslation();
  const unlocks = useSelector(selectUnlocks).filter((unlock) => unlock.sessionId === sessionId);
  const earned = MILESTONES.filter(({ key }) => unlocks.some((unlock) => unlock.key === key));
  if (earned.length === 0) return null;
  return (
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
  );
}

function DailyGoal({ day }) {
  const { t } = useTranslation();
  const today = useSelector(selectToday);
  const thatDay = between(useSelector(selectHistory), day, day);
  const [trainingDay] = listTrainingDays(thatDay, useSelector(selectProfile));
  if (!trainingDay?.isOnTarget) return null;
  return (
    <Tile flush>
      <Row
        testID="summary-goal-met"
        icon="check-circle"
        iconColor="good"
        title={t('summary.goalMet')}
        description={t(day === today ? 'summary.shotsToday' : 'summary.shotsThatDay', trainingDay)}
      />
    </Tile>
  );
}

/** `insightIdsBefore` are the insights that the player had been shown before the session ended. */
export function SummaryScreen({ route }) {
  const { t } = useTranslation();
  const { sessionId, insightIdsBefore } = route.params;
  const session = useLastPresent((state) => selectSession(state, sessionId));
  const days = splitByDay(session);
  const summary = summarise(days);
  const done = <Button testID="done" label={t('summary.done')} onPress={useGoBack()} />;
  return (
    <Screen noBack title={t('summary.title')} footer={done}>
      <Totals {...{ session, days, summary }} />
      <Tile>
        <Heatmap mini name="summary-heat" zones={summary.zones} />
      </Tile>
      <NewMilestones sessionId={sessionId} />
      <CoachNotes session={session} insightIdsBefore={insightIdsBefore} />
      <DailyGoal day={days.at(-1).day} />
      <AllInsightsRow testID="summary-insights" />
    </Screen>
  );
}
