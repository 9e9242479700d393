import { greatest, least } from 'd3-array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { trendOf } from '../../coach';
import { Section, TrendChart, TrendLegend } from '../../components';
import { formatDay, joinFacts } from '../../i18n';
import { Footnote } from './Paragraph';
import { DAYS_WITHOUT_YEAR, TrendStepper } from './TrendStepper';

// Up to a week is read out day by day. More than that is outlined.
const SPOKEN_IN_FULL = 7;

function describeTrend(t, points, dateStyle) {
  const say = ({ day, accuracy }) =>
    t('trend.point', { date: formatDay(t, day, dateStyle), accuracy });
  if (points.length <= SPOKEN_IN_FULL) return joinFacts(t, points.map(say));
  return t('trend.outline', {
    first: say(points[0]),
    last: say(points[points.length - 1]),
    highest: say(greatest(points, ({ accuracy }) => accuracy)),
    lowest: say(least(points, ({ accuracy }) => accuracy)),
  });
}

/** The chart and its stepper. It opens on the latest point, and returns there with a new `trend`. */
function ChoosableTrend({ trend, today }) {
  const { t } = useTranslation();
  const [choice, setChoice] = useState(null);
  const { points, before, after, ticks, weeksPerPoint } = trend;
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
        {...{ ticks, chosenDay }}
        // Weeks together are smoother already than five days.
        points={weeksPerPoint ? points.map((one) => ({ ...one, average: one.accuracy })) : points}
        dates={ticks.map((day) => formatDay(t, day, isLong ? 'monthShort' : 'short'))}
        label={describeTrend(t, points, isLong ? 'full' : 'short')}
        onChoose={choose}
      />
      <TrendLegend weeksPerPoint={weeksPerPoint} average={steps[index].average} />
    </>
  );
}

export function TrendSection({ filtered, history, today }) {
  const { t } = useTranslation();
  const trend = trendOf(filtered, history, today);
  const strayDays = trend.before.length + trend.after.length;
  return (
    <Section
      title={t(trend.weeksPerPoint ? 'trend.groupedTitle' : 'trend.title')}
      help={t('trend.help')}
    >
      <ChoosableTrend trend={trend} today={today} />
      {strayDays > 0 && (
        <Footnote testID="trend-note">{t('trend.strays', { count: strayDays })}</Footnote>
      )}
    </Section>
  );
}
