import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Inline, Text } from '../../components';
import { SPACE, TOUCH } from '../../theme';
import { zoneName } from '../parts';

function lastShotLine(t, shot) {
  if (!shot) return t('session.noShots');
  if (shot.timedOut) return t('outcome.timedOut');
  return t('session.last', { zone: zoneName(t, shot.zone), result: t(`outcome.${shot.outcome}`) });
}

export function LastShot({ shot, compact, onFix, onUndo }) {
  const { t } = useTranslation();
  const timedOut = shot?.timedOut;
  return (
    <Inline gap="xs" style={styles.row}>
      <Text
        testID="last-shot"
        variant="detail"
        color={timedOut ? 'error' : 'quiet'}
        numberOfLines={2}
        tight
        style={styles.line}
      >
        {lastShotLine(t, shot)}
      </Text>
      {timedOut && (
        <Button
          kind="plain"
          testID="fix-result"
          tight
          label={t('session.fix')}
          style={styles.button}
          onPress={onFix}
        />
      )}
      <Button
        kind="plain"
        testID="undo"
        icon={compact ? undefined : 'undo'}
        tight
        label={t('session.undo')}
        disabled={!shot}
        style={styles.button}
        onPress={onUndo}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { height: TOUCH, paddingLeft: SPACE.l, paddingRight: SPACE.s },
  line: { flex: 1 },
  button: { paddingHorizontal: SPACE.s },
});
