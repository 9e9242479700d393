import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Button, Chip, Countdown, Inline, Stack, Text } from '../../components';
import {
  discardUnsaved,
  editProfile,
  keepGoing,
  retryUnsaved,
  selectProfile,
  startCountdown,
} from '../../redux';
import { SPACE, TOUCH } from '../../theme';

const TIMER_CHOICES = [5, 10, 15];

function Decision({ lesser, greater }) {
  return (
    <Inline gap="xs">
      <Button kind="outlined" tight style={styles.grow} {...lesser} />
      <Button tight style={styles.grow} {...greater} />
    </Inline>
  );
}

function Ready({ layout }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const seconds = useSelector(selectProfile).pressureSeconds;
  const isShownByChip = TIMER_CHOICES.includes(seconds) && !layout.isTiny;
  const chips = !layout.isTiny && (
    <Inline gap="xs" role="radiogroup" aria-label={t('session.timer')} style={styles.chips}>
      {layout.hasTallActions && (
        <Text variant="detail" color="quiet" tight style={styles.timerLabel}>
          {t('session.timer')}
        </Text>
      )}
      {TIMER_CHOICES.map((value) => (
        <Chip
          key={value}
          role="radio"
          testID={`timer-${value}`}
          label={t('profile.pressureSeconds.value', { count: value })}
          on={value === seconds}
          onPress={() => dispatch(editProfile({ pressureSeconds: value }))}
        />
      ))}
    </Inline>
  );
  const Arrangement = layout.hasTallActions ? Stack : Inline;
  return (
    <Arrangement>
      {chips}
      <Button
        rapid
        testID="ready"
        icon={layout.isRoomy ? 'timer-outline' : undefined}
        tight
        label={t(isShownByChip ? 'session.ready' : 'session.readyFor', { seconds })}
        style={layout.hasTallActions ? styles.tallReady : styles.grow}
        onPress={() => dispatch(startCountdown())}
      />
    </Arrangement>
  );
}

export const needsDecision = (pad) => Boolean(pad.failedStep) || pad.isDrillComplete;

/** The buttons that belong to the moment: a decision to make, Ready, or the running countdown. */
export function Actions({ pad, layout, secondsLeft, onEnd }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const button = (testID, key, onPress) => ({ testID, label: t(key), onPress });
  const { countdown } = pad;
  if (pad.failedStep) {
    return (
      <Decision
        lesser={button('unsaved-discard', 'common.discard', () => dispatch(discardUnsaved()))}
        greater={button('unsaved-retry', 'common.retry', () => dispatch(retryUnsaved()))}
      />
    );
  }
  if (pad.isDrillComplete) {
    return (
      <Decision
        lesser={button('keep-going', 'session.keepGoing', () => dispatch(keepGoing()))}
        greater={button('drill-finish', 'session.finish', onEnd)}
      />
    );
  }
  if (!pad.pressure) return null;
  if (!countdown) return <Ready layout={layout} />;
  return (
    <Stack style={{ height: layout.hasTallActions ? 2 * TOUCH + SPACE.s : TOUCH }}>
      <Countdown
        seconds={countdown.seconds}
        secondsLeft={secondsLeft}
        large={layout.hasTallActions}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1, paddingHorizontal: SPACE.xs },
  chips: { justifyContent: 'center' },
  timerLabel: { marginRight: SPACE.xs },
  tallReady: { minHeight: TOUCH + SPACE.s },
});
