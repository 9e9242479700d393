import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { UNFILTERED, againstOf, countFiltered } from '../../coach';
import { Note } from '../../components';
import { selectHistory, selectInsights, selectToday } from '../../redux';
import { SPACE, useCompact } from '../../theme';
import { Screen, TotalsTile, useFindings } from '../parts';
import { AllInsightsRow } from './AllInsightsRow';
import { FilterChips, FilterSelectors } from './Filters';
import { KeeperSection } from './KeeperSection';
import { SpreadSection } from './SpreadSection';
import { TrendSection } from './TrendSection';
import { ZonesSection } from './ZonesSection';

export function StatsScreen() {
  const { t } = useTranslation();
  const compact = useCompact();
  const history = useSelector(selectHistory);
  const today = useSelector(selectToday);
  const insights = useSelector(selectInsights);
  useFindings();
  const [chosen, setChosen] = useState(UNFILTERED);
  const choose = (name, option) => setChosen((current) => ({ ...current, [name]: option }));

  const against = againstOf(history);
  const hasBothKinds = against === 'both';
  // The chips go when the last session of one kind does, and their choice must go with them.
  const filters = hasBothKinds ? chosen : { ...chosen, against: 'all' };
  const filtered = countFiltered(history, filters, today);
  const { shots } = filtered;
  const empty = history.length === 0 ? 'stats.noShots' : 'stats.noMatch';

  const selectors = <FilterSelectors filters={filters} inBody={compact} onChoose={choose} />;

  return (
    // Where there is room the filters stay in view, so a chart can be watched as it changes.
    <Screen title={t('stats.title')} top={!compact && selectors}>
      {compact && selectors}
      {(shots > 0 || hasBothKinds) && (
        <TotalsTile
          name="stats"
          summary={filtered}
          style={hasBothKinds && { paddingBottom: SPACE.xs }}
        >
          {hasBothKinds && (
            <FilterChips name="against" chosen={filters.against} onChoose={choose} />
          )}
        </TotalsTile>
      )}
      {shots === 0 && (
        <Note testID="stats-empty" title={t(`${empty}.title`)} text={t(`${empty}.text`)} />
      )}
      {shots > 0 && <ZonesSection {...{ filtered, insights }} />}
      {shots > 0 && <SpreadSection {...{ history, today, filtered, insights }} />}
      {history.length > 0 && <KeeperSection {...{ history, today, against, insights }} />}
      {shots > 0 && <TrendSection {...{ filtered, history, today }} />}
      {history.length > 0 && <AllInsightsRow count={insights.length} />}
    </Screen>
  );
}
