import { startTransition, useCallback, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

import { stopwatch } from '../../clock';
import { logShot } from '../../redux';
import { useCountdown } from './useCountdown';

// An outcome tap that has no zone of its own this soon after the last is that tap doubled.
const DOUBLED_MS = 600;

/** State that handlers can also read at once: taps can arrive faster than renders. */
function useLiveState(initial) {
  const [shown, setShown] = useState(initial);
  const live = useRef(initial);
  const set = useCallback((value) => {
    live.current = value;
    setShown(value);
  }, []);
  return [shown, set, live];
}

/**
 * Turns taps into shots. `hint` is a drill's next zone, or null.
 *
 * The zone clears at the tap, not when the write ends, so the next shot can be entered meanwhile.
 * A shot that fails joins `unsaved` and gets its zone back. It stays there until retry() sends it
 * again or another shot at the same zone takes its place, so a retry never saves two.
 */
export function useShotEntry({ pressure, seconds, hint }) {
  const dispatch = useDispatch();
  const [zone, setZone, zoneRef] = useLiveState(null);
  const [unsaved, setUnsaved, unsavedRef] = useLiveState([]);
  const [zoneMissing, setZoneMissing] = useState(false);
  const lastTap = useRef(-Infinity);
  const unsavedAt = (target) => unsavedRef.current.find((shot) => shot.zone === target);

  async function save(shot) {
    const replaced = unsavedAt(shot.zone);
    if (replaced) setUnsaved(unsavedRef.current.filter((other) => other !== replaced));
    // Handlers see the zone cleared at once. Drawing that must not hold up the write or the count.
    startTransition(() => {
      if (zoneRef.current === shot.zone) setZone(null);
      setZoneMissing(false);
    });
    lastTap.current = stopwatch();
    if (await dispatch(logShot(shot))) return;
    setUnsaved([...unsavedRef.current, shot]);
    if (zoneRef.current === null) setZone(shot.zone);
  }

  const countdown = useCountdown(seconds, () =>
    save({ zone: zoneRef.current, outcome: 'miss', timedOut: true }),
  );

  const pick = useCallback(
    (picked) => {
      setZone(picked);
      setZoneMissing(false);
    },
    [setZone],
  );

  function choose(outcome) {
    const picked = zoneRef.current;
    // Under pressure Ready separates the taps, so a doubled one finds no countdown.
    if (picked === null && !countdown.run && stopwatch() - lastTap.current < DOUBLED_MS) return;
    const again = pressure && !countdown.run && unsavedAt(picked);
    if (again && again.outcome === outcome) return save(again);

    const target = picked ?? hint;
    if (target === null) return setZoneMissing(true);
    if (!pressure || again) return save({ zone: target, outcome, responseMs: again?.responseMs });
    const responseMs = countdown.finish();
    if (responseMs !== null) save({ zone: target, outcome, responseMs });
  }

  return {
    zone,
    zoneMissing,
    unsaved,
    countdown,
    pick,
    choose,
    retry: () => save(unsavedRef.current[0]),
    canChoose: !pressure || countdown.run !== null || unsaved.some((shot) => shot.zone === zone),
  };
}
