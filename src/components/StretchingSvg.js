import { useRef, useState } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

/**
 * A drawing in percents that fills its box. On Android react-native-svg keeps each shape as it
 * first worked it out, so the drawing is mounted afresh when a fold or a split resizes the box.
 */
export function StretchingSvg({ children, ...props }) {
  const lastSize = useRef(null);
  const [resizeCount, setResizeCount] = useState(0);
  function noteSize({ nativeEvent: { layout } }) {
    // In a browser, a covered screen has no size.
    if (layout.width === 0) return;
    const size = `${layout.width}x${layout.height}`;
    if (lastSize.current !== null && lastSize.current !== size) setResizeCount(resizeCount + 1);
    lastSize.current = size;
  }
  return (
    <View onLayout={noteSize} {...props}>
      <Svg key={resizeCount} width="100%" height="100%">
        {children}
      </Svg>
    </View>
  );
}
