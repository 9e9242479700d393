import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LEFT_TO_RIGHT, SPACE } from '../../theme';
import { Inline } from '../Stack';
import { Text } from '../Text';
import { BarButton, BarCanvas, BarSpace, Outline, factsOf, measureBars } from './bars';

const THICKNESS = 26;
const ABOVE = 30;
const BELOW = 18;
const LABEL_ROOM = 68;

/** Level bars for high, mid and low, high on top. `bars` come from the coach's spreadOf(). */
export function HeightBars({ bars, chosen, onChoose }) {
  const { t } = useTranslation();
  const sizes = measureBars(bars);
  return (
    <View style={LEFT_TO_RIGHT}>
      {bars.map((bar, index) => (
        <BarButton
          key={bar.band}
          bar={bar}
          chosen={bar.band === chosen}
          onChoose={onChoose}
          style={styles.row}
        >
          <Inline spread style={styles.words}>
            <Text variant="heading" tight>
              {t(`band.${bar.band}`)}
            </Text>
            <Text variant="small" color="quiet" tight>
              {factsOf(t, bar).join(t('common.dot'))}
            </Text>
          </Inline>
          <View style={[styles.plot, { height: THICKNESS }]}>
            <BarSpace level size={sizes[index]} thickness={THICKNESS} />
            <Text variant="value" tight style={styles.label}>
              {t('common.percent', { value: bar.share })}
            </Text>
          </View>
          <View style={[styles.plot, { height: BELOW }]}>
            {bar.other && (
              <>
                <Outline level size={sizes[index]} />
                <Text variant="small" color="quiet" allowFontScaling={false} style={styles.label}>
                  {bar.other.share}
                </Text>
              </>
            )}
          </View>
        </BarButton>
      ))}
      <BarCanvas
        level
        testID="height-plot"
        sizes={sizes}
        thickness={THICKNESS}
        height={3 * (ABOVE + THICKNESS + BELOW)}
        style={styles.canvas}
      />
    </View>
  );
}

// The canvas centres each bar in a third of its height, so it is shifted to where the rows have them.
const SHIFT = (ABOVE - BELOW) / 2;

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.s },
  words: { height: ABOVE },
  // A label after the longest bar overflows to the right, into the room left for it.
  plot: { flexDirection: 'row', alignItems: 'center', marginRight: LABEL_ROOM },
  label: { width: LABEL_ROOM, flexShrink: 0, paddingLeft: SPACE.xs },
  canvas: { top: SHIFT, left: SPACE.s, right: SPACE.s + LABEL_ROOM },
});
