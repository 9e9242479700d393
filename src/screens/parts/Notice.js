import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';

import { Toast } from '../../components';
import { restoreDeleted } from '../../redux';
import { BAR_HEIGHT, COLUMN_WIDTH, SPACE } from '../../theme';
import { useNotice } from './useNotice';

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

/** The current toast: over the header, or `inline` where a screen keeps room for a short one. */
export function Notice({ inline, noBack }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const notice = useNotice();
  if (!notice) return null;

  const { id, tone, deleted } = notice;
  const undo = deleted && {
    testID: 'toast-undo',
    label: t('common.undo'),
    onPress: () => dispatch(restoreDeleted(deleted)),
  };
  const toast = <Toast {...notice} action={undo} />;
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
