import { useDeferredValue, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';

import { Toast } from '../../components';
import { noticeExpired, noticeScreenLeft, selectNotice, selectStalled } from '../../redux';
import { BAR_HEIGHT, COLUMN_WIDTH, SPACE } from '../../theme';

const SHOWN_MS = 2500;
const FAILURE_SHOWN_MS = 6000;
const STALL = { id: 'stall', message: 'stalled', failed: true };

// Over the header's title, clear of its buttons, and above any dialog.
function OverHeader({ noBack, children }) {
  const { top } = useSafeAreaInsets();
  return (
    <Portal>
      <View style={[styles.header, { marginTop: top, paddingLeft: noBack ? SPACE.s : BAR_HEIGHT }]}>
        {children}
      </View>
    </Portal>
  );
}

/** The current toast: over the header, or `inline` where a screen keeps room for it. */
export function Notice({ inline, noBack }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  // Deferred, so that the shot is painted first and its toast never holds it up.
  const latest = useDeferredValue(useSelector(selectNotice), null);
  const notice = useSelector(selectStalled) ? STALL : latest;

  useEffect(() => {
    if (!latest) return undefined;
    const expire = () => dispatch(noticeExpired(latest.id));
    const timer = setTimeout(expire, latest.failed ? FAILURE_SHOWN_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [dispatch, latest]);

  useEffect(() => () => void dispatch(noticeScreenLeft()), [dispatch]);

  if (!notice) return null;
  const { id, message, cause, failed } = notice;
  const toast = (
    <Toast
      id={id}
      failed={failed}
      message={t(`notice.${message}`)}
      cause={cause && t(`notice.cause.${cause}`)}
    />
  );
  // A portal stacks by the order it mounted in, so each failure gets a new one, over the dialog.
  return inline ? (
    toast
  ) : (
    <OverHeader key={failed && id} noBack={noBack}>
      {toast}
    </OverHeader>
  );
}

const styles = StyleSheet.create({
  header: {
    pointerEvents: 'none',
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    minHeight: BAR_HEIGHT,
    paddingRight: BAR_HEIGHT + SPACE.m,
  },
});
