import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Stack, Tappable, Text } from '../../components';
import { SPACE } from '../../theme';

/** All of it opens the warm-up, since the underlined words alone are too small for a thumb. */
export function Safety({ onPress }) {
  const { t } = useTranslation();
  return (
    <Tappable testID="drill-safety" role="link" style={styles.safety} onPress={onPress}>
      <Icon name="alert-outline" color="warning" />
      <Stack fill>
        <Text variant="label" color="primary" tight style={styles.link}>
          {t('drill.warmUp')}
        </Text>
        <Text variant="small" color="quiet" tight>
          {t('drill.safety')}
        </Text>
      </Stack>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  safety: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.s,
    paddingBottom: SPACE.s,
  },
  link: { textDecorationLine: 'underline' },
});
