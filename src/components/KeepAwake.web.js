import { useKeepAwake } from 'expo-keep-awake';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function WakeLock() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** A browser drops the lock when the page is hidden, so it is asked for again on each return. */
export function KeepAwake() {
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  return appState === 'active' && <WakeLock />;
}
