import { createContext, useContext, useEffect, useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

// A native View ignores aria-modal, so whatever an overlay covers has to hide itself from screen
// readers. A browser ignores these props and follows aria-modal.
const HIDDEN = {
  importantForAccessibility: 'no-hide-descendants',
  accessibilityElementsHidden: true,
};

const OpenIdsContext = createContext([]);
const SetOpenIdsContext = createContext(null);

/** Keeps the list of open overlays. It goes outside Paper's provider, so that portals see it. */
export function OverlayProvider({ children }) {
  const [openIds, setOpenIds] = useState([]);
  return (
    <SetOpenIdsContext value={setOpenIds}>
      <OpenIdsContext value={openIds}>{children}</OpenIdsContext>
    </SetOpenIdsContext>
  );
}

/** How many dialogs and sheets are open. */
export const useOverlayCount = () => useContext(OpenIdsContext).length;

/** A View that screen readers cannot reach while any overlay is open. */
export function BehindOverlays(props) {
  const covered = useOverlayCount() > 0;
  return <View collapsable={false} {...(covered && HIDDEN)} {...props} />;
}

/** Fills the window, and hides the app and earlier overlays from screen readers while mounted. */
export function Overlay({ children }) {
  const id = useId();
  const setOpenIds = useContext(SetOpenIdsContext);
  const covered = useContext(OpenIdsContext).slice(0, -1).includes(id);
  useEffect(() => {
    setOpenIds((ids) => [...ids, id]);
    return () => setOpenIds((ids) => ids.filter((other) => other !== id));
  }, [id, setOpenIds]);
  return (
    <Portal>
      <View collapsable={false} style={StyleSheet.absoluteFill} {...(covered && HIDDEN)}>
        {children}
      </View>
    </Portal>
  );
}
