import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { OutcomeButtons } from '../../components';
import { OUTCOMES } from '../../records';
import { tapOutcome } from '../../redux';
import { SPACE } from '../../theme';

const onEveryButton = (note) => Object.fromEntries(OUTCOMES.map((outcome) => [outcome, note]));

function notesFor(t, pad) {
  const { keeper, drill, namedZone, kickCount: number } = pad;
  const place = namedZone && t(`zone.brief.${namedZone}`);
  if (pad.isCorrecting) return onEveryButton(place ?? t('session.fixKick', { number }));
  if (pad.isDrillComplete && pad.litZone === null) return null;
  if (keeper) return drill ? onEveryButton(place) : null;
  return {
    goal: place ? t('session.emptyGoal.goalIn', { place }) : t('session.emptyGoal.goal'),
    saved: t('session.emptyGoal.saved'),
    miss: t('session.emptyGoal.miss'),
  };
}

export function Outcomes({ pad, layout }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const choose = useCallback((outcome) => void dispatch(tapOutcome(outcome)), [dispatch]);
  // Outlined buttons log no new kick. The solid one among them is the result as it stands.
  const logsNewKick = !pad.failedStep && !pad.isCorrecting;
  return (
    <OutcomeButtons
      keeper={pad.keeper}
      notes={notesFor(t, pad)}
      solid={logsNewKick ? undefined : pad.retryOutcome}
      disabled={!pad.takesOutcome}
      compact={!layout.isRoomy}
      onChoose={choose}
      style={{
        height: layout.outcomeHeight,
        marginHorizontal: SPACE.s,
        marginBottom: layout.isTiny ? SPACE.xs : SPACE.s,
      }}
    />
  );
}
