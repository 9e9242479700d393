import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { KEEPER_MEMORY, keeperVerdictOf, keeperView } from '../../coach';
import { Button, KeeperStrip, Section } from '../../components';
import { SPACE } from '../../theme';
import { drillWords, showDrillFor } from '../parts';
import { Paragraph } from './Paragraph';

/** The last shots, whatever the filters. Only a player who has faced a keeper is told about one. */
export function KeeperSection({ history, today, against, insights }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const view = keeperView(history, today);
  const { directions, direction, hits, shots, shotsNeeded } = view;
  // It gives the count, and leaves it to the card on Insights to say whether that is a habit.
  const kind = keeperVerdictOf(view);
  const verdict = t(kind === 'oneWay' ? `keeper.oneWay.${direction}` : `keeper.${kind}`, {
    hits,
    shots,
    count: shotsNeeded,
  });
  const insight = insights.find(({ type }) => type === 'predictable');
  return (
    <Section
      title={t('keeper.title', { context: against })}
      help={t('keeper.help', { memory: KEEPER_MEMORY })}
    >
      <Paragraph testID="keeper-verdict" sentences={[verdict]} />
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
