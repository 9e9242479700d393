import { useTranslation } from 'react-i18next';

import { formatDay } from '../../clock';
import { trendOf } from '../../coach';
import { Section, Text, TrendChart } from '../../components';

/** The axis's first and last day: an even span, so that its middle label falls on a day too. */
function axisOf(points, today, period) {
  const [first, last] =
    period === 'all' ? [points[0].day, points[points.length - 1].day] : [today - period + 1, today];
  return first === last ? [first - 1, last + 1] : [first - ((last - first) % 2), last];
}

export function TrendSection({ history, today, filter }) {
  const { t } = useTranslation();
  const { points, weeksPerPoint } = trendOf(history, today, filter);
  const [first, last] = axisOf(points, today, filter.period);
  const style = last - first > 300 ? 'full' : 'short';
  const note = weeksPerPoint
    ? t('trend.grouped', { count: weeksPerPoint })
    : points.length === 1 && t('trend.oneDay');
  return (
    <Section title={t(weeksPerPoint ? 'trend.groupedTitle' : 'trend.title')} help={t('trend.help')}>
      <TrendChart points={points} days={[first, last]} dateOf={(day) => formatDay(day, style)} />
      {note && (
        <Text testID="trend-note" variant="small" color="quiet">
          {note}
        </Text>
      )}
    </Section>
  );
}
