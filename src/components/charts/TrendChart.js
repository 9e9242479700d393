import { least } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LEFT_TO_RIGHT, SPACE, themedStyles } from '../../theme';
import { Text } from '../Text';
import { INSET, PLOT_HEIGHT, TrendMarks, heightOfPercent } from './TrendMarks';
import { usePlots } from './usePlots';

const AXIS_WIDTH = 32;
const RULED_PERCENTS = [100, 75, 50, 25, 0];
const RING_SIZE = 16;
const DOTS_THAT_CROWD = 30;
const AXIS_TEXT = { variant: 'small', color: 'quiet', allowFontScaling: false };

/** Where each point goes, in percents of the plot. A dot's area follows its shots. */
function dotsOf(points, ticks) {
  const span = ticks[ticks.length - 1] - ticks[0];
  const mostShots = Math.max(...points.map(({ shots }) => shots));
  const largest = points.length > DOTS_THAT_CROWD ? 3.5 : 5.5;
  return points.map(({ day, accuracy, average, shots }) => ({
    day,
    accuracy,
    average,
    place: (100 * (day - ticks[0])) / span,
    radius: Math.max(largest / 2.5, largest * Math.sqrt(shots / mostShots)),
  }));
}

function PercentAxis() {
  const { t } = useTranslation();
  const styles = useStyles();
  return RULED_PERCENTS.map((value) => (
    <View key={value} style={[styles.rule, { top: heightOfPercent(value) }]}>
      <Text {...AXIS_TEXT} style={styles.percent}>
        {t('common.percent', { value })}
      </Text>
    </View>
  ));
}

/** Views rather than marks, so that a drag redraws no canvas. */
function Cursor({ dots, day }) {
  const styles = useStyles();
  const dot = dots.find((candidate) => candidate.day === day);
  return (
    dot && (
      <View style={styles.inside}>
        <View style={[styles.cursor, { left: `${dot.place}%` }]}>
          <View style={[styles.ring, { top: heightOfPercent(dot.accuracy) - INSET }]} />
        </View>
      </View>
    )
  );
}

/** The `points` and `ticks` of the coach's trendOf(), with the ticks' `dates` in words. */
export function TrendChart({ points, ticks, dates, label, chosenDay, onChoose }) {
  const styles = useStyles();
  const PlotArea = usePlots()?.TouchArea ?? View;
  const dots = dotsOf(points, ticks);
  const chooseNearest = (touched) =>
    onChoose(least(dots, ({ place }) => Math.abs(place - touched)).day);
  return (
    <View testID="trend" accessible role="img" aria-label={label} style={styles.chart}>
      <PercentAxis />
      <PlotArea inset={INSET} onTouch={chooseNearest} style={styles.plot}>
        <TrendMarks dots={dots} />
        <Cursor dots={dots} day={chosenDay} />
      </PlotArea>
      <View style={styles.dates}>
        {dates.map((date, index) => (
          <Text key={index} {...AXIS_TEXT}>
            {date}
          </Text>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((roles) => ({
  chart: { ...LEFT_TO_RIGHT, paddingLeft: AXIS_WIDTH, marginRight: -SPACE.xs },
  rule: {
    position: 'absolute',
    left: AXIS_WIDTH + INSET,
    right: INSET,
    height: 1,
    backgroundColor: roles.line,
  },
  percent: {
    position: 'absolute',
    top: -9,
    left: -AXIS_WIDTH - INSET - SPACE.xs,
    width: AXIS_WIDTH + SPACE.xs,
    textAlign: 'right',
  },
  plot: { height: PLOT_HEIGHT + 2 * INSET },
  inside: { flex: 1, margin: INSET, pointerEvents: 'none' },
  cursor: { position: 'absolute', height: PLOT_HEIGHT, width: 1, backgroundColor: roles.quiet },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    marginTop: -RING_SIZE / 2,
    marginLeft: 0.5 - RING_SIZE / 2,
    borderRadius: RING_SIZE / 2,
    borderWidth: 2,
    borderColor: roles.text,
  },
  dates: { flexDirection: 'row', justifyContent: 'space-between', marginLeft: -SPACE.s },
}));
