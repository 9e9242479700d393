import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { hintedZone, phaseOf } from '../../coach';
import { AnnouncedText, Stack, Text, kickInWords, useAnnouncement } from '../../components';
import { selectWaitingKicks } from '../../redux';
import { drillWords, phaseLabel } from '../parts';
import { useCountWarning } from '../patterns';
import { DrillComplete } from './DrillComplete';

// The words above the crossbar, which tell the player what comes next.

const CENTERED = { center: true, tight: true };
// Two lines that fit the row beside Undo.
const TWO_LINES = { numberOfLines: 2, maxFontSizeMultiplier: 1.25 };
const ONE_LINE = { ...CENTERED, numberOfLines: 1, adjustsFontSizeToFit: true };

function Unsaved({ pad: { failedStep, keeper }, isTiny }) {
  const { t } = useTranslation();
  const isUndo = failedStep.type === 'undo';
  const kick = !isUndo && kickInWords(t, failedStep, keeper);
  const waiting = useSelector(selectWaitingKicks).filter((step) => step !== failedStep).length;
  return (
    <AnnouncedText
      testID="unsaved"
      variant={isTiny ? 'label' : 'strong'}
      color="error"
      numberOfLines={2}
      {...CENTERED}
    >
      {t(isUndo ? 'session.notUndone' : 'session.unsaved', { kick, count: waiting })}
    </AnnouncedText>
  );
}

const Warning = (props) => <Text variant="label" color="warning" {...TWO_LINES} {...props} />;

function TimedOut(props) {
  const { t } = useTranslation();
  return (
    <Warning testID="timed-out" {...props}>
      {t('session.timedOut')}
    </Warning>
  );
}

const CountWarning = (props) => <Warning testID="count-warning" {...props} />;

function DrillTarget({ pad: { drill, hint, kickCount, keptGoing }, layout, isAskingAboutTimeout }) {
  const { t } = useTranslation();
  const phase = phaseOf(drill, kickCount);
  const warning = useCountWarning();
  const place = (zone) => t(`zone.brief.${zone}`);
  const target = t('session.target', { zone: hint, place: t(`zone.short.${hint}`) });
  // No target is named beyond the drill's end, until the player has chosen to go on.
  const next = [1, 2]
    .filter((ahead) => keptGoing || kickCount + ahead < drill.shotCount)
    .map((ahead) => place(hintedZone(drill, kickCount + ahead)));
  useAnnouncement(
    t('session.nextTarget', { zone: hint, place: t(`zone.place.${hint}`) }),
    kickCount,
  );
  return (
    <Stack accessible role="status">
      {phase && !layout.isTiny && (
        <Text testID="drill-phase" variant="caption" color="quiet" {...ONE_LINE}>
          {t('session.phase', { ...phase, label: phaseLabel(t, phase) })}
        </Text>
      )}
      <Text
        testID="drill-hint"
        variant={layout.isRoomy ? 'headline' : 'value'}
        color="primary"
        {...ONE_LINE}
      >
        {target}
      </Text>
      {!layout.isTiny && (
        <>
          <Text testID="drill-next" variant="small" color="quiet" {...ONE_LINE}>
            {t(`session.then.${next.length}`, { first: next[0], second: next[1] })}
          </Text>
          {isAskingAboutTimeout ? (
            <TimedOut center />
          ) : (
            <Text
              testID={warning ? 'count-warning' : 'drill-cue'}
              variant="detail"
              color={warning ? 'warning' : 'text'}
              {...ONE_LINE}
            >
              {warning ?? drillWords(t, drill.id).cue}
            </Text>
          )}
        </>
      )}
    </Stack>
  );
}

export function Guidance({ pad, layout }) {
  const { t } = useTranslation();
  const { keeper, pressure, drill, countdown, litZone: zone, isZoneMissing } = pad;
  const warning = useCountWarning();
  // With room, the question has a line of its own beside Undo.
  const isAskingAboutTimeout = pad.isCorrecting && !layout.isRoomy;

  if (pad.failedStep && !isZoneMissing) return <Unsaved pad={pad} isTiny={layout.isTiny} />;
  if (isZoneMissing && !(layout.hasTallActions && pressure)) {
    return (
      <AnnouncedText testID="advice" variant="strong" color="error" {...CENTERED}>
        {t('session.zoneFirst')}
      </AnnouncedText>
    );
  }
  if (pad.isDrillComplete) {
    return <DrillComplete layout={layout} question={isAskingAboutTimeout && <TimedOut center />} />;
  }
  if (drill) return <DrillTarget {...{ pad, layout, isAskingAboutTimeout }} />;
  if (isAskingAboutTimeout) return <TimedOut center />;
  if (warning && !(pressure && layout.hasTallActions))
    return <CountWarning center>{warning}</CountWarning>;
  if (pressure && layout.hasTallActions) return null;

  const question = zone === null ? 'pickZone' : keeper ? 'pickOutcome' : 'pickOutcomeEmpty';
  const underPressure = countdown ? 'breathe' : 'beforeReady';
  return (
    <Text testID="advice" variant={layout.isTiny ? 'detail' : 'body'} {...CENTERED}>
      {t(`session.${pressure ? underPressure : question}`, {
        place: zone && t(`zone.short.${zone}`),
      })}
    </Text>
  );
}

/** The line beside Undo on a roomy screen. */
export function StatusLine({ pad, style }) {
  const { t } = useTranslation();
  const { pressure, countdown, isZoneMissing, failedStep } = pad;
  const warning = useCountWarning();
  if (isZoneMissing && pressure && !failedStep) {
    return (
      <AnnouncedText testID="advice" variant="strong" color="error" tight style={style}>
        {t('session.zoneFirst')}
      </AnnouncedText>
    );
  }
  if (pad.isCorrecting) return <TimedOut style={style} />;
  if (warning && pressure && !pad.drill)
    return <CountWarning style={style}>{warning}</CountWarning>;
  const tip = pad.kickCount > 0 ? 'tapToChange' : pressure ? 'beforeReady' : 'noShots';
  return (
    <Text variant="detail" color="quiet" {...TWO_LINES} style={style}>
      {t(`session.${countdown ? 'breathe' : tip}`)}
    </Text>
  );
}
