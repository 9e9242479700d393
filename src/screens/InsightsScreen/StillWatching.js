import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { stillWatching } from '../../coach';
import { Caption, Row, Tile } from '../../components';
import { selectToday } from '../../redux';
import { describeWatch } from '../patterns';

/** A row for each type of pattern that `insights` lacks. */
export function StillWatching({ history, insights }) {
  const { t } = useTranslation();
  const watching = stillWatching(history, useSelector(selectToday), insights);
  if (watching.length === 0) return null;
  return (
    <>
      <Caption>{t('insights.watching')}</Caption>
      <Tile flush>
        {watching.map((watch) => (
          <Row
            key={watch.type}
            testID={`watching-${watch.type}`}
            iconColor="quiet"
            {...describeWatch(t, watch)}
          />
        ))}
      </Tile>
    </>
  );
}
