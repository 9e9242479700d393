import { useTranslation } from 'react-i18next';

import { Button, IconButton, Tile } from '../../components';
import { WARM_UP_LESSON_ID, findDrill } from '../../content';
import { Screen, drillWords, lessonWords, useSessionStart } from '../parts';
import { Facts } from './Facts';
import { Instructions } from './Instructions';
import { Safety } from './Safety';
import { StarGoals } from './StarGoals';
import { Targets } from './Targets';
import { Why } from './Why';
import { useDrillReason } from './useDrillReason';

/** `route.params` has the `drillId`, and whatever useDrillReason() reads of what it is for. */
export function DrillScreen({ navigation, route }) {
  const { t } = useTranslation();
  const drill = findDrill(route.params.drillId);
  const { id: drillId, pressure, lessonId } = drill;
  const reason = useDrillReason(route.params);
  const { start, dialog } = useSessionStart();

  const lessonButton = (
    <IconButton
      testID="drill-lesson"
      icon="book-open-outline"
      color="onBar"
      label={t('drill.lesson', { title: lessonWords(t, lessonId).title })}
      onPress={() => navigation.navigate('Lesson', { lessonId })}
    />
  );
  const footer = (
    <>
      <Safety onPress={() => navigation.navigate('Lesson', { lessonId: WARM_UP_LESSON_ID })} />
      <Button
        testID="drill-start"
        icon="play"
        label={t('drill.start')}
        onPress={() => start({ drillId, pressure, ...reason.sessionFields })}
      />
    </>
  );

  return (
    <Screen title={drillWords(t, drillId).title} action={lessonButton} footer={footer}>
      <Tile>
        <Targets drill={drill} />
        <Facts drill={drill} />
      </Tile>
      <StarGoals drill={drill} />
      <Why drill={drill} reason={reason} />
      <Instructions drill={drill} />
      {dialog}
    </Screen>
  );
}
