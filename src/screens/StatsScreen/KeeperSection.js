import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { KEEPER_MEMORY, keeperVerdictOf } from '../../coach';
import { Button, KeeperStrip, Section } from '../../components';
import { SPACE } from '../../theme';
import { drillWords, showDrillFor } from '../parts';
import { Sentences } from './Sentences';

/** The last shots, whatever the filters. Only a player who has faced a keeper is told about one. */
export function KeeperSection({ view, against, insights }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { directions, direction, hits, shots, shotsNeeded } = view;
  const verdict = t(`keeper.${keeperVerdictOf(view)}`, {
    hits,
    shots,
    count: shotsNeeded,
    unzoned: directions.filter((band) => !band).length,
    way: direction && t(`way.${direction}`),
  });
  const insight = insights.find(({ type }) => type === 'predictable');
  return (
    <Section
      title={t('keeper.title', { context: against })}
      help={t('keeper.help', { context: against, memory: KEEPER_MEMORY })}
    >
      <Sentences testID="keeper-verdict" sentences={[verdict]} />
      {direction && (
        <KeeperStrip directions={directions} solidDirection={direction} slots={KEEPER_MEMORY} />
      )}
      {insight && (
        <Button
          kind="plain"
          testID="keeper-drill"
          icon="play"
          label={t('stats.drill', { title: drillWords(t, insight.drillId).title })}
          style={{ alignSelf: 'flex-end', margin: -SPACE.s }}
          onPress={() => showDrillFor(navigation, insight)}
        />
      )}
    </Section>
  );
}
