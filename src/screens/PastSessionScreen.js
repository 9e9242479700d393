import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { dayOf, firstDayOfMonth } from '../clock';
import { dayOfSession, splitByDay, summarise } from '../coach';
import {
  Button,
  Dialog,
  Icon,
  IconButton,
  Inline,
  KeeperSwitch,
  Row,
  Stack,
  Text,
  Tile,
  TinyGoal,
  describeResult,
  kickInWords,
} from '../components';
import { formatDay, joinFacts } from '../i18n';
import { deleteSession, selectSession, selectToday, setKeeper } from '../redux';
import { SPACE } from '../theme';
import {
  LongList,
  Screen,
  SessionNote,
  TotalsTile,
  dayInWords,
  sessionTitle,
  timeInWords,
  useGoBack,
  useLastPresent,
} from './parts';

// What fits under the totals on a tall phone.
const FIRST_ROWS = 10;

function ShotRow({ session, shot, number, showsDay, onPress }) {
  const { t } = useTranslation();
  const { icon, color } = describeResult(t, shot, session.keeper);
  const { takenAt, utcOffset } = shot;
  const facts = [
    t('history.kickNumber', { number }),
    showsDay && formatDay(t, dayOf(takenAt, utcOffset), 'weekday'),
    timeInWords(t, session, takenAt, utcOffset),
    shot.timedOut && t('history.countsAsMiss'),
  ];
  return (
    <Tile flush style={styles.row}>
      <Row
        testID="shot-row"
        leading={<TinyGoal zone={shot.zone} color={color} />}
        title={kickInWords(t, shot, session.keeper)}
        description={joinFacts(t, facts)}
        trailing={<Icon name={icon} color={color} />}
        onPress={onPress}
      />
    </Tile>
  );
}

function Overview({ session, days, navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const today = useSelector(selectToday);
  const sessionId = session.id;
  const firstDay = dayOfSession(session);
  const [first, last] = [firstDay, days.at(-1)?.day ?? firstDay].map((day) =>
    dayInWords(t, day, today),
  );
  const when = (
    <Text testID="past-when" variant="detail" color="quiet" center>
      {days.length > 1
        ? t('history.between', { first, last })
        : joinFacts(t, [first, timeInWords(t, session, session.startedAt, session.utcOffset)])}
    </Text>
  );
  // A date far from today came from a wrong clock, and the right one is more likely near.
  const month = firstDayOfMonth(today - firstDay < 365 ? firstDay : today);
  return (
    <Stack gap="xs">
      <TotalsTile name="past" summary={summarise(days)} header={when} style={styles.totals}>
        <KeeperSwitch
          keeper={session.keeper}
          onChange={(keeper) => dispatch(setKeeper({ sessionId, keeper }))}
        />
      </TotalsTile>
      <SessionNote session={session} />
      <Inline spread wrap gap="xs">
        <Button
          kind="plain"
          testID="shot-add"
          icon="plus"
          label={t('history.addKick')}
          onPress={() => navigation.navigate('Shot', { sessionId })}
        />
        <Button
          kind="plain"
          testID="session-move"
          icon="calendar-arrow-right"
          label={t('history.move')}
          onPress={() => navigation.navigate('DayPicker', { sessionId, month, day: firstDay })}
        />
      </Inline>
    </Stack>
  );
}

export function PastSessionScreen({ navigation, route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const goBack = useGoBack();
  const { sessionId } = route.params;
  const session = useLastPresent((state) => selectSession(state, sessionId));
  const days = splitByDay(session);
  const [isAsking, setIsAsking] = useState(false);

  async function remove() {
    if (!(await dispatch(deleteSession(sessionId)))) return;
    setIsAsking(false);
    goBack();
  }

  const action = (
    <IconButton
      testID="session-delete"
      icon="trash-can-outline"
      color="onBar"
      label={t('history.deleteSession')}
      onPress={() => setIsAsking(true)}
    />
  );
  return (
    <Screen fixed title={sessionTitle(t, session)} action={action}>
      <LongList
        data={session.shots}
        keyExtractor={({ id }) => String(id)}
        initialNumToRender={FIRST_ROWS}
        ListHeaderComponent={<Overview {...{ session, days, navigation }} />}
        renderItem={({ item: shot, index }) => (
          <ShotRow
            {...{ session, shot }}
            number={index + 1}
            showsDay={days.length > 1}
            onPress={() => navigation.navigate('Shot', { sessionId, shotId: shot.id })}
          />
        )}
      />
      {isAsking && (
        <Dialog
          title={t('history.deleteTitle')}
          onCancel={() => setIsAsking(false)}
          actions={[
            { testID: 'confirm', color: 'error', label: t('common.delete'), onPress: remove },
          ]}
        >
          <Text>{t('history.deleteText', { count: session.shots.length })}</Text>
        </Dialog>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: SPACE.xs },
  totals: { gap: SPACE.xs, paddingBottom: SPACE.s },
});
