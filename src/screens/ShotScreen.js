import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector, useStore } from 'react-redux';

import { dayOf } from '../clock';
import { Button, Dialog, IconButton, OutcomeButtons, Text, ZonePicker } from '../components';
import { joinFacts } from '../i18n';
import { addForgottenShot, deleteShot, editShot, selectSession, selectToday } from '../redux';
import { SPACE, useCompact } from '../theme';
import { Screen, dayInWords, sessionTitle, timeInWords } from './parts';

/** Asks before Back drops what was changed. `leave(screens)` goes without asking. */
function useLeaving(navigation, hasChanges) {
  const [isAsking, setIsAsking] = useState(false);
  const mayLeave = useRef(false);
  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (!hasChanges || mayLeave.current) return;
        event.preventDefault();
        setIsAsking(true);
      }),
    [navigation, hasChanges],
  );
  function leave(screens = 1) {
    mayLeave.current = true;
    setIsAsking(false);
    navigation.pop(screens);
  }
  return { isAsking, leave, stay: () => setIsAsking(false) };
}

/** Edits the shot `shotId` of the session `sessionId`, or with no `shotId` adds a kick to it. */
export function ShotScreen({ navigation, route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const store = useStore();
  const compact = useCompact();
  const today = useSelector(selectToday);
  const { sessionId, shotId } = route.params;
  // As it was when the editor opened, which is what the changes are to.
  const [session] = useState(() => selectSession(store.getState(), sessionId));
  const shot = session.shots.find(({ id }) => id === shotId);
  const [zoneBefore, outcomeBefore] = [
    shot?.zone ?? null,
    shot && !shot.timedOut ? shot.outcome : null,
  ];
  const [zone, setZone] = useState(zoneBefore);
  const [outcome, setOutcome] = useState(outcomeBefore);
  const { isAsking, leave, stay } = useLeaving(
    navigation,
    zone !== zoneBefore || outcome !== outcomeBefore,
  );

  async function save() {
    const change = shot ? editShot : addForgottenShot;
    if (await dispatch(change({ sessionId, shotId, zone, outcome }))) leave();
  }

  async function remove() {
    const isOverItsList = navigation.getState().routes.at(-2).name === 'PastSession';
    const screens = isOverItsList && session.shots.length === 1 ? 2 : 1;
    if (await dispatch(deleteShot({ sessionId, shotId }))) leave(screens);
  }

  const saveButton = {
    testID: 'confirm',
    label: t('common.save'),
    disabled: !shot && (zone === null || outcome === null),
    onPress: save,
  };
  const bin = shot && (
    <IconButton
      testID="shot-delete"
      icon="trash-can-outline"
      color="onBar"
      label={t('shot.delete')}
      onPress={remove}
    />
  );
  const { takenAt, utcOffset } = shot ?? session.shots.at(-1);
  const facts = [
    sessionTitle(t, session),
    dayInWords(t, dayOf(takenAt, utcOffset), today),
    shot && timeInWords(t, session, takenAt, utcOffset),
  ];
  const place = { number: session.shots.indexOf(shot) + 1, kicks: session.shots.length };

  return (
    <Screen
      title={shot ? t('shot.title', place) : t('history.addKick')}
      action={bin}
      // The dialog's own button takes over while it is open.
      footer={<Button {...saveButton} testID={isAsking ? undefined : 'confirm'} />}
    >
      <Text testID="shot-which" variant="detail" color="quiet" center>
        {joinFacts(t, facts)}
      </Text>
      <Text color={shot?.timedOut ? 'warning' : 'text'} center style={styles.question}>
        {t(shot?.timedOut ? 'shot.timedOut' : 'shot.question')}
      </Text>
      <ZonePicker picked={zone} onPick={setZone} style={styles.goal} />
      <OutcomeButtons
        isChoice
        keeper={session.keeper}
        solid={outcome}
        compact={compact}
        onChoose={setOutcome}
        style={{ height: compact ? 56 : 88 }}
      />
      {isAsking && (
        <Dialog
          title={t(shot ? 'shot.keepChanges' : 'shot.keepKick')}
          onCancel={stay}
          actions={[
            {
              testID: 'shot-discard',
              color: 'error',
              label: t('common.discard'),
              onPress: () => leave(),
            },
            saveButton,
          ]}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  question: { paddingHorizontal: SPACE.s },
  goal: { flexGrow: 1, flexBasis: 164, maxHeight: 300 },
});
