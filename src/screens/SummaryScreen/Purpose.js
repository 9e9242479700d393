import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { drillOutcome, keeperView } from '../../coach';
import { Caption, Meters, Text, Tile } from '../../components';
import { selectHistory, selectInsights } from '../../redux';
import { measureRow } from '../parts';
import { describeInsight, progressSentence } from '../patterns';

/** What the drill was for: before, today, all time, and whether the flag still stands. */
export function Purpose({ insight, span }) {
  const { t } = useTranslation();
  const history = useSelector(selectHistory);
  const stands = useSelector(selectInsights).some(({ id }) => id === insight.id);
  const { say } = describeInsight(t, insight);
  const { before, today, allTime, progress } = drillOutcome(history, insight, span);
  const { drillShots, shots } = keeperView(history);
  const verdict = stands
    ? [t('summary.stillFlagged'), progressSentence(t, progress, say)]
    : [say('cleared', { count: drillShots, shots }), progress.improving && t('progress.improving')];
  return (
    <>
      <Caption>{t('summary.purpose')}</Caption>
      <Tile testID="purpose">
        <Text variant="heading">{say('today', today)}</Text>
        <Meters
          rows={[
            measureRow(t, t('progress.before'), before, 'savedBar'),
            measureRow(t, t('progress.today'), today, 'good'),
            measureRow(t, t('progress.allTime'), allTime, 'primary'),
          ]}
        />
        <Text variant="detail" color="quiet">
          {verdict.filter(Boolean).join(' ')}
        </Text>
      </Tile>
    </>
  );
}
