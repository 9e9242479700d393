import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import {
  Button,
  Caption,
  IconButton,
  Inline,
  Note,
  Row,
  Stack,
  Text,
  Tile,
} from '../../components';
import { selectHistory } from '../../redux';
import { SPACE, useCompact } from '../../theme';
import {
  Screen,
  StrengthBadge,
  sessionTitle,
  showDrillFor,
  useFreshInsights,
  useSessionStart,
} from '../parts';
import { describeInsight } from '../patterns';
import { Dock } from './Dock';
import { Recommendation } from './Recommendation';
import { Today } from './Today';

const INSIGHTS_SHOWN = 3;

function InsightRow({ insight, onPress }) {
  const { t } = useTranslation();
  const { icon, say } = describeInsight(t, insight);
  const compact = useCompact();
  return (
    <Tile flush>
      <Row
        testID={`home-insight-${insight.id}`}
        icon={compact ? undefined : icon}
        title={say('headline')}
        description={say('evidence')}
        trailing={<StrengthBadge insight={insight} />}
        onPress={onPress}
      />
    </Tile>
  );
}

export function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const compact = useCompact();
  const noShots = useSelector(selectHistory).count === 0;
  const insights = useFreshInsights().filter(({ dismissed }) => !dismissed);
  const { start, resume, open, shots, dialog } = useSessionStart();
  const starts = (
    <Inline style={styles.starts}>
      <Button
        kind="outlined"
        testID="go-free"
        label={t('session.free')}
        style={styles.start}
        onPress={() => start({ pressure: false })}
      />
      <Button
        kind="outlined"
        testID="go-pressure"
        label={t('session.pressure')}
        style={styles.start}
        onPress={() => start({ pressure: true })}
      />
    </Inline>
  );
  const settings = (
    <IconButton
      testID="go-settings"
      icon="cog-outline"
      color="onBar"
      label={t('settings.title')}
      onPress={() => navigation.navigate('Settings')}
    />
  );

  return (
    <Screen
      noBack
      title={t('appName')}
      action={settings}
      footer={<Dock onGo={navigation.navigate} />}
    >
      <Today />
      {noShots && <Note testID="home-empty" text={t('home.empty')} />}
      {open && (
        <Tile>
          <Inline>
            <Stack fill>
              <Text variant="heading">{sessionTitle(t, open)}</Text>
              <Text variant="detail" color="quiet">
                {t('home.stillOpen', { count: shots })}
              </Text>
            </Stack>
            <Button
              testID="go-resume"
              icon="play"
              label={t('openSession.resume')}
              onPress={resume}
            />
          </Inline>
        </Tile>
      )}
      {/* On a short screen the quickest way to log must not be below the fold. */}
      {compact && starts}
      <Caption>{t('home.recommended')}</Caption>
      <Recommendation
        onStart={(choice) => showDrillFor(navigation, choice)}
        onBrowse={() => navigation.navigate('Drills')}
      />
      {!compact && starts}
      {insights.length > 0 && <Caption>{t('insights.title')}</Caption>}
      <Stack gap="xs">
        {insights.slice(0, INSIGHTS_SHOWN).map((insight) => (
          <InsightRow
            key={insight.id}
            insight={insight}
            onPress={() => showDrillFor(navigation, insight)}
          />
        ))}
      </Stack>
      {dialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  starts: { flexWrap: 'wrap', alignItems: 'stretch' },
  start: { flexGrow: 1, paddingHorizontal: SPACE.xs },
});
