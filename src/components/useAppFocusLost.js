import { useEffect, useEffectEvent } from 'react';
import { AppState, Platform } from 'react-native';

/** Calls `onLost` when the app leaves the foreground or something of the system's covers it. */
export function useAppFocusLost(onLost) {
  const lose = useEffectEvent(onLost);
  useEffect(() => {
    const subscriptions = [
      AppState.addEventListener('change', (state) => state !== 'active' && lose()),
    ];
    // Under Android's notification shade the app stays "active". Only Android has this event.
    if (Platform.OS === 'android') {
      subscriptions.push(AppState.addEventListener('blur', () => lose()));
    }
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
}
