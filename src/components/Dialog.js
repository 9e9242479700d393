import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal } from 'react-native-paper';

import { RADIUS, SPACE, themedStyles } from '../theme';
import { AboveKeyboard } from './AboveKeyboard';
import { useIsBusy } from './Busy';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Inline } from './Stack';
import { Heading } from './Text';
import { useBackPress } from './useBackPress';

/**
 * Open for as long as it is mounted. `actions` are Button props, shown after Cancel, or over it if
 * they are too long for a row and so `stacked`. With `typing`, a stray tap outside does not close it
 * and lose the text. `cancel` holds other props for Cancel, and `onBack` is for when Back is to do
 * something else. While a change is being stored it takes no input.
 */
export function Dialog(props) {
  const { title, actions = [], cancel, typing, stacked, children } = props;
  const { onCancel, onBack = onCancel } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const isBusy = useIsBusy();
  useBackPress(() => isBusy || onBack());
  return (
    <Overlay>
      <AboveKeyboard style={StyleSheet.absoluteFill}>
        <View role="dialog" aria-modal aria-busy={isBusy} aria-label={title} style={styles.fill}>
          {/* Paper's Dialog names its backdrop in English, and takes no other name. */}
          <Modal
            overlayAccessibilityLabel={t('common.close')}
            visible
            dismissable={!typing && !isBusy}
            dismissableBackButton={!isBusy}
            onDismiss={onBack}
            contentContainerStyle={styles.dialog}
          >
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              <Heading variant="title">{title}</Heading>
              {children}
            </ScrollView>
            <Inline wrap gap="xs" style={[styles.actions, stacked && styles.stacked]}>
              <Button
                kind="plain"
                testID="cancel"
                label={t('common.cancel')}
                disabled={isBusy}
                onPress={onCancel}
                {...cancel}
              />
              {actions.map((action) => (
                <Button
                  key={action.label}
                  kind="plain"
                  {...action}
                  disabled={isBusy || action.disabled}
                />
              ))}
            </Inline>
          </Modal>
        </View>
      </AboveKeyboard>
    </Overlay>
  );
}

const useStyles = themedStyles((roles) => ({
  fill: { flex: 1 },
  dialog: {
    alignSelf: 'center',
    width: '90%',
    maxWidth: 440,
    maxHeight: '90%',
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: roles.line,
    backgroundColor: roles.surface,
  },
  content: { padding: SPACE.xl, paddingBottom: SPACE.s, gap: SPACE.m },
  stacked: { flexDirection: 'column-reverse', alignItems: 'flex-end', gap: 0 },
  actions: { justifyContent: 'flex-end', padding: SPACE.s },
}));
