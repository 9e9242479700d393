import { StyleSheet } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import { useRoles } from '../../theme';
import { Canvas } from './Canvas';
import { usePlots } from './usePlots';

export const PLOT_HEIGHT = 144;
/** Room around the plot, so that a dot on its edge is whole. */
export const INSET = 9;

export const heightOfPercent = (percent) => INSET + (PLOT_HEIGHT * (100 - percent)) / 100;

/** What the canvas would draw, in a browser that has none. */
function PlainLines({ dots, color, averageColor }) {
  const lineThrough = (measure, stroke, strokeWidth) =>
    dots
      .slice(1)
      .map((dot, index) => (
        <Line
          key={dot.day}
          x1={`${dots[index].place}%`}
          x2={`${dot.place}%`}
          y1={heightOfPercent(dots[index][measure])}
          y2={heightOfPercent(dot[measure])}
          {...{ stroke, strokeWidth }}
        />
      ));
  return (
    <Svg width="100%" height="100%" style={styles.unclipped}>
      {lineThrough('accuracy', color, 1.5)}
      {dots.map(({ day, place, accuracy, radius }) => (
        <Circle key={day} cx={`${place}%`} cy={heightOfPercent(accuracy)} r={radius} fill={color} />
      ))}
      {lineThrough('average', averageColor, 3)}
    </Svg>
  );
}

/** The trend's two lines and its dots, each { day, place, accuracy, average, radius }. */
export function TrendMarks({ dots }) {
  const roles = useRoles();
  const plots = usePlots();
  const colors = { color: roles.trend, averageColor: roles.primary };
  return (
    <Canvas testID="trend-plot" style={!plots && styles.inset}>
      {plots ? (
        <plots.TrendLines dots={dots} inset={INSET} {...colors} />
      ) : (
        <PlainLines dots={dots} {...colors} />
      )}
    </Canvas>
  );
}

const styles = StyleSheet.create({
  inset: { left: INSET, right: INSET },
  unclipped: { overflow: 'visible' },
});
