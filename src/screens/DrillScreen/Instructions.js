import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Heading, Icon, Inline, Stack, Text, Tile } from '../../components';
import { drillInstructions } from '../parts';

const ICONS = {
  setUp: 'map-marker-outline',
  cue: 'bullhorn-outline',
  good: 'check-decagram-outline',
};

export function Instructions({ drill }) {
  const { t } = useTranslation();
  return (
    <Tile testID="drill-instructions">
      {Object.entries(drillInstructions(t, drill)).map(([part, lines]) => (
        <Inline key={part} gap="m" style={styles.part}>
          <Icon name={ICONS[part]} />
          <Stack fill>
            <Heading variant="strong">{t(`drill.parts.${part}`)}</Heading>
            {lines.map((line) => (
              <Text key={line}>{line}</Text>
            ))}
          </Stack>
        </Inline>
      ))}
    </Tile>
  );
}

const styles = StyleSheet.create({ part: { alignItems: 'flex-start' } });
