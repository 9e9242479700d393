import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { LEFT_TO_RIGHT, RADIUS, SPACE, TYPE, themedStyles, useRoles } from '../../theme';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { Canvas } from './Canvas';
import { BAR_PARTS, layOutBars, measureBars } from './barLayout';
import { usePlots } from './usePlots';

// A comparison puts a second line over each column, which the columns make room for.
const COMPARED_COLUMN_PERCENT = 88;

/** What the canvas would draw, where there is none. */
function PlainBar({ size, colors, style }) {
  return (
    <View style={style}>
      {size.parts.map((flex, part) => (
        <View key={part} style={{ flex, backgroundColor: colors[part] }} />
      ))}
    </View>
  );
}

function Column({ words, size, layout, plainColors, styles }) {
  const { mostGrowth, baseline, columnLength, columnThickness: width } = layout;
  const fit = { maxFontSizeMultiplier: mostGrowth };
  const heightOf = (percent) => (percent * columnLength) / 100;
  return (
    <>
      <View style={[styles.columnPlot, { height: baseline + 1 }]}>
        <Text variant="small" color="quiet" style={styles.columnLabel} {...fit}>
          <Text style={styles.share}>{words.share}</Text> {words.ofShots}
        </Text>
        {words.otherShare && (
          <Text color="quiet" allowFontScaling={false} style={[styles.other, styles.columnLabel]}>
            {words.otherShare}
          </Text>
        )}
        <View
          style={[styles.column, { width, height: heightOf(Math.max(size.whole, size.outline)) }]}
        >
          {plainColors && (
            <PlainBar
              size={size}
              colors={plainColors}
              style={{ height: heightOf(size.whole), flexDirection: 'column-reverse' }}
            />
          )}
          {size.outline > 0 && (
            <View style={[styles.outline, styles.beside, { height: heightOf(size.outline) }]} />
          )}
        </View>
      </View>
      <Text variant="heading" center {...fit}>
        {words.name}
      </Text>
      {words.scored && (
        <Text center style={styles.scored} {...fit}>
          {words.scored}
        </Text>
      )}
      <Text variant="small" color="quiet" center {...fit}>
        {words.side ? `${words.attempts}\n${words.side}` : words.attempts}
      </Text>
    </>
  );
}

function Row({ words, size, layout, plainColors, styles }) {
  const { mostGrowth, rowWordsHeight, rowThickness: height, rowLabelWidth } = layout;
  const fit = { maxFontSizeMultiplier: mostGrowth };
  const end = { left: `${Math.max(size.whole, size.outline)}%`, width: rowLabelWidth };
  return (
    <>
      <View style={[styles.rowWords, { height: rowWordsHeight }]}>
        <Text variant="heading" style={styles.rowName} {...fit}>
          {words.name}
        </Text>
        {words.scored && (
          <Text style={styles.scored} {...fit}>
            {words.scored}
          </Text>
        )}
        <Text variant="small" color="quiet" {...fit}>
          {words.attempts}
        </Text>
      </View>
      <View style={[styles.rowPlot, { height, marginRight: rowLabelWidth }]}>
        {plainColors && (
          <PlainBar
            size={size}
            colors={plainColors}
            style={{ height, width: `${size.whole}%`, flexDirection: 'row' }}
          />
        )}
        {size.outline > 0 && (
          <View style={[styles.outline, styles.beneath, { width: `${size.outline}%` }]} />
        )}
        <Text variant="small" color="quiet" style={[styles.rowLabel, end]} {...fit}>
          <Text style={styles.share}>{words.share}</Text> {words.ofShots}
        </Text>
        {words.otherShare && (
          <Text
            color="quiet"
            allowFontScaling={false}
            style={[styles.other, styles.rowLabel, end, { top: height - 1 }]}
          >
            {words.otherShare}
          </Text>
        )}
      </View>
    </>
  );
}

/**
 * A bar's button covers its whole column or row, so that even an empty bar is a large target. Its
 * label speaks for the words beneath it.
 */
