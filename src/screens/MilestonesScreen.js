import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { dayOf, formatDay } from '../clock';
import { Icon, Inline, Meter, Text, Tile } from '../components';
import { selectMilestones } from '../redux';
import { SPACE, themedStyles } from '../theme';
import { Screen } from './parts';

function Milestone({ milestone: { key, icon, needed, reached, unlock } }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const date = unlock && formatDay(dayOf(unlock.unlockedAt, unlock.utcOffset), 'full');
  return (
    <Tile
      testID={`milestone-${key}`}
      accessible
      style={[styles.tile, unlock ? styles.won : styles.locked]}
    >
      <View style={[styles.medal, unlock && styles.wonMedal]}>
        <Icon
          name={unlock ? icon : 'lock-outline'}
          size={32}
          color={unlock ? 'onOutcome' : 'quiet'}
        />
      </View>
      <Text variant="heading" color={unlock ? 'text' : 'quiet'} center style={styles.name}>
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
  const styles = useStyles();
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

const useStyles = themedStyles((roles) => ({
  grid: { alignItems: 'stretch' },
  tile: { flexGrow: 1, flexBasis: '40%', alignItems: 'center', borderWidth: 2, padding: SPACE.m },
  won: { borderColor: roles.good },
  locked: { borderColor: roles.line, backgroundColor: roles.background },
  medal: { padding: SPACE.s, borderRadius: SPACE.xl },
  wonMedal: { backgroundColor: roles.goalButton },
  name: { flexGrow: 1 },
  meter: { alignSelf: 'stretch' },
}));
