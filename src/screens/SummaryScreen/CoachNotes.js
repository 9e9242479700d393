import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { findSubject, isOpenInsight, measureInSession } from '../../coach';
import { Caption, Heading, Meters, Row, Text, Tile } from '../../components';
import { selectFollowUps, selectInsights } from '../../redux';
import { InsightRow, describeFollowUp, speakerFor } from '../patterns';

function FollowUpNote({ followUp, sessionId }) {
  const { t } = useTranslation();
  const { title, meters, verdict, note } = describeFollowUp(t, followUp, sessionId);
  return (
    <Tile testID={`working-${followUp.id}`}>
      <Heading>{title}</Heading>
      <Meters rows={meters} />
      {note && (
        <Text variant="detail" color="quiet">
          {note}
        </Text>
      )}
      <Text testID="verdict">{verdict}</Text>
    </Tile>
  );
}

function GoneRow({ subject }) {
  const { t } = useTranslation();
  return (
    <Tile flush>
      <Row
        testID={`gone-${subject.id}`}
        icon="lightbulb-off-outline"
        iconColor="quiet"
        title={speakerFor(t, subject)('title')}
        description={t('insights.gone')}
      />
    </Tile>
  );
}

/** The follow-ups that a session had a part in, and the insights that came or went during it. */
export function CoachNotes({ session, insightIdsBefore }) {
  const { t } = useTranslation();
  const insights = useSelector(selectInsights);
  const allFollowUps = useSelector(selectFollowUps);
  const followUps = allFollowUps.filter(
    (followUp) =>
      followUp.id === session.subjectId || measureInSession(followUp, session.id).shots > 0,
  );
  const appeared = insights.filter(
    (insight) => isOpenInsight(insight) && !insightIdsBefore.includes(insight.id),
  );
  // A drill can clear a flag and change nothing, so a subject with a follow-up is left to its card.
  const gone = insightIdsBefore
    .filter((id) => ![...insights, ...allFollowUps].some((live) => live.id === id))
    .map(findSubject)
    .filter(Boolean);

  return (
    <>
      {followUps.length > 0 && <Caption>{t('followUp.heading')}</Caption>}
      {followUps.map((followUp) => (
        <FollowUpNote key={followUp.id} followUp={followUp} sessionId={session.id} />
      ))}
      {appeared.length > 0 && (
        <Caption>{t('insights.appeared', { count: appeared.length })}</Caption>
      )}
      {appeared.map((insight) => (
        <InsightRow key={insight.id} testID={`appeared-${insight.id}`} insight={insight} />
      ))}
      {gone.length > 0 && <Caption>{t('insights.goneHeading')}</Caption>}
      {gone.map((subject) => (
        <GoneRow key={subject.id} subject={subject} />
      ))}
    </>
  );
}
