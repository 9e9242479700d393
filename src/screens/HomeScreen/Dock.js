import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Tappable, Text, Tile } from '../../components';
import { SPACE } from '../../theme';

const PLACES = [
  { route: 'Stats', name: 'stats', icon: 'chart-bar' },
  { route: 'Insights', name: 'insights', icon: 'lightbulb-on-outline' },
  { route: 'Lessons', name: 'lessons', icon: 'book-open-outline' },
  { route: 'Milestones', name: 'milestones', icon: 'trophy-outline' },
  { route: 'History', name: 'history', icon: 'history' },
];

export function Dock({ onGo }) {
  const { t } = useTranslation();
  return (
    <Tile flush style={styles.dock}>
      {PLACES.map(({ route, name, icon }) => (
        <Tappable key={name} testID={`go-${name}`} style={styles.place} onPress={() => onGo(route)}>
          <Icon name={icon} size={26} />
          <Text variant="small" tight>
            {t(`${name}.title`)}
          </Text>
        </Tappable>
      ))}
    </Tile>
  );
}

const styles = StyleSheet.create({
  dock: { flexDirection: 'row' },
  place: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: SPACE.m },
});
