import { least } from 'd3-array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Line } from 'react-native-svg';

import { SPACE, themedStyles, useRoles } from '../../theme';
import { Text } from '../Text';
import { Canvas } from './Canvas';
import { Legend } from './Legend';
import { usePlots } from './usePlots';

const AXIS_WIDTH = 36;
const INSET = 9;
const PLOT_HEIGHT = 144;
const RULED_PERCENTS = [100, 75, 50, 25, 0];
const RING_SIZE = 16;
const DOTS_THAT_CROWD = 30;
// A drag that starts upward or downward is left to the page, which scrolls.
const DRAG_START = [-8, 8];
const SMALL = { variant: 'small', color: 'quiet', allowFontScaling: false };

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

/** What the canvas would draw, where there is none. */
function PlainLines({ dots, color, averageColor }) {
  // It has no padding, so the plot is a percent range that stops short of each edge.
  const heightOf = (percent) => INSET + (PLOT_HEIGHT * (100 - percent)) / 100;
  const lineOf = (key, stroke, strokeWidth) =>
    dots
      .slice(1)
      .map((dot, index) => (
        <Line
          key={dot.day}
          x1={`${dots[index].place}%`}
          x2={`${dot.place}%`}
          y1={heightOf(dots[index][key])}
          y2={heightOf(dot[key])}
          {...{ stroke, strokeWidth }}
        />
      ));
  return (
    <Svg width="100%" height="100%" style={{ overflow: 'visible' }}>
      {lineOf('accuracy', color, 1.5)}
      {lineOf('average', averageColor, 3)}
      {dots.map(({ day, place, accuracy, radius }) => (
        <Circle key={day} cx={`${place}%`} cy={heightOf(accuracy)} r={radius} fill={color} />
      ))}
    </Svg>
  );
}

function Marks({ dots }) {
  const roles = useRoles();
  const styles = useStyles();
  const { plots } = usePlots();
  const colors = { color: roles.trend, averageColor: roles.primary };
  return plots ? (
    <Canvas testID="trend-plot">
      <plots.TrendLines dots={dots} inset={INSET} {...colors} />
    </Canvas>
  ) : (
    <Canvas testID="trend-plain" style={styles.plain}>
      <PlainLines dots={dots} {...colors} />
    </Canvas>
  );
}

function PercentAxis() {
  const { t } = useTranslation();
  const styles = useStyles();
  return RULED_PERCENTS.map((value) => (
    <View key={value} style={[styles.rule, { top: INSET + (PLOT_HEIGHT * (100 - value)) / 100 }]}>
      <Text {...SMALL} style={styles.percent}>
        {t('common.percent', { value })}
      </Text>
    </View>
  ));
}

/** The first and last dates keep inside the plot's ends, and the others are centered on their day. */
function DateAxis({ dates }) {
  const styles = useStyles();
  const ends = { 0: styles.firstDate, [dates.length - 1]: styles.lastDate };
  return (
    <View style={styles.dates}>
      {dates.map((date, index) => (
        <Text key={index} {...SMALL} style={ends[index] ?? styles.date}>
          {date}
        </Text>
      ))}
    </View>
  );
}

/**
 * The `points` and `ticks` of the coach's trendOf(), with the ticks' `dates` in words. A tap or a
 * sideways drag chooses the nearest point. Its ring is a view, so a drag redraws no canvas.
 */
export function TrendChart({ points, ticks, dates, label, legend, chosenDay, onChoose }) {
  const roles = useRoles();
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const dots = dotsOf(points, ticks);
  const chosen = dots.find(({ day }) => day === chosenDay);

  function chooseNearest({ x }) {
    const touched = (100 * (x - INSET)) / (width - 2 * INSET);
    onChoose(least(dots, ({ place }) => Math.abs(place - touched)).day);
  }
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX(DRAG_START)
      .failOffsetY(DRAG_START)
      .onUpdate(chooseNearest),
    Gesture.Tap().runOnJS(true).onStart(chooseNearest),
  );

  return (
    <>
      <View testID="trend" accessible role="img" aria-label={label} style={styles.chart}>
        <PercentAxis />
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View
            collapsable={false}
            style={styles.plot}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          >
            <Marks dots={dots} />
            {chosen && (
              <View style={styles.inside}>
                <View style={[styles.cursor, { left: `${chosen.place}%` }]}>
                  <View style={[styles.ring, { top: `${100 - chosen.accuracy}%` }]} />
                </View>
              </View>
            )}
          </View>
        </GestureDetector>
        <DateAxis dates={dates} />
      </View>
      <Legend
        entries={[
          { name: legend.dot, mark: styles.dotMark },
          { name: legend.average, mark: { height: 3, backgroundColor: roles.primary } },
        ]}
      />
    </>
  );
}

const useStyles = themedStyles((roles) => ({
  chart: { paddingLeft: AXIS_WIDTH - INSET / 2, marginRight: -INSET / 2 },
  rule: {
    position: 'absolute',
    left: AXIS_WIDTH + INSET / 2,
    right: INSET,
    height: 1,
    backgroundColor: roles.line,
  },
  percent: {
    position: 'absolute',
    top: -9,
    left: -AXIS_WIDTH - 8,
    width: AXIS_WIDTH,
    textAlign: 'right',
  },
  plot: { height: PLOT_HEIGHT + 2 * INSET },
  plain: { left: INSET, right: INSET },
  inside: { flex: 1, margin: INSET, pointerEvents: 'none' },
  cursor: { position: 'absolute', height: '100%', width: 1, backgroundColor: roles.quiet },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    marginTop: -RING_SIZE / 2,
    marginLeft: 0.5 - RING_SIZE / 2,
    borderRadius: RING_SIZE / 2,
    borderWidth: 2,
    borderColor: roles.text,
  },
  dotMark: {
    width: SPACE.s,
    height: SPACE.s,
    borderRadius: SPACE.xs,
    backgroundColor: roles.trend,
  },
  dates: { flexDirection: 'row' },
  firstDate: { flex: 1 },
  date: { flex: 2, textAlign: 'center' },
  lastDate: { flex: 1, textAlign: 'right' },
}));
