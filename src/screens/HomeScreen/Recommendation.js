import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { ownZoneOf } from '../../coach';
import { Button, Inline, Stack, Stars, Text, Tile } from '../../components';
import { joinFacts } from '../../i18n';
import { selectBestDrillResult, selectRecommendation } from '../../redux';
import { DrillThumb, drillWords } from '../parts';
import { describeInsight } from '../patterns';

export function Recommendation() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { drill, insight } = useSelector(selectRecommendation);
  const best = useSelector((state) => selectBestDrillResult(state, drill.id));
  // A zone's own drill is named after it, which is reason enough.
  const reason = insight
    ? (!drill.cures || ownZoneOf(drill) !== insight.subject) && describeInsight(t, insight).reason
    : t('advice.forGoal');
  return (
    <Tile>
      <Inline testID="recommended" accessible>
        <DrillThumb drill={drill} />
        <Stack fill>
          <Text variant="heading">{drillWords(t, drill.id).title}</Text>
          <Text variant="detail" color="quiet">
            {joinFacts(t, [t('common.shots', { count: drill.shotCount }), reason])}
          </Text>
        </Stack>
        <Stars earned={best?.stars ?? 0} size={18} />
      </Inline>
      <Inline wrap>
        <Button
          testID="go-drill"
          icon="play"
          label={t('advice.startDrill')}
          style={styles.start}
          onPress={() =>
            navigation.navigate('Drill', { drillId: drill.id, subjectId: insight?.id })
          }
        />
        <Button
          kind="plain"
          testID="go-drills"
          label={t('drills.title')}
          onPress={() => navigation.navigate('Drills')}
        />
      </Inline>
    </Tile>
  );
}

const styles = StyleSheet.create({ start: { flexGrow: 1 } });
