import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LEFT_TO_RIGHT, SPACE, themedStyles } from '../../theme';
import { Text } from '../Text';
import { BarButton, BarCanvas, BarSpace, Outline, factsOf, measureBars } from './bars';

const PLOT_HEIGHT = 150;
const LABEL_ROOM = 34;
const THICKNESS = 54;

/** Upright bars for left, center and right. `bars` come from the coach's spreadOf(). */
export function DirectionBars({ bars, chosen, onChoose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const sizes = measureBars(bars);
  const sided = bars.some(({ side }) => side);
  return (
    <View style={styles.chart}>
      {bars.map((bar, index) => (
        <BarButton
          key={bar.band}
          bar={bar}
          chosen={bar.band === chosen}
          onChoose={onChoose}
          style={styles.column}
        >
          <View style={styles.plot}>
            <View style={styles.upright}>
              <Text variant="value" tight style={styles.label}>
                {t('common.percent', { value: bar.share })}
              </Text>
              <BarSpace size={sizes[index]} thickness={THICKNESS} />
            </View>
            {bar.other && (
              <View style={[styles.upright, styles.beside]}>
                <Text variant="small" color="quiet" allowFontScaling={false} style={styles.label}>
                  {bar.other.share}
                </Text>
                <Outline size={sizes[index]} />
              </View>
            )}
          </View>
          <View style={styles.words}>
            <Text variant="heading" tight>
              {t(`band.${bar.band}`)}
            </Text>
            <Text variant="small" color="quiet" center tight>
              {[
                ...(sided ? [bar.side && t(`spread.side.${bar.side}`)] : []),
                ...factsOf(t, bar),
              ].join('\n')}
            </Text>
          </View>
        </BarButton>
      ))}
      <BarCanvas
        testID="direction-plot"
        sizes={sizes}
        thickness={THICKNESS}
        height={PLOT_HEIGHT}
        style={styles.canvas}
      />
    </View>
  );
}

const useStyles = themedStyles((roles) => ({
  chart: { ...LEFT_TO_RIGHT, flexDirection: 'row' },
  column: { flex: 1, paddingTop: LABEL_ROOM },
  plot: { height: PLOT_HEIGHT },
  // A label on top of the longest bar overflows upwards, into the room left for it.
  upright: { height: PLOT_HEIGHT, alignItems: 'center', justifyContent: 'flex-end' },
  beside: { position: 'absolute', left: '50%', marginLeft: THICKNESS / 2 - 3, width: 24 },
  label: { flexShrink: 0 },
  words: {
    alignItems: 'center',
    paddingVertical: SPACE.xs,
    borderTopWidth: 1,
    borderColor: roles.quiet,
  },
  canvas: { top: LABEL_ROOM },
}));
