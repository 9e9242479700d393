import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, Inline, Row, Text, Tile } from '../../components';
import { DrillRows } from './DrillRows';

const ICONS = {
  countdown: 'timer-outline',
  withFriend: 'account-multiple-outline',
  predictable: 'swap-horizontal',
  other: 'dots-horizontal',
};

/** Drills folded under one row. */
export function DrillGroup({ name, drills, onOpen }) {
  const { t } = useTranslation();
  const [isUnfolded, setIsUnfolded] = useState(false);
  return (
    <Tile flush>
      <Row
        testID={`drill-group-${name}`}
        aria-expanded={isUnfolded}
        icon={ICONS[name]}
        title={t(`drills.groups.${name}`)}
        trailing={
          <Inline gap="m">
            <Text variant="detail" color="quiet">
              {drills.length}
            </Text>
            <Icon name={isUnfolded ? 'chevron-up' : 'chevron-down'} color="quiet" />
          </Inline>
        }
        onPress={() => setIsUnfolded(!isUnfolded)}
      />
      {isUnfolded && <DrillRows drills={drills} onOpen={onOpen} />}
    </Tile>
  );
}
