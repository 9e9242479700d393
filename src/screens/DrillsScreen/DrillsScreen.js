import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { groupDrills } from '../../coach';
import { Caption, Stack, Tile } from '../../components';
import { selectProfile } from '../../redux';
import { Screen } from '../parts';
import { DrillGroup } from './DrillGroup';
import { DrillRows } from './DrillRows';
import { OneZone } from './OneZone';

export function DrillsScreen({ navigation }) {
  const { t } = useTranslation();
  const profile = useSelector(selectProfile);
  const { forGoal, oneZone, more } = groupDrills(profile);
  const openDrill = ({ id }) => navigation.navigate('Drill', { drillId: id });
  return (
    <Screen title={t('drills.title')}>
      <Caption>{t(`drills.forGoal.${profile.goal}`)}</Caption>
      <Tile testID="drills-for-goal" flush>
        <DrillRows drills={forGoal} onOpen={openDrill} />
      </Tile>
      <Caption>{t('drills.oneZone')}</Caption>
      <OneZone drills={oneZone} onOpen={openDrill} />
      <Caption>{t('drills.more')}</Caption>
      <Stack gap="xs">
        {more.map(({ name, drills }) => (
          <DrillGroup key={name} name={name} drills={drills} onOpen={openDrill} />
        ))}
      </Stack>
    </Screen>
  );
}
