import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { recordInsights, selectInsights, selectToday } from '../../redux';

/** The insights. Those that hold are recorded when this screen shows, and when the day turns. */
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
