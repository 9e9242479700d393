import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { recordInsights, selectInsights, selectToday } from '../../redux';

/** The insights. Which of them hold is recorded whenever this screen shows and whenever the day turns while it does. */
export function useFreshInsights() {
  const dispatch = useDispatch();
  const today = useSelector(selectToday);
  useFocusEffect(
    useCallback(() => {
      if (today !== null) dispatch(recordInsights());
    }, [dispatch, today]),
  );
  return useSelector(selectInsights);
}
