import { useDeferredValue, useImperativeHandle, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { hintedZone } from '../../coach';
import { OutcomeButtons, ZonePicker } from '../../components';
import { findDrill } from '../../content';
import { selectProfile, selectSessionSummary, undoShot } from '../../redux';
import { SPACE, useCompact } from '../../theme';
import { Notice, TotalsTile, zoneName } from '../parts';
import { LastShot } from './LastShot';
import { DrillComplete, Prompt, Unsaved } from './Prompt';
import { useShotEntry } from './useShotEntry';

/** All of Session that a shot changes. Its `ref` has cancel(), for a running countdown. */
export function Pitch({ ref, session, focused, onEnd, onFix }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const compact = useCompact();
  const summary = useSelector((state) => selectSessionSummary(state, session.id));
  // The totals and a drill's next target are painted first, and the rest in the next frame.
  const { zones, last } = useDeferredValue(summary);
  const seconds = useSelector(selectProfile).pressureSeconds;
  const [keepGoing, setKeepGoing] = useState(false);

  const { pressure } = session;
  const drill = findDrill(session.drillId);
  const hint = drill && hintedZone(drill, summary.shots);
  const entry = useShotEntry({ pressure, seconds, hint });
  const { run, cancel } = entry.countdown;
  const complete = summary.shots === drill?.shotCount && !keepGoing && !run;

  useImperativeHandle(ref, () => ({ cancel }), [cancel]);

  function undo() {
    cancel();
    return dispatch(undoShot());
  }

  return (
    <>
      <TotalsTile
        name="shot"
        summary={summary}
        outOf={drill?.shotCount}
        compact={compact}
        style={styles.totals}
      />
      <View style={[styles.stage, compact && styles.compactStage]}>
        <View style={styles.notice}>
          {focused && <Notice inline={!compact && entry.unsaved.length === 0} />}
        </View>
        {entry.unsaved.length > 0 && !run && (
          <Unsaved shots={entry.unsaved} onRetry={entry.retry} />
        )}
        {complete ? (
          <DrillComplete onFinish={onEnd} onKeepGoing={() => setKeepGoing(true)} />
        ) : (
          <Prompt {...{ entry, pressure, seconds, hint, compact }} />
        )}
      </View>
      <ZonePicker
        size="pitch"
        picked={entry.zone}
        hinted={hint}
        scores={zones}
        onPick={entry.pick}
        style={styles.goal}
      />
      <LastShot shot={last} compact={compact} onUndo={undo} onFix={() => onFix(last)} />
      <OutcomeButtons
        note={drill && zoneName(t, entry.zone ?? hint)}
        disabled={!entry.canChoose}
        compact={compact}
        onChoose={entry.choose}
        style={[styles.outcomes, { height: compact ? 60 : 104 }]}
      />
    </>
  );
}

// The heights follow the window alone, never the content, so no control moves between shots.
const styles = StyleSheet.create({
  totals: { marginTop: SPACE.s, marginHorizontal: SPACE.s },
  stage: { flex: 3, minHeight: 0, justifyContent: 'flex-end', gap: SPACE.xs, padding: SPACE.s },
  compactStage: { flex: 2, minHeight: 124, gap: 2, paddingVertical: SPACE.xs },
  notice: {
    position: 'absolute',
    top: SPACE.s,
    left: SPACE.xl,
    right: SPACE.xl,
    pointerEvents: 'none',
  },
  goal: { flex: 4, minHeight: 172, maxHeight: 400 },
  outcomes: { marginHorizontal: SPACE.s, marginBottom: SPACE.m },
});
