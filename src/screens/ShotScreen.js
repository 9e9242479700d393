import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { Button, Caption, IconButton, Note, OutcomeButtons, ZonePicker } from '../components';
import { deleteShot, editShot } from '../redux';
import { useCompact } from '../theme';
import { Screen, useGoBack } from './parts';

export function ShotScreen({ route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const goBack = useGoBack();
  const compact = useCompact();
  const { shot } = route.params;
  const [zone, setZone] = useState(shot.zone);
  // Null until tapped, since even choosing Miss again clears a timeout.
  const [outcome, setOutcome] = useState(null);

  const finishWith = (change) => async () => (await dispatch(change)) && goBack();
  const action = (
    <IconButton
      testID="shot-delete"
      icon="trash-can-outline"
      color="onBar"
      label={t('shot.delete')}
      onPress={finishWith(deleteShot(shot.id))}
    />
  );
  const save = (
    <Button
      testID="confirm"
      label={t('common.save')}
      onPress={finishWith(editShot({ id: shot.id, zone, outcome }))}
    />
  );

  return (
    <Screen title={t('shot.title')} action={action} footer={save}>
      {shot.timedOut && <Note text={t('shot.timedOut')} />}
      <Caption>{t('zone.group')}</Caption>
      <ZonePicker
        picked={zone}
        onPick={setZone}
        style={compact ? styles.compactGoal : styles.goal}
      />
      <Caption>{t('outcome.group')}</Caption>
      <OutcomeButtons
        chosen={outcome ?? shot.outcome}
        compact={compact}
        onChoose={setOutcome}
        style={{ height: compact ? 56 : 88 }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  goal: { height: 260 },
  compactGoal: { height: 172 },
});
