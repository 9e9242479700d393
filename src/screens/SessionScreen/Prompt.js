import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AnnouncedText,
  Button,
  Countdown,
  Inline,
  Stack,
  Text,
  useAnnouncement,
} from '../../components';
import { SPACE } from '../../theme';
import { zoneName } from '../parts';

// What sits above the crossbar and tells the player what comes next.

// Less than this leaves a player who trains alone no time to walk back to the phone.
const SOLO_SECONDS = 10;

export function DrillComplete({ onFinish, onKeepGoing }) {
  const { t } = useTranslation();
  return (
    <Stack testID="drill-complete" gap="s">
      <AnnouncedText variant="headline" color="good" center tight>
        {t('session.drillComplete')}
      </AnnouncedText>
      <Inline>
        <Button
          kind="outlined"
          testID="keep-going"
          tight
          label={t('session.keepGoing')}
          style={styles.half}
          onPress={onKeepGoing}
        />
        <Button
          testID="drill-finish"
          tight
          label={t('session.finish')}
          style={styles.half}
          onPress={onFinish}
        />
      </Inline>
    </Stack>
  );
}

export function Unsaved({ shots, onRetry }) {
  const { t } = useTranslation();
  const [{ zone, outcome, timedOut }] = shots;
  const result = t(timedOut ? 'outcome.timedOut' : `outcome.${outcome}`);
  return (
    <Inline>
      <AnnouncedText testID="unsaved" variant="label" color="error" tight style={styles.half}>
        {t('session.unsaved', { count: shots.length, zone: zoneName(t, zone), result })}
      </AnnouncedText>
      <Button kind="outlined" testID="retry" tight label={t('common.retry')} onPress={onRetry} />
    </Inline>
  );
}

function Hint({ zone, brief }) {
  const { t } = useTranslation();
  const target = t('session.hint', { zone, place: t(`zone.place.${zone}`) });
  useAnnouncement(`${t('session.nextTarget')}. ${target}`);
  return (
    <Stack accessible role="status">
      {!brief && (
        <Text variant="caption" color="quiet" center tight>
          {t('session.nextTarget')}
        </Text>
      )}
      <Text testID="drill-hint" variant={brief ? 'value' : 'headline'} color="primary" center tight>
        {target}
      </Text>
    </Stack>
  );
}

function Advice({ entry: { zone, zoneMissing, countdown }, pressure }) {
  const { t } = useTranslation();
  const counting = countdown.run ? 'breathe' : 'beforeReady';
  const step = zone === null ? 'pickZone' : 'pickOutcome';
  return zoneMissing ? (
    <AnnouncedText testID="advice" variant="strong" color="error" center tight>
      {t('session.zoneFirst')}
    </AnnouncedText>
  ) : (
    <Text testID="advice" color="quiet" center tight>
      {t(`session.${pressure ? counting : step}`, { zone })}
    </Text>
  );
}

export function Prompt({ entry, pressure, seconds, hint, compact }) {
  const { t } = useTranslation();
  const { run, start } = entry.countdown;
  return (
    <>
      {run && <Countdown seconds={run.seconds} msLeft={run.msLeft} compact={compact} />}
      {hint === null ? (
        <Advice entry={entry} pressure={pressure} />
      ) : (
        <Hint zone={hint} brief={pressure || compact} />
      )}
      {pressure && !run && !compact && seconds < SOLO_SECONDS && entry.unsaved.length === 0 && (
        <Text variant="small" color="quiet" center tight>
          {t('session.alone')}
        </Text>
      )}
      {pressure && !run && (
        <Button
          rapid
          testID="ready"
          icon="timer-outline"
          tight
          label={t('session.ready')}
          style={!compact && styles.ready}
          onPress={start}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
  ready: { minHeight: 64, marginTop: SPACE.xs },
});
