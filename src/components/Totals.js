import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';

function Figure({ testID, value, suffix, name, small }) {
  return (
    <View accessible style={styles.figure}>
      <Text testID={testID} variant={small ? 'headline' : 'figure'} numberOfLines={1} tight>
        {value}
        {suffix && (
          <Text variant="heading" tight>
            {suffix}
          </Text>
        )}
      </Text>
      <Text variant="small" color="quiet" tight>
        {name}
      </Text>
    </View>
  );
}

/** Shots, goals and accuracy, side by side. `outOf` is a drill's length. */
export function Totals({ shots, goals, accuracy, outOf, compact, testIDs }) {
  const { t } = useTranslation();
  const small = compact || shots >= 10_000;
  return (
    <View style={styles.row}>
      <Figure
        testID={testIDs.shots}
        value={shots}
        suffix={outOf && ` / ${outOf}`}
        name={t('totals.shots', { count: shots })}
        small={small}
      />
      <Figure
        testID={testIDs.goals}
        value={goals}
        name={t('totals.goals', { count: goals })}
        small={small}
      />
      <Figure
        testID={testIDs.accuracy}
        value={accuracy === null ? t('common.none') : t('common.percent', { value: accuracy })}
        name={t('totals.accuracy')}
        small={small}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  figure: { flex: 1, alignItems: 'center' },
});
