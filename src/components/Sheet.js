import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Modal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN_WIDTH, RADIUS, SPACE, themedStyles, useRoles } from '../theme';
import { IconButton } from './Button';
import { Overlay } from './Overlay';
import { Inline } from './Stack';
import { Heading } from './Text';
import { useBackPress } from './useBackPress';

/**
 * A panel at the foot of the window, open for as long as it is mounted. Its cross, a tap outside it
 * and Android's Back all close it. The body scrolls, so the title and `footer` are always in view.
 */
export function Sheet({ title, footer, testID, closeTestID, onClose, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const closeLabel = t('common.close');
  useBackPress(onClose);
  return (
    <Overlay>
      <View role="dialog" aria-modal aria-label={title} style={styles.fill}>
        <Modal
          visible
          onDismiss={onClose}
          overlayAccessibilityLabel={closeLabel}
          theme={{ colors: { backdrop: useRoles().sheetBackdrop } }}
          style={styles.window}
          contentContainerStyle={styles.sheet}
        >
          <View testID={testID} style={[styles.content, { paddingBottom: bottom + SPACE.l }]}>
            <Inline style={styles.heading}>
              <Heading variant="value" style={styles.fill}>
                {title}
              </Heading>
              <IconButton
                testID={closeTestID}
                icon="close"
                color="quiet"
                label={closeLabel}
                onPress={onClose}
              />
            </Inline>
            <ScrollView tabIndex={0} contentContainerStyle={styles.body}>
              {children}
            </ScrollView>
            {footer && <View style={styles.footer}>{footer}</View>}
          </View>
        </Modal>
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles((roles) => ({
  fill: { flex: 1 },
  window: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    maxHeight: '90%',
    borderTopLeftRadius: RADIUS.tile,
    borderTopRightRadius: RADIUS.tile,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: roles.line,
    backgroundColor: roles.surface,
  },
  content: { flexShrink: 1, paddingTop: SPACE.xs },
  heading: { paddingLeft: SPACE.l, paddingRight: SPACE.xs },
  body: { paddingHorizontal: SPACE.l, gap: SPACE.s },
  footer: { paddingHorizontal: SPACE.l, paddingTop: SPACE.m },
}));
