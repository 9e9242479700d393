import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Appbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BAR_HEIGHT, SPACE, themedStyles } from '../theme';
import { AboveKeyboard } from './AboveKeyboard';
import { IconButton } from './Button';
import { Text } from './Text';

const TITLE_LINE_HEIGHT = 22;

function Header({ title, onBack, action, covered }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Appbar.Header style={styles.bar}>
      {onBack && (
        <IconButton
          testID={covered ? undefined : 'back'}
          icon="arrow-left"
          color="onBar"
          label={t('common.back')}
          onPress={onBack}
        />
      )}
      <Text
        testID="page-title"
        variant="title"
        color="onBar"
        role="heading"
        aria-level={1}
        numberOfLines={2}
        maxFontSizeMultiplier={BAR_HEIGHT / (2 * TITLE_LINE_HEIGHT)}
        style={styles.title}
      >
        {title}
      </Text>
      {action}
    </Appbar.Header>
  );
}

/**
 * A header, a body and an optional `top` and `footer` that stay put. The body scrolls unless it is
 * `fixed`. It holds tiles on the tinted ground, or with `sheet` runs edge to edge on the surface.
 * A page that is `covered` by another gives up the test id of its Back button.
 */
export function Page({ title, onBack, action, top, footer, sheet, fixed, covered, children }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <AboveKeyboard style={[styles.fill, sheet ? styles.sheet : styles.ground]}>
      <Header title={title} onBack={onBack} action={action} covered={covered} />
      <View testID="page-body" style={[styles.fill, { paddingBottom: bottom }]}>
        {top}
        {fixed ? (
          children
        ) : (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.body, !sheet && styles.tiles]}
          >
            {children}
          </ScrollView>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </AboveKeyboard>
  );
}

const useStyles = themedStyles((roles) => ({
  fill: { flex: 1 },
  ground: { backgroundColor: roles.background },
  sheet: { backgroundColor: roles.surface },
  bar: { height: BAR_HEIGHT, elevation: 0, backgroundColor: roles.bar },
  title: { flex: 1, marginLeft: SPACE.m, lineHeight: TITLE_LINE_HEIGHT },
  body: { flexGrow: 1, paddingBottom: SPACE.l },
  tiles: { padding: SPACE.s, gap: SPACE.s },
  footer: { padding: SPACE.s, paddingBottom: SPACE.m },
}));
