import { useTranslation } from 'react-i18next';

import { KEEPER_LIMIT, KEEPER_MEMORY, keeperView } from '../../coach';
import { KeeperStrip, Section, Text } from '../../components';

export function KeeperSection({ history }) {
  const { t } = useTranslation();
  const { directions, direction, met, shots, share, shotsNeeded, readable } = keeperView(history);
  const limit = readable ? 'keeper.over' : 'keeper.within';
  const verdict = t(shotsNeeded > 0 ? 'keeper.needs' : limit, {
    count: shotsNeeded,
    limit: KEEPER_LIMIT,
  });
  return (
    <Section title={t('keeper.title')} help={t('keeper.help')}>
      <KeeperStrip directions={directions} met={direction} slots={KEEPER_MEMORY} />
      <Text testID="keeper-verdict">
        {direction
          ? `${t('keeper.meets', { move: t(`keeper.move.${direction}`), met, shots, share })} ${verdict}`
          : t('keeper.noZones')}
      </Text>
      <Text variant="small" color="quiet">
        {t('keeper.unfiltered')}
      </Text>
    </Section>
  );
}
