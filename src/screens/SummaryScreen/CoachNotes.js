import { useSelector } from 'react-redux';

import { Tile } from '../../components';
import { selectInsights } from '../../redux';
import { AllInsightsRow } from '../parts';

export const CoachNotes = () => (
  <Tile flush>
    <AllInsightsRow testID="summary-insights" insights={useSelector(selectInsights)} />
  </Tile>
);
