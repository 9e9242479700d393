import { createContext, useContext, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TOUCH } from '../theme';

const DOUBLE_TAP_MS = 350;

const ShieldContext = createContext(null);

/**
 * A tap often swaps the screen, and its double would land on whatever is there next: Start on one
 * screen lies over Saved on the following one. So a small shield covers the spot for a moment.
 */
export function DoubleTapGuard({ children }) {
  const [spot, setSpot] = useState(null);
  useEffect(() => {
    const timer = spot && setTimeout(() => setSpot(null), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [spot]);

  return (
    <ShieldContext value={setSpot}>
      {children}
      {spot && <View collapsable={false} style={[styles.shield, spot]} />}
    </ShieldContext>
  );
}

/** Wraps a press handler so that a doubled tap acts once, even if the handler is slow. */
export function useSingleTap(onPress) {
  const shield = useContext(ShieldContext);
  const last = useRef({ at: -Infinity, busy: false });

  return async (event) => {
    const at = performance.now();
    if (last.current.busy || at - last.current.at < DOUBLE_TAP_MS) return;
    last.current = { at, busy: true };
    const { pageX, pageY } = event?.nativeEvent ?? {};
    if (pageX) shield({ left: pageX - TOUCH / 2, top: pageY - TOUCH / 2 });
    try {
      await onPress();
    } finally {
      last.current.busy = false;
    }
  };
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', width: TOUCH, height: TOUCH },
});
