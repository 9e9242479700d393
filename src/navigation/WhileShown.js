import { useState } from 'react';
import { Provider, useStore } from 'react-redux';

function storeSeenBy(navigation, store) {
  let seen = store.getState();
  return {
    ...store,
    getState: () => (navigation.isFocused() ? (seen = store.getState()) : seen),
    subscribe(listener) {
      const stops = [store.subscribe(listener), navigation.addListener('focus', listener)];
      return () => stops.forEach((stop) => stop());
    },
  };
}

/**
 * Gives a screen a store whose state stands still while another screen covers it. A shot then runs
 * no selector and renders nothing beneath Session, and a screen catches up as it comes back.
 * The navigator's freezeOnBlur does this only on a phone: on the web it does nothing.
 */
export function WhileShown({ navigation, children }) {
  const store = useStore();
  const [view] = useState(() => storeSeenBy(navigation, store));
  return <Provider store={view}>{children}</Provider>;
}
