import { sum } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { SHOTS_FOR_A_RECORD } from '../../coach';
import { Note, Row, Text, Tile } from '../../components';
import { formatDay, joinFacts } from '../../i18n';
import { selectBestDrillResults, selectRecords } from '../../redux';

const ICONS = { run: 'fire', keeper: 'hand-back-left', empty: 'soccer-field', stars: 'star' };

export function Records() {
  const { t } = useTranslation();
  const { run, keeper, empty } = useSelector(selectRecords);
  const stars = sum(useSelector(selectBestDrillResults).values(), (result) => result.stars);
  const describeSession = (key, { goals, shots, accuracy, day }) => ({
    key,
    value: t('common.percent', { value: accuracy }),
    description: joinFacts(t, [t('common.score', { goals, shots }), formatDay(t, day, 'full')]),
  });
  const rows = [
    run.goals > 1 && { key: 'run', value: run.goals, description: formatDay(t, run.day, 'full') },
    keeper && describeSession('keeper', keeper),
    empty && describeSession('empty', empty),
    stars > 0 && { key: 'stars', value: stars },
  ].filter(Boolean);

  if (rows.length === 0) {
    return <Note testID="records-empty" text={t('records.none', { count: SHOTS_FOR_A_RECORD })} />;
  }
  return (
    <Tile flush testID="records">
      {rows.map(({ key, value, description }) => (
        <Row
          key={key}
          testID={`record-${key}`}
          icon={ICONS[key]}
          iconColor="award"
          title={t(`records.${key}`)}
          description={description}
          trailing={<Text variant="value">{value}</Text>}
        />
      ))}
    </Tile>
  );
}
