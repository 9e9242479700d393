import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { Icon, Inline, Text } from '../../components';
import { selectProfile } from '../../redux';
import { SPACE } from '../../theme';

function Fact({ icon, text }) {
  return (
    <Inline gap="xs" style={styles.shrinks}>
      <Icon name={icon} size={18} />
      <Text variant="detail" color="quiet" style={styles.shrinks}>
        {text}
      </Text>
    </Inline>
  );
}

export function Facts({ drill: { shotCount, pressure, cones, needsKeeper } }) {
  const { t } = useTranslation();
  const { pressureSeconds: seconds } = useSelector(selectProfile);
  return (
    <Inline testID="drill-facts" wrap gap="m" style={styles.facts}>
      <Fact icon="soccer" text={t('common.shots', { count: shotCount })} />
      {pressure ? (
        <Fact icon="timer-outline" text={t('drill.timer', { seconds })} />
      ) : (
        <Fact icon="timer-off-outline" text={t('drill.noTimer')} />
      )}
      {cones.length > 0 && (
        <Fact icon="traffic-cone" text={t('drill.cones', { count: cones.length })} />
      )}
      {needsKeeper && <Fact icon="account-multiple-outline" text={t('drill.needsKeeper')} />}
    </Inline>
  );
}

const styles = StyleSheet.create({ facts: { rowGap: SPACE.xs }, shrinks: { flexShrink: 1 } });
