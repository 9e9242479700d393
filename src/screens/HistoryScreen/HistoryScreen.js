import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { addMonths, firstDayOfMonth } from '../../clock';
import { between, lastBelievableDay, latestFirst, numberOfShots } from '../../coach';
import { Caption, IconButton, Note, Stack, Text } from '../../components';
import { joinFacts } from '../../i18n';
import { selectHistory, selectToday } from '../../redux';
import { SPACE } from '../../theme';
import { LongList, Screen, TrainingCalendar, dayInWords } from '../parts';
import { MonthDialog } from './MonthDialog';
import { SessionRow } from './SessionRow';

// What fits under the calendar on a tall phone.
const FIRST_ROWS = 6;

/** The chosen day; or else another month's days; or, under this month, every day there is. */
function listedPart(history, { month, day }, today) {
  if (day !== null) return between(history, day, day);
  if (month === firstDayOfMonth(today)) return history;
  return between(history, month, addMonths(month, 1) - 1);
}

function MonthSummary({ trainingDays }) {
  const { t } = useTranslation();
  return (
    <Text variant="small" color="quiet" center>
      {t('history.daysTrained', { count: trainingDays.length })}
    </Text>
  );
}

/** `route.params.day` is a day to open on. */
export function HistoryScreen({ navigation, route }) {
  const { t } = useTranslation();
  const history = useSelector(selectHistory);
  const today = useSelector(selectToday);
  const openingDay = route.params?.day ?? null;
  const [view, setView] = useState({
    month: firstDayOfMonth(openingDay ?? today),
    day: openingDay,
  });
  const [isChoosingMonth, setIsChoosingMonth] = useState(false);
  const listed = latestFirst(listedPart(history, view, today));
  const futureShots = numberOfShots(between(history, lastBelievableDay(today) + 1, Infinity));

  function showMonth(month) {
    setView({ month, day: null });
    setIsChoosingMonth(false);
  }

  const add = (
    <IconButton
      testID="history-add"
      icon="plus"
      color="onBar"
      label={t('history.add')}
      onPress={() => navigation.navigate('DayPicker', view)}
    />
  );
  const header = (
    <Stack gap="s">
      {futureShots > 0 && (
        <Note
          testID="history-future"
          title={t('history.futureTitle', { count: futureShots })}
          text={t('history.future')}
        />
      )}
      <TrainingCalendar
        month={view.month}
        firstMonth={firstDayOfMonth(Math.min(history[0]?.day ?? today, today))}
        lastDay={Math.max(history.at(-1)?.day ?? today, today)}
        chosenDay={view.day}
        onMonth={showMonth}
        onTitle={() => setIsChoosingMonth(true)}
        onDay={(day) => setView({ ...view, day: day === view.day ? null : day })}
        renderFooter={(trainingDays) => <MonthSummary trainingDays={trainingDays} />}
      />
    </Stack>
  );
  const nothing = history.length === 0 ? 'ever' : view.day === null ? 'month' : 'day';
  const renderItem = ({ item, index }) => (
    <>
      {item.day !== listed[index - 1]?.day && (
        <Caption testID="history-day">
          {joinFacts(t, [
            dayInWords(t, item.day, today),
            item.day > lastBelievableDay(today) && t('history.inFuture'),
          ])}
        </Caption>
      )}
      <SessionRow sessionDay={item} />
    </>
  );

  return (
    <Screen fixed title={t('history.title')} action={add}>
      <LongList
        data={listed}
        keyExtractor={({ day, session }) => `${day} ${session.id}`}
        renderItem={renderItem}
        initialNumToRender={FIRST_ROWS}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <Note
            testID="history-empty"
            title={t(`history.empty.${nothing}.title`)}
            text={t(`history.empty.${nothing}.text`)}
            style={styles.empty}
          />
        }
      />
      {isChoosingMonth && (
        <MonthDialog
          {...{ history, today }}
          chosen={view.month}
          onChoose={showMonth}
          onCancel={() => setIsChoosingMonth(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ empty: { marginTop: SPACE.s } });
