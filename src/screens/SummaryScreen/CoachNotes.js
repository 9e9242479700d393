import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { GOALS_TO_MOVE_UP, isOpenInsight } from '../../coach';
import { Heading, Tile } from '../../components';
import { selectFollowUps, selectInsights } from '../../redux';
import { FollowUp, InsightRow, Ladder, describeFollowUp, hasSteps, namesOfZone } from '../patterns';

const describeTry = (t, { zone, goals, shots, move }) =>
  t(`ladder.result.${move}`, { ...namesOfZone(t, zone), goals, shots, needed: GOALS_TO_MOVE_UP });

/**
 * The follow-up that a session was for, or else one that it added to, and at most one insight that
 * came during it. A move on a ladder is next step enough.
 */
export function CoachNotes({ session, insightIdsBefore }) {
  const { t } = useTranslation();
  const insights = useSelector(selectInsights);
  const followUps = useSelector(selectFollowUps);
  const followUp =
    followUps.find(({ id }) => id === session.subjectId) ??
    followUps.find(({ latestSessionId }) => latestSessionId === session.id);
  const insight = insights.find(({ id }) => id === followUp?.id);
  const lastTry = insight?.ladder?.lastTry;
  const wasTry = lastTry?.sessionId === session.id;
  const hasLadder = wasTry && hasSteps(insight);
  const appeared = insights.find(
    (one) => one !== insight && isOpenInsight(one) && !insightIdsBefore.includes(one.id),
  );
  return (
    <>
      {followUp && (
        <Tile testID="summary-follow-up">
          <Heading>
            {wasTry ? describeTry(t, lastTry) : describeFollowUp(t, followUp).title}
          </Heading>
          {hasLadder && <Ladder insight={insight} />}
          <FollowUp {...{ followUp, insight }} brief={hasLadder} afterSession />
        </Tile>
      )}
      {appeared && !wasTry && <InsightRow testID={`appeared-${appeared.id}`} insight={appeared} />}
    </>
  );
}