function BarButton({ t, Shape, bar, against, chosen, style, styles, onChoose, ...shapeProps }) {
  const { band, shots, goals, saved, missed, share, accuracy, side, other } = bar;
  const name = t(`band.${band}`);
  const attempts = t('common.shots', { count: shots });
  const label = t(`spread.barLabel.${against}`, {
    name,
    attempts,
    share,
    goals: t('common.goals', { count: goals }),
    saved,
    missed,
  });
  const words = {
    name,
    attempts,
    share: t('common.percent', { value: share }),
    ofShots: t('spread.ofShots'),
    scored: shots > 0 && t('spread.scored', { accuracy }),
    side: side && t(`spread.side.${side}`),
    otherShare: other && t('spread.otherShare', { share: other.share }),
  };
  return (
    <View testID={`band-${band}`} style={style}>
      <View aria-hidden>
        <Shape words={words} styles={styles} {...shapeProps} />
      </View>
      <Tappable
        testID={`bar-${band}`}
        aria-label={label}
        aria-expanded={chosen}
        style={StyleSheet.absoluteFill}
        pressedStyle={styles.pressed}
        onPress={() => onChoose(band)}
      />
    </View>
  );
}

/** A column for each direction above a row for each height, from the coach's spreadOf(). */
export function SpreadChart({ directions, heights, against, chosenBand, onChoose }) {
  const { t } = useTranslation();
  const roles = useRoles();
  const styles = useStyles();
  const plots = usePlots();
  const namesSides = directions[0].side !== null;
  const layout = layOutBars(useWindowDimensions(), namesSides);
  const colors = Object.values(BAR_PARTS).map((role) => roles[role]);
  const columns = measureBars(directions, directions[0].other ? COMPARED_COLUMN_PERCENT : 100);
  const rows = measureBars(heights, 100);

  const buttonsOf = (Shape, bars, sizes, style) =>
    bars.map((bar, index) => (
      <BarButton
        key={bar.band}
        chosen={bar.band === chosenBand}
        size={sizes[index]}
        plainColors={!plots && colors}
        style={[style, bar.band === chosenBand && styles.chosen]}
        {...{ t, Shape, bar, against, layout, styles, onChoose }}
      />
    ));

  return (
    <View style={styles.chart}>
      <View style={[styles.columns, { height: layout.columnHeight }]}>
        {buttonsOf(Column, directions, columns, styles.columnButton)}
      </View>
      {buttonsOf(Row, heights, rows, [styles.rowButton, { height: layout.rowHeight }])}
      {plots && (
        <Canvas testID="spread-plot">
          <plots.StackedBars {...{ columns, rows, colors, layout }} />
        </Canvas>
      )}
    </View>
  );
}

const useStyles = themedStyles((roles) => ({
  chart: { ...LEFT_TO_RIGHT, marginHorizontal: -SPACE.s },
  chosen: { backgroundColor: roles.chosenBar, borderRadius: RADIUS.control },
  pressed: { backgroundColor: roles.text, opacity: 0.1, borderRadius: RADIUS.control },
  share: { ...TYPE.value, fontSize: 18 },
  scored: { ...TYPE.strong, fontSize: 14, lineHeight: 19 },
  other: { fontSize: 12, lineHeight: 15 },
  outline: { position: 'absolute', borderWidth: 1.5, borderColor: roles.quiet },

  columns: { flexDirection: 'row' },
  columnButton: { flex: 1 },
  columnPlot: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginBottom: 2,
    borderBottomWidth: 1,
    borderColor: roles.quiet,
  },
  columnLabel: { alignSelf: 'stretch', textAlign: 'center', marginHorizontal: -SPACE.s },
  column: { justifyContent: 'flex-end', marginTop: 2 },
  beside: { bottom: 0, right: -13, width: 10, borderBottomWidth: 0 },

  rowButton: { paddingHorizontal: SPACE.s },
  rowWords: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  rowName: { minWidth: 40 },
  rowPlot: { justifyContent: 'center' },
  rowLabel: { position: 'absolute', marginLeft: 6 },
  beneath: { bottom: -10, height: 8 },
}));
