import { useNavigation } from '@react-navigation/native';
import { greatest, least } from 'd3-array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDay } from '../../clock';
import { trendOf } from '../../coach';
import { IconButton, Section, Tappable, Text, TrendChart } from '../../components';
import { RADIUS, themedStyles } from '../../theme';
import { Footnote } from './Sentences';

// Up to a week is read out day by day. More than that is outlined.
const SPOKEN_IN_FULL = 7;

function describeTrend(t, points, dateOf) {
  const say = ({ day, accuracy }) => t('trend.point', { date: dateOf(day), accuracy });
  if (points.length <= SPOKEN_IN_FULL) return points.map(say).join(t('common.dot'));
  return t('trend.outline', {
    first: say(points[0]),
    last: say(points[points.length - 1]),
    highest: say(greatest(points, ({ accuracy }) => accuracy)),
    lowest: say(least(points, ({ accuracy }) => accuracy)),
  });
}

function ChosenPoint({ point, earlier, later, onChoose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { firstDay, day, accuracy, goals, shots } = point;
  const date = formatDay(day, 'ccc d LLL');
  const arrow = (name, icon, target) => (
    <IconButton
      rapid
      testID={`trend-${name}`}
      icon={icon}
      label={t(`trend.${name}`)}
      disabled={!target}
      onPress={() => onChoose(target.day)}
    />
  );
  return (
    <View style={styles.stepper}>
      {arrow('previous', 'chevron-left', earlier)}
      <Tappable
        testID="trend-day"
        style={styles.point}
        onPress={() => navigation.navigate('History', { day })}
      >
        <Text variant="strong" center>
          {t('trend.point', { date, accuracy })}
        </Text>
        <Footnote center>
          {t('trend.score', { goals, shots })}
          {t('common.dot')}
          {t('trend.open')}
        </Footnote>
      </Tappable>
      {arrow('next', 'chevron-right', later)}
    </View>
  );
}

export function TrendSection({ filtered, today }) {
  const { t } = useTranslation();
  const [choice, setChoice] = useState(null);
  const { points, before, after, ticks, weeksPerPoint } = trendOf(filtered, today);
  const steps = [...before, ...points, ...after];
  const chosenIndex =
    choice?.filtered === filtered ? steps.findIndex(({ day }) => day === choice.day) : -1;
  const index = chosenIndex >= 0 ? chosenIndex : before.length + points.length - 1;
  const choose = (day) => setChoice({ filtered, day });
  const context = weeksPerPoint ? 'grouped' : undefined;
  const dateOf = (day) => formatDay(day, 'd LLL');
  const strays = before.length + after.length;
  const notes = [
    weeksPerPoint && t('trend.grouped', { count: weeksPerPoint }),
    steps.length === 1 && t('trend.oneDay'),
    strays > 0 && t('trend.strays', { count: strays }),
  ].filter(Boolean);

  return (
    <Section title={t('trend.title', { context })} help={t('trend.help')}>
      <ChosenPoint
        point={steps[index]}
        earlier={steps[index - 1]}
        later={steps[index + 1]}
        onChoose={choose}
      />
      <TrendChart
        {...{ points, ticks }}
        dates={ticks.map(dateOf)}
        label={describeTrend(t, points, dateOf)}
        legend={{
          dot: weeksPerPoint ? t('trend.dotOfWeeks', { count: weeksPerPoint }) : t('trend.dot'),
          average: t('trend.average', { context }),
        }}
        chosenDay={steps[index].day}
        onChoose={choose}
      />
      {notes.length > 0 && <Footnote testID="trend-note">{notes.join(' ')}</Footnote>}
    </Section>
  );
}

const useStyles = themedStyles((roles) => ({
  stepper: { flexDirection: 'row', borderRadius: RADIUS.control, backgroundColor: roles.tint },
  point: { flex: 1, justifyContent: 'center' },
}));
