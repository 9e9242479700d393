import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { COMPARISONS, SHOTS_TO_COMPARE, numberOfShots, spreadOf } from '../../coach';
import {
  AnnouncedText,
  BarLegend,
  Chip,
  Inline,
  Note,
  Section,
  SpreadChart,
  SwitchRow,
} from '../../components';
import { selectProfile } from '../../redux';
import { SPACE } from '../../theme';
import { BarDetail } from './BarDetail';
import { Footnote } from './Sentences';
import { Takeaway } from './Takeaway';

function ComparisonChips({ chosen, onChoose }) {
  const { t } = useTranslation();
  return (
    <Inline wrap role="group" aria-label={t('spread.compare.title')} style={{ rowGap: 0 }}>
      <Footnote style={{ width: '100%' }}>{t('spread.compare.title')}</Footnote>
      {COMPARISONS.map((comparison) => (
        <Chip
          key={comparison}
          testID={`compare-${comparison}`}
          label={t(`spread.compare.${comparison}`)}
          on={comparison === chosen}
          onPress={() => onChoose(comparison === chosen ? null : comparison)}
        />
      ))}
    </Inline>
  );
}

function FreeOnlySwitch({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <SwitchRow
      testID="free-only"
      title={t('spread.freeOnly')}
      description={t('spread.freeOnlyWhy')}
      style={{ marginHorizontal: -SPACE.l, marginBottom: -SPACE.m }}
      {...{ value, onChange }}
    />
  );
}

export function SpreadSection({ history, today, filtered, view, insights }) {
  const { t } = useTranslation();
  const { foot } = useSelector(selectProfile);
  const [comparison, setComparison] = useState(null);
  const [freeOnly, setFreeOnly] = useState(false);
  const [chosenBand, setChosenBand] = useState(null);
  const spread = spreadOf(history, today, filtered, { freeOnly, comparison, foot });
  const { directions, heights, against, zonedShots, unzonedShots, otherName, obstacle } = spread;
  const { period: days, mode } = filtered.filters;
  const chosenBar = [...directions, ...heights].find(({ band }) => band === chosenBand);

  return (
    <Section title={t('spread.title')} help={t('spread.help')}>
      {zonedShots > 0 ? (
        <Takeaway spread={spread} view={view} />
      ) : (
        <Note
          testID="spread-empty"
          text={t(unzonedShots > 0 ? 'spread.onlyUnzoned' : 'spread.onlyDrills')}
        />
      )}
      <SpreadChart {...{ directions, heights, against, chosenBand }} onChoose={setChosenBand} />
      <BarLegend
        against={against}
        outlineName={otherName && t(`spread.outline.${otherName}`, { days })}
      />
      {unzonedShots > 0 && (
        <Footnote testID="unzoned">{t('spread.unzoned', { count: unzonedShots })}</Footnote>
      )}
      <ComparisonChips chosen={comparison} onChoose={setComparison} />
      {obstacle && (
        <Note testID="obstacle">
          <AnnouncedText role="status">
            {t(`spread.obstacle.${obstacle.kind}`, {
              shots: obstacle.shots,
              needed: SHOTS_TO_COMPARE,
              days,
            })}
          </AnnouncedText>
        </Note>
      )}
      {spread.mode !== mode && <Footnote>{t('spread.normalOnly')}</Footnote>}
      {otherName === 'worldCup' && <Footnote>{t('spread.credit', { context: foot })}</Footnote>}
      <FreeOnlySwitch value={freeOnly} onChange={setFreeOnly} />
      {chosenBar && (
        <BarDetail
          bar={chosenBar}
          isFiltered={zonedShots + unzonedShots < numberOfShots(history)}
          {...{ otherName, days, view, insights }}
          onClose={() => setChosenBand(null)}
        />
      )}
    </Section>
  );
}
