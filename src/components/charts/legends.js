import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SPACE, themedStyles } from '../../theme';
import { Text } from '../Text';
import { BAR_PARTS } from './barLayout';

/** What a chart's marks mean. `names` has the words for each mark, by the name of its style. */
function Legend({ names, testIDs }) {
  const styles = useStyles();
  return (
    <View style={styles.legend}>
      {Object.entries(names).map(([mark, name]) => (
        <View key={mark} testID={testIDs?.[mark]} style={styles.entry}>
          <View style={[styles.mark, styles[mark]]} />
          <Text variant="small" color="quiet" style={styles.name}>
            {name}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** A bar's parts, for shots `against` a keeper or an empty goal, and its outline if it has one. */
export function BarLegend({ against, outlineName }) {
  const { t } = useTranslation();
  const parts = {
    goals: t('outcome.goal'),
    saved: t(`spread.savedPart.${against}`),
    missed: t('outcome.miss'),
  };
  return <Legend names={outlineName ? { ...parts, outline: outlineName } : parts} />;
}

/** `average` is the chosen point's. Where the points are weeks, no line draws it. */
export function TrendLegend({ weeksPerPoint, average }) {
  const { t } = useTranslation();
  const names = {
    dot: weeksPerPoint ? t('trend.groupedDot', { count: weeksPerPoint }) : t('trend.dot'),
    [weeksPerPoint ? 'none' : 'average']: t('trend.average', { average }),
  };
  return (
    <Legend
      names={names}
      testIDs={{ dot: 'trend-dot', average: 'trend-average', none: 'trend-average' }}
    />
  );
}

const useStyles = themedStyles((roles) => ({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.m, rowGap: SPACE.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, maxWidth: '100%' },
  name: { flexShrink: 1 },
  mark: { width: SPACE.m, height: SPACE.m, borderRadius: 2 },
  ...Object.fromEntries(
    Object.entries(BAR_PARTS).map(([part, role]) => [part, { backgroundColor: roles[role] }]),
  ),
  outline: { borderWidth: 1.5, borderColor: roles.quiet },
  dot: { width: SPACE.s, height: SPACE.s, borderRadius: SPACE.xs, backgroundColor: roles.trend },
  none: { display: 'none' },
  average: { height: 3, backgroundColor: roles.primary },
}));
