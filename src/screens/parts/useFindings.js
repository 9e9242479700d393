import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { recordFindings, selectNotice, selectToday } from '../../redux';

/**
 * Judges the milestones and records the insights when this screen shows, and when the day turns. It
 * waits while a deletion can be undone, or an unlock's toast would take the place of that Undo.
 */
export function useFindings() {
  const dispatch = useDispatch();
  const today = useSelector(selectToday);
  const isUndoOffered = useSelector((state) => Boolean(selectNotice(state)?.deleted));
  useFocusEffect(
    useCallback(() => {
      if (today !== null && !isUndoOffered) dispatch(recordFindings());
    }, [dispatch, today, isUndoOffered]),
  );
}
