import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { COMPARISONS, SHOTS_TO_COMPARE, spreadOf } from '../../coach';
import { AnnouncedText, BarLegend, MoreMenu, Note, Section, SpreadChart } from '../../components';
import { selectProfile } from '../../redux';
import { BarDetail } from './BarDetail';
import { Footnote } from './Paragraph';
import { Takeaway } from './Takeaway';

export function SpreadSection({ history, today, filtered, insights }) {
  const { t } = useTranslation();
  const { foot } = useSelector(selectProfile);
  const [comparison, setComparison] = useState(null);
  const [freeOnly, setFreeOnly] = useState(false);
  const [chosenBand, setChosenBand] = useState(null);
  const spread = spreadOf(history, today, filtered, { freeOnly, comparison, foot });
  const { directions, heights, zonedShots, shown, otherName, obstacle } = spread;
  const { against, unzonedShots } = shown;
  const { period: days, mode } = filtered.filters;
  const chosenBar = [...directions, ...heights].find(({ band }) => band === chosenBand);

  const options = [
    ...COMPARISONS.map((name) => ({
      testID: `compare-${name}`,
      title: t(`spread.compare.${name}`),
      isOn: name === comparison,
      onPress: () => setComparison(name === comparison ? null : name),
    })),
    {
      testID: 'free-only',
      title: t('spread.freeOnly'),
      isOn: freeOnly,
      onPress: () => setFreeOnly(!freeOnly),
    },
  ];
  const menu = <MoreMenu testID="spread-options" label={t('spread.options')} items={options} />;

  return (
    <Section title={t('spread.title')} help={t('spread.help')} menu={menu}>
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
      {zonedShots > 0 ? (
        <Takeaway {...{ spread, history, today, insights }} />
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
      {freeOnly && <Footnote>{t('spread.withoutDrills')}</Footnote>}
      {shown.filters.mode !== mode && <Footnote>{t('spread.normalOnly')}</Footnote>}
      {otherName === 'worldCup' && <Footnote>{t('spread.credit', { context: foot })}</Footnote>}
      {chosenBar && (
        <BarDetail
          bar={chosenBar}
          {...{ spread, history, insights }}
          onClose={() => setChosenBand(null)}
        />
      )}
    </Section>
  );
}
