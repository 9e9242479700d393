import { useFocusEffect } from '@react-navigation/native';
import { range } from 'd3-array';
import { useCallback, useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import { stopwatch } from '../../clock';
import { useAppFocusLost } from '../../components';
import { cancelCountdown, runOutOfTime } from '../../redux';

const ZERO_SHOWN_MS = 2500;

/**
 * Runs the entry's `countdown` to its deadline, and cancels it if the screen or the app is left.
 * Returns the whole seconds left: 0 for a moment after a timeout, and otherwise null with none running.
 */
export function useCountdown(countdown) {
  const dispatch = useDispatch();
  const [latest, setLatest] = useState(null);

  useEffect(() => {
    if (!countdown) return undefined;
    function reach(secondsLeft) {
      setLatest({ countdown, secondsLeft });
      if (secondsLeft === 0) dispatch(runOutOfTime());
    }
    // Every step is timed from the deadline, so none drifts.
    const msLeft = countdown.startedMs + countdown.seconds * 1000 - stopwatch();
    const timers = range(countdown.seconds).map((left) =>
      setTimeout(() => reach(left), msLeft - left * 1000),
    );
    return () => timers.forEach(clearTimeout);
  }, [countdown, dispatch]);

  useEffect(() => {
    const timer = latest?.secondsLeft === 0 && setTimeout(() => setLatest(null), ZERO_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [latest]);

  const cancel = useCallback(() => void dispatch(cancelCountdown()), [dispatch]);
  useAppFocusLost(cancel);
  useFocusEffect(useCallback(() => cancel, [cancel]));

  if (countdown) return latest?.countdown === countdown ? latest.secondsLeft : countdown.seconds;
  return latest?.secondsLeft === 0 ? 0 : null;
}
