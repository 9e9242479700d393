import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { findSubject, lastScoresByDrill } from '../../coach';
import { Button, Icon, Inline, Text, Tile } from '../../components';
import { findDrill, findLesson } from '../../content';
import { selectHistory, selectInsights, selectProfile } from '../../redux';
import { LessonRow, Screen, useSessionStart } from '../parts';
import { Instructions } from './Instructions';
import { Targets } from './Targets';
import { Why } from './Why';

function Fact({ icon, text }) {
  return (
    <Inline gap="xs">
      <Icon name={icon} size={18} />
      <Text variant="detail" color="quiet">
        {text}
      </Text>
    </Inline>
  );
}

function Facts({ drill }) {
  const { t } = useTranslation();
  const { pressureSeconds: seconds } = useSelector(selectProfile);
  const lastScore = lastScoresByDrill(useSelector(selectHistory)).get(drill.id);
  return (
    <Inline testID="drill-facts" wrap gap="m">
      <Fact icon="soccer" text={t('common.shots', { count: drill.shotCount })} />
      {drill.pressure ? (
        <Fact icon="timer-outline" text={t('drill.timer', { seconds })} />
      ) : (
        <Fact icon="timer-off-outline" text={t('drill.noTimer')} />
      )}
      {lastScore && <Fact icon="history" text={t('drills.lastScore', lastScore)} />}
    </Inline>
  );
}

/**
 * `route.params` is { drillId, subjectId, barCount }. With no `subjectId`, the drill counts for
 * the live insight whose drill it is, if there is one.
 */
export function DrillScreen({ route }) {
  const { t } = useTranslation();
  const { drillId, subjectId, barCount } = route.params;
  const drill = findDrill(drillId);
  const insight = useSelector(selectInsights).find((live) =>
    subjectId ? live.id === subjectId : live.drillId === drillId,
  );
  const subject = findSubject(subjectId ?? insight?.id);
  const { start, dialog } = useSessionStart();
  const fields = {
    drillId,
    pressure: drill.pressure,
    subjectId: subject?.id ?? null,
    ...(drill.needsKeeper && { keeper: true }),
  };
  const footer = (
    <Button
      testID="drill-start"
      icon="play"
      label={t('drill.start')}
      onPress={() => start(fields)}
    />
  );

  return (
    <Screen title={drill.title} footer={footer}>
      <Tile>
        <Targets drill={drill} />
        <Facts drill={drill} />
      </Tile>
      <Why drill={drill} subject={subject} insight={insight} barCount={barCount} />
      <Instructions drill={drill} />
      <Tile flush>
        <LessonRow testID="drill-lesson" lesson={findLesson(drill.lessonId)} />
      </Tile>
      {dialog}
    </Screen>
  );
}
