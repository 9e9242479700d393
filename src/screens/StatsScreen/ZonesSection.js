import { useTranslation } from 'react-i18next';

import { SHOTS_TO_JUDGE, rankZones } from '../../coach';
import { HeatLegend, Heatmap, Section } from '../../components';
import { Sentences } from './Sentences';

export function ZonesSection({ zones }) {
  const { t } = useTranslation();
  const needed = SHOTS_TO_JUDGE;
  const { kind, ...named } = rankZones(zones);
  const places = Object.entries(named).map(([name, zone]) => [name, t(`zone.place.${zone}`)]);
  const ranking = t(`heatmap.${kind}`, { ...Object.fromEntries(places), needed });
  return (
    <Section title={t('heatmap.title')} help={t('heatmap.help', { needed })}>
      <Sentences testID="zone-ranking" sentences={[ranking]} />
      <Heatmap name="heat" zones={zones} />
      <HeatLegend />
    </Section>
  );
}
