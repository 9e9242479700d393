import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { COMPARISONS, COMPARISON_NEEDS, spreadOf } from '../../coach';
import {
  BarLegend,
  Chip,
  DirectionBars,
  HeightBars,
  Inline,
  Note,
  Section,
  Stack,
  SwitchRow,
  Text,
} from '../../components';
import { selectProfile } from '../../redux';
import { SPACE, useCompact } from '../../theme';
import { BarDetail } from './BarDetail';

const Small = (props) => <Text variant="small" color="quiet" {...props} />;

function Takeaway({ takeaway: { kind, band, count, ...numbers } }) {
  const { t } = useTranslation();
  const values = { ...numbers, hits: count, count: numbers.shots, context: band };
  return (
    <Text testID="takeaway">
      <Text variant="strong">{t(`spread.${kind}.claim`, values)}</Text>{' '}
      {t(`spread.${kind}.proof`, values)}
    </Text>
  );
}

function Compare({ chosen, obstacles, onChoose }) {
  const { t } = useTranslation();
  const compact = useCompact();
  const name = (comparison) => t(`spread.compare.${comparison}`);
  function reason(comparison) {
    const { reason: why, side, shots } = obstacles[comparison];
    const values = { name: name(comparison), side: side && t(`spread.sides.${side}`), shots };
    return t(`spread.obstacle.${why}`, { ...values, needed: COMPARISON_NEEDS });
  }
  return (
    <Stack>
      <Inline wrap gap="xs" style={{ rowGap: 0 }}>
        <Small style={compact && { width: '100%' }}>{t('spread.compare.title')}</Small>
        {COMPARISONS.map((comparison) => (
          <Chip
            key={comparison}
            testID={`compare-${comparison}`}
            label={name(comparison)}
            on={comparison === chosen}
            disabled={obstacles[comparison] !== null}
            onPress={() => onChoose(comparison === chosen ? null : comparison)}
          />
        ))}
      </Inline>
      {COMPARISONS.filter((comparison) => obstacles[comparison]).map((comparison) => (
        <Small key={comparison} testID={`obstacle-${comparison}`}>
          {reason(comparison)}
        </Small>
      ))}
    </Stack>
  );
}

export function SpreadSection({ history, today, filter }) {
  const { t } = useTranslation();
  const { foot } = useSelector(selectProfile);
  const [compare, setCompare] = useState(null);
  const [freeOnly, setFreeOnly] = useState(false);
  const [band, setBand] = useState(null);
  const spread = spreadOf(history, today, { ...filter, freeOnly, compare, foot });
  const outline = spread.against && t(`spread.against.${spread.against}`, { days: filter.period });
  const nothing = spread.unzonedShots > 0 ? 'spread.onlyUnzoned' : 'spread.onlyDrills';

  function chart(Bars, bars) {
    const bar = bars.find((candidate) => candidate.band === band);
    return (
      <>
        <Bars bars={bars} chosen={band} onChoose={setBand} />
        {bar && <BarDetail bar={bar} outline={outline} takeaway={spread.takeaway} />}
      </>
    );
  }

  return (
    <Section title={t('spread.title')} help={t('spread.help')}>
      {spread.zonedShots === 0 ? (
        <Note testID="spread-empty" text={t(nothing)} />
      ) : (
        <>
          <Takeaway takeaway={spread.takeaway} />
          <Compare chosen={spread.compare} obstacles={spread.obstacles} onChoose={setCompare} />
        </>
      )}
      {spread.mode !== filter.mode && <Text variant="label">{t('spread.normalOnly')}</Text>}
      {chart(DirectionBars, spread.directions)}
      <BarLegend outline={outline} />
      {chart(HeightBars, spread.heights)}
      {spread.unzonedShots > 0 && (
        <Small testID="unzoned">{t('spread.unzoned', { count: spread.unzonedShots })}</Small>
      )}
      {spread.compare === 'worldCup' && <Small>{t('spread.credit', { context: foot })}</Small>}
      {band === null && spread.zonedShots > 0 && <Small>{t('spread.tapHint')}</Small>}
      <SwitchRow
        testID="free-only"
        title={t('spread.freeOnly')}
        description={t('spread.freeOnlyWhy')}
        value={freeOnly}
        onChange={setFreeOnly}
        style={{ marginHorizontal: -SPACE.l, marginBottom: -SPACE.m }}
      />
    </Section>
  );
}
