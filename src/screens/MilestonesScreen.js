import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { dayOf, formatDay } from '../clock';
import { Icon, Inline, Meter, Text, Tile } from '../components';
import { selectMilestones } from '../redux';
import { Screen } from './parts';

function Milestone({ milestone: { key, icon, needed, reached, unlock } }) {
  const { t } = useTranslation();
  const date = unlock && formatDay(dayOf(unlock.unlockedAt, unlock.utcOffset), 'full');
  return (
    <Tile testID={`milestone-${key}`} accessible style={styles.tile}>
      <Icon name={icon} size={40} color={unlock ? 'good' : 'quiet'} />
      <Text variant="heading" center style={styles.name}>
        {t(`milestones.names.${key}`)}
      </Text>
      {!unlock && <Meter percent={(100 * reached) / needed} style={styles.meter} />}
      <Text variant="detail" color={unlock ? 'good' : 'quiet'} center>
        {unlock
          ? t('milestones.unlocked', { date })
          : t('milestones.progress', { reached, needed })}
      </Text>
    </Tile>
  );
}

export function MilestonesScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('milestones.title')}>
      <Inline wrap style={styles.grid}>
        {useSelector(selectMilestones).map((milestone) => (
          <Milestone key={milestone.key} milestone={milestone} />
        ))}
      </Inline>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  tile: { flexGrow: 1, flexBasis: '40%', alignItems: 'center' },
  name: { flexGrow: 1 },
  meter: { alignSelf: 'stretch', height: 6 },
});
