import { greatest, least } from 'd3-array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDay } from '../../clock';
import { trendOf } from '../../coach';
import { Section, TrendChart, TrendLegend } from '../../components';
import { Footnote } from './Sentences';
import { DAYS_WITHOUT_YEAR, TrendStepper } from './TrendStepper';

// Up to a week is read out day by day. More than that is outlined.
const SPOKEN_IN_FULL = 7;

function describeTrend(t, points, dateStyle) {
  const say = ({ day, accuracy }) =>
    t('trend.point', { date: formatDay(day, dateStyle), accuracy });
  if (points.length <= SPOKEN_IN_FULL) return points.map(say).join(t('common.dot'));
  return t('trend.outline', {
    first: say(points[0]),
    last: say(points[points.length - 1]),
    highest: say(greatest(points, ({ accuracy }) => accuracy)),
    lowest: say(least(points, ({ accuracy }) => accuracy)),
  });
}

function notesOf(t, { points, before, after, weeksPerPoint }) {
  const strayDays = before.length + after.length;
  return [
    weeksPerPoint && t('trend.grouped', { count: weeksPerPoint }),
    strayDays > 0 && t('trend.strays', { count: strayDays }),
    strayDays === 0 && points.length === 1 && t('trend.oneDay'),
  ]
    .filter(Boolean)
    .join(' ');
}

/** The chart and its stepper. It opens on the latest point, and returns there with a new `trend`. */
function ChoosableTrend({ trend, today }) {
  const { t } = useTranslation();
  const [choice, setChoice] = useState(null);
  const { points, before, after, ticks } = trend;
  const steps = [...before, ...points, ...after];
  const hasChosen = choice?.trend === trend;
  const chosenDay = hasChosen ? choice.day : points[points.length - 1].day;
  const index = steps.findIndex(({ day }) => day === chosenDay);
  const choose = (day) => setChoice({ trend, day });
  const isLong = ticks[ticks.length - 1] - ticks[0] > DAYS_WITHOUT_YEAR;
  return (
    <>
      <TrendStepper
        point={steps[index]}
        previousDay={steps[index - 1]?.day}
        nextDay={steps[index + 1]?.day}
        today={today}
        announces={hasChosen}
        onChoose={choose}
      />
      <TrendChart
        {...{ points, ticks, chosenDay }}
        dates={ticks.map((day) => formatDay(day, isLong ? 'monthShort' : 'short'))}
        label={describeTrend(t, points, isLong ? 'full' : 'short')}
        onChoose={choose}
      />
    </>
  );
}

export function TrendSection({ filtered, today }) {
  const { t } = useTranslation();
  const trend = trendOf(filtered, today);
  const notes = notesOf(t, trend);
  return (
    <Section
      title={t(trend.weeksPerPoint ? 'trend.groupedTitle' : 'trend.title')}
      help={t('trend.help')}
    >
      <ChoosableTrend trend={trend} today={today} />
      <TrendLegend weeksPerPoint={trend.weeksPerPoint} />
      {notes !== '' && <Footnote testID="trend-note">{notes}</Footnote>}
    </Section>
  );
}
