import { useReducedMotion } from 'react-native-reanimated';
import { CartesianChart, HorizontalStackedBar, Line, Scatter, StackedBar } from 'victory-native';

// The only file that touches victory-native, and so Skia. It draws marks and nothing else: labels
// are real text laid around the canvas, where a screen reader can reach them.

const NO_AXES = { xAxis: { lineWidth: 0, tickCount: 0 }, yAxis: [{ lineWidth: 0, tickCount: 0 }] };
const PARTS = ['goal', 'saved', 'miss'];
const PLACES = [-0.5, 2.5];
const LENGTHS = [0, 100];
const ANIMATION = { type: 'timing', duration: 250 };

/** Three bars, each { goal, saved, miss } as percents of the plot's length. */
export function StackedBars({ lengths, colors, thickness, level, height }) {
  const animate = useReducedMotion() ? undefined : ANIMATION;
  const Bars = level ? HorizontalStackedBar : StackedBar;
  const data = lengths.map((parts, place) => ({ place, ...parts }));
  // A level chart ignores a domain for its categories. This padding gives each a third.
  const domainPadding = { top: height / 4, bottom: height / 4 };
  const layout = level
    ? { orientation: 'horizontal', domain: { x: LENGTHS }, domainPadding }
    : { domain: { x: PLACES, y: LENGTHS } };
  return (
    <CartesianChart data={data} xKey="place" yKeys={PARTS} {...layout} {...NO_AXES}>
      {({ points, chartBounds }) => (
        <Bars
          points={PARTS.map((part) => points[part])}
          chartBounds={chartBounds}
          colors={colors}
          barWidth={thickness}
          animate={animate}
        />
      )}
    </CartesianChart>
  );
}

/** Points { day, accuracy } over the `days` [first, last], kept `inset` from each edge. */
export function TrendLine({ points: data, days, color, dotColor, inset }) {
  return (
    <CartesianChart
      data={data}
      xKey="day"
      yKeys={['accuracy']}
      domain={{ x: days, y: LENGTHS }}
      padding={inset}
      // Drawn outside the plot's clip, so that a dot at 0% or 100% is whole.
      renderOutside={({ points }) => (
        <>
          <Line points={points.accuracy} color={color} strokeWidth={3} strokeJoin="round" />
          <Scatter
            points={points.accuracy}
            color={dotColor}
            radius={data.length > 30 ? 2.5 : 4.5}
          />
        </>
      )}
      {...NO_AXES}
    >
      {() => null}
    </CartesianChart>
  );
}
