import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { firstDayOfMonth } from '../clock';
import { Button, Text } from '../components';
import { formatDay } from '../i18n';
import { moveSession, selectToday } from '../redux';
import { SPACE } from '../theme';
import { Screen, TrainingCalendar, useGoBack, useSessionStart } from './parts';

/** Picks a day up to today: for a new session, or with `sessionId` to move that one to. */
export function DayPickerScreen({ route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const goBack = useGoBack();
  const today = useSelector(selectToday);
  const { start, dialog } = useSessionStart();
  const { sessionId, ...opening } = route.params;
  const [month, setMonth] = useState(Math.min(opening.month, firstDayOfMonth(today)));
  const [day, setDay] = useState(opening.day <= today ? opening.day : null);

  const words = sessionId ? 'dayPicker.move' : 'dayPicker.add';
  const move = async () => (await dispatch(moveSession({ sessionId, day }))) && goBack();
  const footer = (
    <Button
      // The dialog's own button takes over while it is open.
      testID={dialog ? undefined : 'confirm'}
      label={
        day === null
          ? t('dayPicker.pick')
          : t(`${words}.confirm`, { date: formatDay(t, day, 'weekday') })
      }
      disabled={day === null}
      onPress={sessionId ? move : () => start({ day })}
    />
  );
  return (
    <Screen title={t(`${words}.title`)} footer={footer}>
      <Text style={{ padding: SPACE.s }}>{t(`${words}.text`)}</Text>
      <TrainingCalendar
        month={month}
        firstMonth={-Infinity}
        lastDay={today}
        chosenDay={day}
        onMonth={setMonth}
        onDay={setDay}
      />
      {dialog}
    </Screen>
  );
}
