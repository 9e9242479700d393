import { range } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { addMonths, firstDayOfWeek, isoDate } from '../clock';
import { formatDay } from '../i18n';
import { SPACE, themedStyles } from '../theme';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Inline } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';

export const WEEKDAYS = range(7);

/** Wherever days are shown, a light one was 'trained' and a solid one was 'onTarget'. */
export const shadeOfDay = (training) => training && (training.isOnTarget ? 'onTarget' : 'trained');

function Day({ day, number, training, isCurrentDay, isChosen, disabled, onChoose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const shade = shadeOfDay(training);
  const values = { date: formatDay(t, day, 'heading'), count: training?.shots };
  return (
    <Tappable
      rapid
      testID={`day-${isoDate(day)}`}
      role="checkbox"
      aria-checked={isChosen}
      aria-label={t(`calendar.day.${shade ?? 'rest'}`, values)}
      disabled={disabled}
      style={styles.day}
      onPress={() => onChoose(day)}
    >
      <View
        style={[
          styles.face,
          isCurrentDay && styles.today,
          styles[shade],
          isChosen && styles.chosen,
        ]}
      >
        <Text
          variant={shade === 'onTarget' ? 'strong' : 'body'}
          color={shade === 'onTarget' ? 'onOutcome' : 'text'}
          tight
        >
          {number}
        </Text>
      </View>
    </Tappable>
  );
}

/**
 * The month that starts on the day `month`, shaded by its `trainingDays`: { day, shots, isOnTarget }.
 * It pages from `firstMonth` to `lastDay`, after which no day can be chosen.
 */
export function Calendar(props) {
  const { month, firstMonth, lastDay, today, trainingDays, chosenDay } = props;
  const { onMonth, onTitle, onDay } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const nextMonth = addMonths(month, 1);
  const title = (
    <Text variant="heading" center tight style={styles.shrinks}>
      {formatDay(t, month, 'month')}
    </Text>
  );
  const renderDay = (day) =>
    day < month || day >= nextMonth ? (
      <View key={day} style={styles.day} />
    ) : (
      <Day
        key={day}
        day={day}
        number={day - month + 1}
        training={trainingDays.find((one) => one.day === day)}
        isCurrentDay={day === today}
        isChosen={day === chosenDay}
        disabled={day > lastDay}
        onChoose={onDay}
      />
    );
  return (
    <View>
      <Inline spread style={styles.top}>
        <IconButton
          rapid
          testID="month-previous"
          icon="chevron-left"
          label={t('calendar.previous')}
          disabled={month <= firstMonth}
          onPress={() => onMonth(addMonths(month, -1))}
        />
        {onTitle ? (
          <Tappable
            testID="month-choose"
            accessibilityHint={t('calendar.choose')}
            style={[styles.title, styles.shrinks]}
            onPress={onTitle}
          >
            {title}
            <Icon name="menu-down" color="quiet" />
          </Tappable>
        ) : (
          title
        )}
        <IconButton
          rapid
          testID="month-next"
          icon="chevron-right"
          label={t('calendar.next')}
          disabled={nextMonth > lastDay}
          onPress={() => onMonth(nextMonth)}
        />
      </Inline>
      <View aria-hidden style={styles.week}>
        {WEEKDAYS.map((weekday) => (
          <Text key={weekday} variant="small" color="quiet" center tight style={styles.weekday}>
            {t(`calendar.initials.${weekday}`)}
          </Text>
        ))}
      </View>
      {range(firstDayOfWeek(month), nextMonth, 7).map((monday) => (
        <View key={monday} style={styles.week}>
          {WEEKDAYS.map((weekday) => renderDay(monday + weekday))}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((roles) => ({
  top: { gap: 0 },
  title: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACE.s },
  shrinks: { flexShrink: 1 },
  week: { flexDirection: 'row' },
  weekday: { flex: 1 },
  // Seven full targets need 336, so on a narrower screen they share what there is.
  day: { flex: 1, minWidth: 0, paddingVertical: 3, paddingHorizontal: 3 },
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SPACE.m,
    borderColor: roles.primary,
  },
  today: { borderWidth: 1 },
  trained: { backgroundColor: roles.trainedDay },
  onTarget: { backgroundColor: roles.goalButton },
  chosen: { borderWidth: 3, borderColor: roles.text },
}));
