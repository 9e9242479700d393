import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { Caption, Icon, Inline, Meter, Text, Tile } from '../../components';
import { formatDay } from '../../i18n';
import { selectMilestones } from '../../redux';
import { SPACE } from '../../theme';
import { Screen, useFindings } from '../parts';
import { Records } from './Records';

function Milestone({ milestone: { key, icon, needed, reached, unlockedOn } }) {
  const { t } = useTranslation();
  const unlock = unlockedOn !== null;
  const date = unlock && formatDay(t, unlockedOn, 'full');
  return (
    <Tile testID={`milestone-${key}`} accessible style={styles.tile}>
      <Icon name={unlock ? icon : 'lock-outline'} size={32} color={unlock ? 'good' : 'quiet'} />
      <Text variant="rowTitle" center>
        {t(`milestones.names.${key}`)}
      </Text>
      <Text variant="small" color="quiet" center>
        {unlock
          ? t('milestones.unlocked', { date })
          : t('milestones.progress', { reached, needed })}
      </Text>
      {!unlock && <Meter percent={(100 * reached) / needed} style={styles.meter} />}
    </Tile>
  );
}

export function MilestonesScreen() {
  const { t } = useTranslation();
  const milestones = useSelector(selectMilestones);
  const count = milestones.filter(({ unlockedOn }) => unlockedOn !== null).length;
  useFindings();
  return (
    <Screen title={t('milestones.title')}>
      <Caption>{t('records.title')}</Caption>
      <Records />
      <Caption>{t('milestones.count', { count, total: milestones.length })}</Caption>
      <Inline wrap style={styles.grid}>
        {milestones.map((milestone) => (
          <Milestone key={milestone.key} milestone={milestone} />
        ))}
      </Inline>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 0,
    padding: SPACE.m,
  },
  meter: { alignSelf: 'stretch', marginTop: SPACE.xs },
});
