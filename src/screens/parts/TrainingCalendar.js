import { useSelector } from 'react-redux';

import { addMonths } from '../../clock';
import { between, listTrainingDays } from '../../coach';
import { Calendar, Tile } from '../../components';
import { selectHistory, selectProfile, selectToday } from '../../redux';
import { SPACE } from '../../theme';

/** A month of the player's days. `renderFooter(trainingDays)` gives what goes under it. */
export function TrainingCalendar({ month, renderFooter, ...props }) {
  const inMonth = between(useSelector(selectHistory), month, addMonths(month, 1) - 1);
  const trainingDays = listTrainingDays(inMonth, useSelector(selectProfile));
  return (
    <Tile flush style={{ paddingBottom: SPACE.s }}>
      <Calendar
        month={month}
        today={useSelector(selectToday)}
        trainingDays={trainingDays}
        {...props}
      />
      {renderFooter?.(trainingDays)}
    </Tile>
  );
}
