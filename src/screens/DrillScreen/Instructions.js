import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Heading, Icon, Inline, Stack, Text, Tile } from '../../components';
import { INSTRUCTION_PARTS, paragraphsOf } from '../../content';

const ICONS = {
  kit: 'traffic-cone',
  setUp: 'map-marker-outline',
  cue: 'bullhorn-outline',
  good: 'check-decagram-outline',
};

function Part({ name, text }) {
  const { t } = useTranslation();
  return (
    <Inline gap="m" style={styles.part}>
      <Icon name={ICONS[name]} />
      <Stack fill>
        <Heading variant="strong">{t(`drill.parts.${name}`)}</Heading>
        <Text>{text}</Text>
      </Stack>
    </Inline>
  );
}

export function Instructions({ drill }) {
  const { t } = useTranslation();
  return (
    <Tile testID="drill-instructions">
      <Part name="kit" text={drill.kit} />
      {paragraphsOf(drill.instructions).map((text, index) => (
        <Part key={INSTRUCTION_PARTS[index]} name={INSTRUCTION_PARTS[index]} text={text} />
      ))}
      <Inline gap="m" style={styles.part}>
        <Icon name="alert-outline" color="warning" />
        <Text testID="drill-safety" variant="detail" color="quiet" style={styles.safety}>
          {t('drill.safety')}
        </Text>
      </Inline>
    </Tile>
  );
}

const styles = StyleSheet.create({ part: { alignItems: 'flex-start' }, safety: { flex: 1 } });
