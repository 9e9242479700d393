import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { PROFILE_CHOICES } from '../coach';
import { Caption, Tile } from '../components';
import { DRILLS } from '../content';
import { DrillRow, Screen } from './parts';

// A drill is listed under its first goal, or if it has none, under the first pattern that it fixes.
const groupOf = ({ goals, fixes }) => goals[0] ?? fixes[0];
const GROUPS = [...new Set([...PROFILE_CHOICES.goal, ...DRILLS.map(groupOf)])];

export function DrillsScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('drills.title')}>
      {GROUPS.map((group) => (
        <Fragment key={group}>
          <Caption>{t([`profile.goal.${group}.title`, `drills.groups.${group}`])}</Caption>
          <Tile flush>
            {DRILLS.filter((drill) => groupOf(drill) === group).map((drill) => (
              <DrillRow
                key={drill.id}
                testID={`drill-row-${drill.id}`}
                drill={drill}
                onPress={() => navigation.navigate('Drill', { drillId: drill.id })}
              />
            ))}
          </Tile>
        </Fragment>
      ))}
    </Screen>
  );
}
