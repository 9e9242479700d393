import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { MODES, PERIODS, scoreOf, summarise, tallyOfPeriod } from '../../coach';
import { HeatLegend, Heatmap, Note, Section, Selector } from '../../components';
import { selectHistory, selectToday } from '../../redux';
import { useCompact } from '../../theme';
import { AllInsightsRow, Screen, TotalsTile, useFreshInsights } from '../parts';
import { KeeperSection } from './KeeperSection';
import { SpreadSection } from './SpreadSection';
import { TrendSection } from './TrendSection';

const FILTERS = { period: PERIODS, mode: MODES };

function Charts({ history, today, filter }) {
  if (scoreOf(tallyOfPeriod(history, today, filter.period), filter.mode).shots === 0) return null;
  return (
    <>
      <TrendSection {...{ history, today, filter }} />
      <SpreadSection {...{ history, today, filter }} />
    </>
  );
}

export function StatsScreen() {
  const { t } = useTranslation();
  const compact = useCompact();
  const history = useSelector(selectHistory);
  const today = useSelector(selectToday);
  const insights = useFreshInsights();
  const [filter, setFilter] = useState({ period: 'all', mode: 'all' });
  // The totals and the heatmap are painted first, and the charts follow.
  const chartFilter = useDeferredValue(filter);
  const summary = summarise(tallyOfPeriod(history, today, filter.period), filter.mode);
  const empty = history.count === 0 ? 'stats.noShots' : 'stats.noMatch';

  const filters = Object.entries(FILTERS).map(([name, values]) => (
    <Selector
      key={name}
      name={name}
      title={t(`stats.${name}.title`)}
      options={values.map((value) => ({ value, label: t(`stats.${name}.${value}`) }))}
      chosen={filter[name]}
      onChoose={(value) => setFilter((current) => ({ ...current, [name]: value }))}
    />
  ));

  return (
    // Where there is room the filters stay in view, so a chart can be watched as it changes.
    <Screen sheet title={t('stats.title')} top={!compact && filters}>
      {compact && filters}
      {summary.shots === 0 ? (
        <Note inset testID="stats-empty" title={t(`${empty}.title`)} text={t(`${empty}.text`)} />
      ) : (
        <>
          <TotalsTile name="stats" summary={summary} />
          <Section title={t('heatmap.title')} help={t('heatmap.help')}>
            <Heatmap name="heat" zones={summary.zones} />
            <HeatLegend />
          </Section>
          <Charts {...{ history, today }} filter={chartFilter} />
        </>
      )}
      {history.count > 0 && (
        <>
          <KeeperSection history={history} />
          <AllInsightsRow testID="stats-insights" icon="lightbulb-on-outline" insights={insights} />
        </>
      )}
    </Screen>
  );
}
