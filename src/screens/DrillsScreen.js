import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { PROFILE_CHOICES, lastScoresByDrill } from '../coach';
import { Caption, GoalThumb, Tile } from '../components';
import { DRILLS } from '../content';
import { selectHistory } from '../redux';
import { Screen, joinFacts } from './parts';
import { PictureRow } from './patterns';

const groupOf = ({ needsKeeper, goals, cures, fixes }) =>
  needsKeeper ? 'withFriend' : (goals[0] ?? cures ?? fixes[0]);
const GROUPS = [...new Set([...PROFILE_CHOICES.goal, ...DRILLS.map(groupOf)])];

function DrillRow({ drill, lastScore, onPress }) {
  const { t } = useTranslation();
  const { id, title, targetZones, shotCount, levels, pressure } = drill;
  const isForAllLevels = levels.length === PROFILE_CHOICES.level.length;
  const facts = [
    t('common.shots', { count: shotCount }),
    !isForAllLevels && levels.map((level) => t(`profile.level.${level}.title`)).join(', '),
    pressure && t('drills.countdown'),
    lastScore && t('drills.lastScore', lastScore),
  ];
  return (
    <PictureRow
      testID={`drill-row-${id}`}
      picture={<GoalThumb zones={targetZones} />}
      title={title}
      description={joinFacts(t, facts)}
      onPress={onPress}
    />
  );
}

export function DrillsScreen({ navigation }) {
  const { t } = useTranslation();
  const lastScores = lastScoresByDrill(useSelector(selectHistory));
  return (
    <Screen title={t('drills.title')}>
      {GROUPS.map((group) => (
        <Fragment key={group}>
          <Caption>{t([`profile.goal.${group}.title`, `drills.groups.${group}`])}</Caption>
          <Tile flush>
            {DRILLS.filter((drill) => groupOf(drill) === group).map((drill) => (
              <DrillRow
                key={drill.id}
                drill={drill}
                lastScore={lastScores.get(drill.id)}
                onPress={() => navigation.navigate('Drill', { drillId: drill.id })}
              />
            ))}
          </Tile>
        </Fragment>
      ))}
    </Screen>
  );
}
