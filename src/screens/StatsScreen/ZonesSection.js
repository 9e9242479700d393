import { useTranslation } from 'react-i18next';

import { SHOTS_TO_JUDGE, rankZones } from '../../coach';
import { HeatLegend, Heatmap, Section } from '../../components';
import { Paragraph } from './Paragraph';

export function ZonesSection({ filtered, insights }) {
  const { t } = useTranslation();
  const needed = SHOTS_TO_JUDGE;
  const { kind, ...named } = rankZones(filtered, insights);
  const places = Object.entries(named).map(([name, zone]) => [name, t(`zone.place.${zone}`)]);
  const ranking = t(`heatmap.${kind}`, Object.fromEntries(places));
  return (
    <Section title={t('heatmap.title')} help={t('heatmap.help', { needed })}>
      <Paragraph testID="zone-ranking" sentences={[ranking]} />
      <Heatmap name="heat" zones={filtered.zones} fewestShots={needed} />
      <HeatLegend fewestShots={needed} />
    </Section>
  );
}
