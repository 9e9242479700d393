import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';

import { Toast, kickInWords } from '../../components';
import {
  noticeExpired,
  noticeScreenLeft,
  restoreShot,
  selectIsStalled,
  selectNotice,
} from '../../redux';
import { BAR_HEIGHT, COLUMN_WIDTH, SPACE } from '../../theme';

const SHOWN_MS = 2500;
const SHOWN_LONGER_MS = 8000;
const STALL = { id: 'stall', message: 'stalled', tone: 'failure' };

/** Over the header's title, clear of its buttons, and above any dialog. */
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

function messageOf(t, { message, kick, unlocked = [] }) {
  if (unlocked.length === 0)
    return t(`notice.${message}`, { kick: kick && kickInWords(t, kick, kick.keeper) });
  const [name] = unlocked.map((key) => t(`milestones.names.${key}`));
  return t('notice.unlocked', { name, count: unlocked.length, others: unlocked.length - 1 });
}

/** The current toast: over the header, or `inline` where a screen keeps room for a short one. */
export function Notice({ inline, noBack }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const latest = useSelector(selectNotice);
  const notice = useSelector(selectIsStalled) ? STALL : latest;

  useEffect(() => {
    if (!latest) return undefined;
    const needsTime = latest.tone === 'failure' || latest.deleted || latest.unlocked?.length > 0;
    const expire = () => dispatch(noticeExpired(latest.id));
    const timer = setTimeout(expire, needsTime ? SHOWN_LONGER_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [dispatch, latest]);

  useEffect(() => () => void dispatch(noticeScreenLeft()), [dispatch]);

  if (!notice) return null;
  const { id, tone, cause, deleted } = notice;
  const undo = deleted && {
    testID: 'toast-undo',
    label: t('common.undo'),
    onPress: () => dispatch(restoreShot(deleted)),
  };
  const toast = (
    <Toast
      id={id}
      tone={tone}
      message={messageOf(t, notice)}
      cause={cause && t(`notice.cause.${cause}`)}
      action={undo}
    />
  );
  if (inline && tone !== 'failure') return toast;
  // A portal stacks by the order it mounted in, so each failure gets a new one, over the dialog.
  return (
    <OverHeader key={tone === 'failure' && id} noBack={noBack}>
      {toast}
    </OverHeader>
  );
}

const styles = StyleSheet.create({
  header: {
    pointerEvents: 'box-none',
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    minHeight: BAR_HEIGHT,
    paddingRight: BAR_HEIGHT + SPACE.m,
  },
});
