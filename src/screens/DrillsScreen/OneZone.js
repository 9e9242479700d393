import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { ownZoneOf } from '../../coach';
import { Goal, Selector, Stars, Tappable, Text, Tile, zoneBox } from '../../components';
import { selectBestDrillResults } from '../../redux';
import { SPACE } from '../../theme';

const CURES = ['misses', 'saves'];

/** The one-zone drills as a goal: each zone opens its drill for aim, or for pace. */
export function OneZone({ drills, onOpen }) {
  const { t } = useTranslation();
  const bestResults = useSelector(selectBestDrillResults);
  const [cure, setCure] = useState(CURES[0]);

  function renderZone(zone) {
    const drill = drills.find((one) => one.cures === cure && ownZoneOf(one) === zone);
    return (
      <Tappable
        key={zone}
        testID={`drill-row-${drill.id}`}
        style={zoneBox}
        onPress={() => onOpen(drill)}
      >
        <Text variant="small" center tight>
          {t(`zone.short.${zone}`)}
        </Text>
        <Stars earned={bestResults.get(drill.id)?.stars ?? 0} size={18} />
      </Tappable>
    );
  }

  return (
    <Tile style={styles.tile}>
      <View style={styles.selector}>
        <Selector
          name="cure"
          title={t('drills.oneZone')}
          options={CURES.map((value) => ({ value, label: t(`drills.cures.${value}`) }))}
          chosen={cure}
          onChoose={setCure}
        />
      </View>
      <Goal renderZone={renderZone} style={styles.goal} />
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: { paddingTop: SPACE.s },
  selector: { alignSelf: 'center', width: '100%', maxWidth: 264 },
  goal: { height: 208 },
});
