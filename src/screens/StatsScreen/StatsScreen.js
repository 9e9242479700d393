import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { FILTERS, UNFILTERED, againstOf, countFiltered, keeperView } from '../../coach';
import { Note, Tile, Totals } from '../../components';
import { selectHistory, selectToday } from '../../redux';
import { SPACE, useCompact } from '../../theme';
import { AllInsightsRow, Screen, useFreshInsights } from '../parts';
import { FilterChips, FilterSelector } from './Filters';
import { KeeperSection } from './KeeperSection';
import { SpreadSection } from './SpreadSection';
import { TrendSection } from './TrendSection';
import { ZonesSection } from './ZonesSection';

const SELECTOR_FILTERS = Object.keys(FILTERS).filter((name) => name !== 'against');
const TOTALS_IDS = { shots: 'stats-count', goals: 'stats-goals', accuracy: 'stats-accuracy' };

export function StatsScreen() {
  const { t } = useTranslation();
  const compact = useCompact();
  const history = useSelector(selectHistory);
  const today = useSelector(selectToday);
  const insights = useFreshInsights();
  const [chosen, setChosen] = useState(UNFILTERED);
  const choose = (name, option) => setChosen((current) => ({ ...current, [name]: option }));

  const against = againstOf(history);
  // The chips go when the last session of one kind does, and their choice must go with them.
  const filters = against === 'both' ? chosen : { ...chosen, against: 'all' };
  const filtered = countFiltered(history, filters, today);
  const view = keeperView(history, today);
  const { shots, goals, accuracy } = filtered;
  const empty = history.length === 0 ? 'stats.noShots' : 'stats.noMatch';

  const selectors = SELECTOR_FILTERS.map((name) => (
    <FilterSelector key={name} name={name} chosen={filters[name]} onChoose={choose} />
  ));

  return (
    // Where there is room the filters stay in view, so a chart can be watched as it changes.
    <Screen title={t('stats.title')} top={!compact && selectors}>
      {compact && selectors}
      {(shots > 0 || against === 'both') && (
        <Tile
          flush
          style={{ paddingTop: SPACE.m, paddingBottom: against === 'both' ? SPACE.xs : SPACE.m }}
        >
          <Totals {...{ shots, goals, accuracy }} testIDs={TOTALS_IDS} />
          {against === 'both' && (
            <FilterChips name="against" chosen={filters.against} onChoose={choose} />
          )}
        </Tile>
      )}
      {shots === 0 && (
        <Note testID="stats-empty" title={t(`${empty}.title`)} text={t(`${empty}.text`)} />
      )}
      {shots > 0 && <ZonesSection zones={filtered.zones} />}
      {shots > 0 && <SpreadSection {...{ history, today, filtered, view, insights }} />}
      {history.length > 0 && <KeeperSection {...{ view, against, insights }} />}
      {shots > 0 && <TrendSection {...{ filtered, today }} />}
      {history.length > 0 && (
        <Tile flush>
          <AllInsightsRow testID="stats-insights" icon="lightbulb-on-outline" insights={insights} />
        </Tile>
      )}
    </Screen>
  );
}
