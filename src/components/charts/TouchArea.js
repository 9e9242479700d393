import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';

const DRAG_START = [-8, 8];
const FILL = { flex: 1 };

/** Tells `onTouch` how far along a tap or a sideways drag is, as a percent of what `inset` leaves. */
export function TouchArea({ inset, onTouch, style, children }) {
  const [width, setWidth] = useState(0);
  const report = ({ x }) => onTouch((100 * (x - inset)) / (width - 2 * inset));
  // A drag that starts upward or downward is left to the page, which scrolls.
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX(DRAG_START)
    .failOffsetY(DRAG_START)
    .onUpdate(report);
  const tap = Gesture.Tap().runOnJS(true).maxDistance(DRAG_START[1]).onStart(report);
  return (
    <GestureHandlerRootView style={style}>
      <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
        <View
          collapsable={false}
          style={FILL}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          {children}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
