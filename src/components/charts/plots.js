import { Canvas, Path } from '@shopify/react-native-skia';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  CartesianChart,
  Line,
  Scatter,
  StackedBar,
  useHorizontalStackedBarPaths,
} from 'victory-native';

// The only file that touches victory-native, and so Skia. It draws marks and nothing else: labels
// are real text laid around the canvas, where a screen reader can reach them.

// Here so that on the web Gesture Handler and Reanimated load with the charts, and not at the start.
export { TouchArea } from './TouchArea';

const NO_AXES = { xAxis: { lineWidth: 0, tickCount: 0 }, yAxis: [{ lineWidth: 0, tickCount: 0 }] };
const PERCENTS = [0, 100];
const SCALES_ONLY = {
  data: [{ x: 0, y: 0 }],
  xKey: 'x',
  yKeys: ['y'],
  domain: { x: PERCENTS, y: PERCENTS },
};
const CORNER = 4;

const nothing = () => null;
const roundTop = ({ isEnd }) =>
  isEnd ? { roundedCorners: { topLeft: CORNER, topRight: CORNER } } : {};
const roundRight = ({ isEnd }) =>
  isEnd ? { roundedCorners: { topRight: CORNER, bottomRight: CORNER } } : {};

/**
 * Victory's chart on a canvas of our own. Left to make its own, it also sets up gestures and copies
 * every React context into the canvas on each render, and these marks need neither.
 */
function Chart(props) {
  const [size, setSize] = useState(null);
  const measure = ({ nativeEvent: { layout } }) =>
    setSize({ width: layout.width, height: layout.height });
  return (
    <View style={StyleSheet.absoluteFill} onLayout={measure}>
      <Canvas style={StyleSheet.absoluteFill}>
        {size?.width > 0 && (
          <CartesianChart headless explicitSize={size} {...NO_AXES} {...props}>
            {nothing}
          </CartesianChart>
        )}
      </Canvas>
    </View>
  );
}

/** Victory's points for stacked bars: a list for each part, with every bar at `placeOf(index)`. */
const stackOf = (bars, placeOf) =>
  bars[0].parts.map((_, part) =>
    bars.map(({ parts }, index) => ({ ...placeOf(index), xValue: index, yValue: parts[part] })),
  );

// Victory's own component refuses to share a chart with upright bars. Its hook does not.
function RowBars(props) {
  const paths = useHorizontalStackedBarPaths(props);
  return paths.map(({ key, path, color }) => <Path key={key} path={path} color={color} />);
}

/**
 * Upright `columns` above horizontal `rows`, each { parts } in percents of the full length. They
 * share one chart, because a canvas costs far more to open than anything drawn on it: the columns
 * use its y scale, and the rows its x scale.
 */
export function StackedBars({ columns, rows, colors, layout }) {
  const { padding, columnThickness, rowThickness, rowMiddles } = layout;
  return (
    <Chart
      {...SCALES_ONLY}
      padding={padding}
      renderOutside={({ chartBounds, canvasSize: { width } }) => (
        <>
          <StackedBar
            points={stackOf(columns, (index) => ({ x: (width * (index + 0.5)) / 3, y: 0 }))}
            barWidth={columnThickness}
            barOptions={roundTop}
            {...{ chartBounds, colors }}
          />
          <RowBars
            points={stackOf(rows, (index) => ({ x: 0, y: rowMiddles[index] }))}
            barWidth={rowThickness}
            barOptions={roundRight}
            {...{ chartBounds, colors }}
          />
        </>
      )}
    />
  );
}

const TREND_KEYS = ['accuracy', 'average'];

/** `dots` are { place, accuracy, average, radius }, all but the radius in percents of the plot. */
export function TrendLines({ dots, color, averageColor, inset }) {
  const radiusOf = ({ xValue }) => dots.find(({ place }) => place === xValue).radius;
  return (
    <Chart
      data={dots}
      xKey="place"
      yKeys={TREND_KEYS}
      domain={SCALES_ONLY.domain}
      padding={inset}
      // Drawn outside the plot's clip, so that a dot at 0% or 100% is whole.
      renderOutside={({ points }) => (
        <>
          <Line points={points.accuracy} color={color} strokeWidth={1.5} strokeJoin="round" />
          <Scatter points={points.accuracy} color={color} radius={radiusOf} />
          <Line points={points.average} color={averageColor} strokeWidth={3} strokeJoin="round" />
        </>
      )}
    />
  );
}
