import { createContext, useContext, useEffect, useId, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TOUCH } from '../theme';

const DOUBLE_TAP_MS = 350;

const GuardContext = createContext(null);

/**
 * A tap often swaps the screen, and its double would land on whatever is there next: Start on one
 * screen lies over Saved on the following one. So a small shield covers the spot for a moment.
 */
export function DoubleTapGuard({ children }) {
  const [spot, setSpot] = useState(null);
  const lastTapRef = useRef(null);
  const guard = useMemo(() => ({ shield: setSpot, lastTapRef }), []);
  useEffect(() => {
    const timer = spot && setTimeout(() => setSpot(null), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [spot]);

  return (
    <GuardContext value={guard}>
      {children}
      {spot && <View collapsable={false} style={[styles.shield, spot]} />}
    </GuardContext>
  );
}

/**
 * Wraps a press handler so that a doubled tap acts once, even if the handler is slow. Two taps with
 * another control's between them are no double.
 */
export function useSingleTap(onPress) {
  const { shield, lastTapRef } = useContext(GuardContext);
  const control = useId();
  const isBusyRef = useRef(false);

  return async (event) => {
    const at = performance.now();
    const last = lastTapRef.current;
    if (isBusyRef.current || (last?.control === control && at - last.at < DOUBLE_TAP_MS)) return;
    lastTapRef.current = { control, at };
    isBusyRef.current = true;
    const { pageX, pageY } = event?.nativeEvent ?? {};
    if (pageX) shield({ left: pageX - TOUCH / 2, top: pageY - TOUCH / 2 });
    try {
      await onPress();
    } finally {
      isBusyRef.current = false;
    }
  };
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', width: TOUCH, height: TOUCH },
});
