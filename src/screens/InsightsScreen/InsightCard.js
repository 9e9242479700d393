import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { progressOf } from '../../coach';
import {
  Button,
  GoalThumb,
  Heading,
  Icon,
  Inline,
  Meters,
  MoreMenu,
  Stack,
  Text,
  Tile,
} from '../../components';
import { findDrill } from '../../content';
import { setInsightHidden } from '../../redux';
import { SPACE } from '../../theme';
import { StrengthBadge, measureRow } from '../parts';
import { describeInsight, progressSentence } from '../patterns';

function Progress({ progress, say }) {
  const { t } = useTranslation();
  return (
    <Stack testID="progress" gap="xs">
      <Text variant="label">{say('since')}</Text>
      <Meters
        rows={[
          measureRow(t, t('progress.before'), progress.before, 'savedBar'),
          measureRow(t, t('progress.since'), progress.since, 'primary'),
        ]}
      />
      <Text variant="detail" color="quiet">
        {progressSentence(t, progress, say)}
      </Text>
    </Stack>
  );
}

export function InsightCard({ insight, history, onDrill }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { id, dismissed } = insight;
  const { say, icon, zones, meters, notes } = describeInsight(t, insight);
  const progress = progressOf(history, insight);
  const drill = findDrill(insight.drillId);
  const toggle = {
    testID: 'toggle-hidden',
    title: t(dismissed ? 'insights.show' : 'insights.hide'),
    onPress: () => dispatch(setInsightHidden({ id, hidden: !dismissed })),
  };

  return (
    <Tile testID={`insight-${id}`}>
      <Inline gap="xs" style={styles.top}>
        <Inline fill spread wrap gap="xs">
          <Heading>{say('title')}</Heading>
          <StrengthBadge insight={insight} />
        </Inline>
        <MoreMenu label={t('insights.more', { title: say('title') })} items={[toggle]} />
      </Inline>
      <Inline gap="m" style={styles.story}>
        {zones ? (
          <GoalThumb zones={zones} color="error" />
        ) : (
          <Icon name={icon} size={48} color="error" />
        )}
        <Text style={styles.words}>{say('explanation')}</Text>
      </Inline>
      <Meters rows={meters} />
      {notes.length > 0 && (
        <Text variant="detail" color="quiet">
          {notes.join(' ')}
        </Text>
      )}
      {progress.since.shots > 0 && <Progress progress={progress} say={say} />}
      <Inline>
        <Text variant="detail" color="quiet" style={styles.words}>
          {[drill.title, t('common.shots', { count: drill.shotCount })].join(t('common.dot'))}
          {dismissed && `\n${t('insights.hidden')}`}
        </Text>
        <Button testID="do-drill" label={t('insights.doDrill')} onPress={onDrill} />
      </Inline>
    </Tile>
  );
}

const styles = StyleSheet.create({
  top: { marginTop: -SPACE.s, marginRight: -SPACE.m, marginBottom: -SPACE.xs },
  story: { alignItems: 'flex-start' },
  words: { flex: 1 },
});
