import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, Tappable, Text, useAnnouncement } from '../../components';
import { formatDay, joinFacts } from '../../i18n';
import { LEFT_TO_RIGHT, RADIUS, SPACE, themedStyles } from '../../theme';
import { Footnote } from './Paragraph';

export const DAYS_WITHOUT_YEAR = 300;

function datesOf(t, { firstDay, day }, today) {
  const needsYear = Math.abs(today - firstDay) > DAYS_WITHOUT_YEAR;
  if (firstDay === day) return formatDay(t, day, needsYear ? 'full' : 'weekday');
  const last = formatDay(t, day, needsYear ? 'full' : 'short');
  return t('trend.span', { first: formatDay(t, firstDay, 'short'), last });
}

function Arrow({ direction, icon, target, onChoose }) {
  const { t } = useTranslation();
  return (
    <IconButton
      rapid
      testID={`trend-${direction}`}
      icon={icon}
      label={t(`trend.${direction}`)}
      disabled={target === undefined}
      onPress={() => onChoose(target)}
    />
  );
}

/** The trend's chosen `point` in words, between arrows to the days on either side of it. */
export function TrendStepper({ point, previousDay, nextDay, today, announces, onChoose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { firstDay, day, accuracy, goals, shots } = point;
  const headline = t('trend.point', { date: datesOf(t, point, today), accuracy });
  const score = t('common.scored', { goals, shots });
  const link = t(firstDay === day ? 'trend.openDay' : 'trend.openDays');
  useAnnouncement(announces ? t('trend.announced', { headline, score }) : null);
  return (
    <View style={styles.stepper}>
      <Arrow direction="previous" icon="chevron-left" target={previousDay} onChoose={onChoose} />
      <View role="status" style={styles.fill}>
        <Tappable
          testID="trend-day"
          style={styles.point}
          onPress={() => navigation.navigate('History', { day })}
        >
          <Text variant="strong" center>
            {headline}
          </Text>
          <Footnote center>{joinFacts(t, [score, link])}</Footnote>
        </Tappable>
      </View>
      <Arrow direction="next" icon="chevron-right" target={nextDay} onChoose={onChoose} />
    </View>
  );
}

const useStyles = themedStyles((roles) => ({
  stepper: {
    ...LEFT_TO_RIGHT,
    flexDirection: 'row',
    borderRadius: RADIUS.control,
    backgroundColor: roles.tint,
  },
  fill: { flex: 1 },
  point: { justifyContent: 'center', paddingVertical: SPACE.xs },
}));
