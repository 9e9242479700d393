import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { firstDayOfWeek } from '../../clock';
import {
  TRAINING_DAYS_NEEDED_A_WEEK,
  accuracyOf,
  between,
  lastBelievableDay,
  listTrainingDays,
  scoreOf,
} from '../../coach';
import { Icon, Inline, Ring, Stack, Text, Tile, WEEKDAYS, shadeOfDay } from '../../components';
import { selectHistory, selectProfile, selectStreak, selectToday } from '../../redux';
import { themedStyles, useCompact } from '../../theme';

/** What the rest of the week can do for the streak. */
function outlookOf({ weeks, daysThisWeek }, daysStillFree) {
  const count = TRAINING_DAYS_NEEDED_A_WEEK - daysThisWeek;
  if (count <= 0) return { key: 'counted', count: daysThisWeek };
  if (count > daysStillFree) {
    return { key: weeks > 0 ? 'endsNow' : 'startsNextWeek', count: TRAINING_DAYS_NEEDED_A_WEEK };
  }
  return { key: weeks > 0 ? 'keeps' : 'starts', count };
}

function Streak({ history, today, profile }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const streak = useSelector(selectStreak);
  const monday = firstDayOfWeek(today);
  const thisWeek = listTrainingDays(between(history, monday, lastBelievableDay(today)), profile);
  const shades = WEEKDAYS.map((weekday) =>
    shadeOfDay(thisWeek.find(({ day }) => day === monday + weekday)),
  );
  const daysStillFree = WEEKDAYS.filter((weekday) => monday + weekday >= today && !shades[weekday]);
  const { key, count } = outlookOf(streak, daysStillFree.length);
  const title = t('home.streak', { count: streak.weeks });
  const outlook = t(`home.week.${key}`, { count });
  const label = t('home.streakLabel', { title, count: streak.daysThisWeek, outlook });
  return (
    <Stack testID="streak" accessible role="group" aria-label={label} gap="xs">
      <Inline gap="xs">
        <Icon name="fire" color={streak.weeks > 0 ? 'good' : 'quiet'} />
        <Text variant="heading" style={styles.grow}>
          {title}
        </Text>
      </Inline>
      <View aria-hidden style={styles.week}>
        {WEEKDAYS.map((weekday) => (
          <View
            key={weekday}
            testID={shades[weekday] && 'trained-day'}
            style={[
              styles.day,
              monday + weekday === today && styles.today,
              styles[shades[weekday]],
            ]}
          >
            <Text
              variant="small"
              color={shades[weekday] === 'onTarget' ? 'onOutcome' : 'text'}
              allowFontScaling={false}
            >
              {t(`calendar.initials.${weekday}`)}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="small" color="quiet">
        {outlook}
      </Text>
    </Stack>
  );
}

export function Today() {
  const { t } = useTranslation();
  const profile = useSelector(selectProfile);
  const { dailyTarget } = profile;
  const [history, today] = [useSelector(selectHistory), useSelector(selectToday)];
  const score = scoreOf(between(history, today, today));
  const { shots, goals } = score;
  const isDone = shots >= dailyTarget;
  const label = t('home.ring', { shots, dailyTarget });
  return (
    <Tile>
      <Inline testID="today" gap="l">
        <Ring reached={shots} needed={dailyTarget} label={label} size={useCompact() ? 88 : 110}>
          <Text variant={shots < 1000 ? 'headline' : 'value'} allowFontScaling={false}>
            {shots}
          </Text>
          <Text variant="small" color="quiet" allowFontScaling={false}>
            {t('home.ofTarget', { dailyTarget })}
          </Text>
        </Ring>
        <Stack fill gap="xs">
          <Stack accessible>
            <Text variant="heading" color={isDone ? 'good' : 'text'}>
              {isDone
                ? t('home.goalMet')
                : t(shots === 0 ? 'home.toTake' : 'home.toGo', { count: dailyTarget - shots })}
            </Text>
            {shots > 0 && (
              <Text variant="detail" color="quiet">
                {t('home.scored', { count: goals, accuracy: accuracyOf(score) })}
              </Text>
            )}
          </Stack>
          <Streak {...{ history, today, profile }} />
        </Stack>
      </Inline>
    </Tile>
  );
}

const useStyles = themedStyles((roles) => ({
  grow: { flex: 1 },
  week: { flexDirection: 'row', gap: 3 },
  day: {
    flex: 1,
    maxWidth: 28,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: 14,
    borderColor: roles.grid,
  },
  today: { borderColor: roles.primary },
  trained: { backgroundColor: roles.trainedDay },
  onTarget: { borderColor: roles.goalButton, backgroundColor: roles.goalButton },
}));
