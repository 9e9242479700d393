import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Row, Stars } from '../../components';
import { joinFacts } from '../../i18n';
import { selectBestDrillResults, selectProfile } from '../../redux';
import { SPACE } from '../../theme';
import { DrillThumb, drillWords } from '../parts';

export function DrillRows({ drills, onOpen }) {
  const { t } = useTranslation();
  const { level } = useSelector(selectProfile);
  const bestResults = useSelector(selectBestDrillResults);

  function renderRow(drill) {
    const { id, shotCount, levels } = drill;
    const best = bestResults.get(id);
    const facts = [
      t('common.shots', { count: shotCount }),
      !levels.includes(level) && t(`profile.level.${levels[0]}.title`),
      best && t('drills.best', best),
    ];
    return (
      <Row
        key={id}
        testID={`drill-row-${id}`}
        leading={<DrillThumb drill={drill} />}
        title={drillWords(t, id).title}
        description={joinFacts(t, facts)}
        trailing={<Stars earned={best?.stars ?? 0} size={18} />}
        style={styles.row}
        onPress={() => onOpen(drill)}
      />
    );
  }

  return <View style={styles.rows}>{drills.map(renderRow)}</View>;
}

const styles = StyleSheet.create({
  rows: { paddingVertical: SPACE.xs },
  row: { paddingVertical: 0 },
});
