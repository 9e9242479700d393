import { createContext, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Platform } from 'react-native';

const IsStillContext = createContext(false);

/** Follows the system's setting for reduced motion. */
export function MotionProvider({ children }) {
  const [isStill, setIsStill] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsStill);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsStill);
    return () => subscription.remove();
  }, []);
  return <IsStillContext value={isStill}>{children}</IsStillContext>;
}

export const useIsStill = () => useContext(IsStillContext);

/** Moves an Animated `value` on the phone's UI thread. Returns a function that stops it. */
export function animate(value, timing) {
  const animation = Animated.timing(value, { ...timing, useNativeDriver: Platform.OS !== 'web' });
  animation.start();
  return () => animation.stop();
}
