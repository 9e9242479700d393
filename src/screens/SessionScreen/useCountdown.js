import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';

import { stopwatch } from '../../clock';
import { useAppFocusLost } from '../../components';

/**
 * A countdown to a deadline. Each run ends exactly once: by finish(), by `onTimeout`, or by being
 * cancelled, which leaving the screen or the app also does.
 */
export function useCountdown(seconds, onTimeout) {
  // The ref decides who ends a run, as two events can arrive before the next render.
  const current = useRef(null);
  const [run, setRun] = useState(null);

  const cancel = useCallback(() => {
    current.current = null;
    setRun(null);
  }, []);

  function start() {
    if (current.current) return;
    const began = stopwatch();
    const elapsed = () => stopwatch() - began;
    current.current = { seconds, elapsed, msLeft: () => Math.max(0, seconds * 1000 - elapsed()) };
    setRun(current.current);
  }

  /** The milliseconds taken, or null if no run was going or its deadline had passed. */
  function finish() {
    const ended = current.current;
    if (!ended) return null;
    cancel();
    if (ended.msLeft() > 0) return Math.round(ended.elapsed());
    onTimeout();
    return null;
  }

  const expire = useEffectEvent((expired) => {
    if (current.current !== expired) return;
    cancel();
    onTimeout();
  });
  useEffect(() => {
    const timer = run && setTimeout(() => expire(run), run.msLeft());
    return () => clearTimeout(timer);
  }, [run]);

  useAppFocusLost(cancel);
  useFocusEffect(useCallback(() => cancel, [cancel]));

  return { run, start, finish, cancel };
}
