import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Button, GoalThumb, Inline, Stack, Text, Tile } from '../../components';
import { selectProfile, selectRecommendation } from '../../redux';
import { describeInsight } from '../patterns';

export function Recommendation({ onStart, onBrowse }) {
  const { t } = useTranslation();
  const { level, goal } = useSelector(selectProfile);
  const { drill, insight } = useSelector(selectRecommendation);
  const reason = insight
    ? describeInsight(t, insight).say('because')
    : t('home.forProfile', {
        level: t(`profile.level.${level}.title`),
        goal: t(`profile.goal.${goal}.title`),
      });
  return (
    <Tile>
      <Inline testID="recommended" accessible gap="m">
        <GoalThumb zones={drill.targetZones} />
        <Stack fill>
          <Text variant="heading">{drill.title}</Text>
          <Text variant="detail" color="quiet">
            {[t('common.shots', { count: drill.shotCount }), reason].join(t('common.dot'))}
          </Text>
        </Stack>
      </Inline>
      <Inline wrap>
        <Button
          testID="go-drill"
          icon="play"
          label={t('home.startDrill')}
          style={{ flexGrow: 1 }}
          onPress={() => onStart(insight ?? { drillId: drill.id })}
        />
        <Button kind="plain" testID="go-drills" label={t('drills.title')} onPress={onBrowse} />
      </Inline>
    </Tile>
  );
}
