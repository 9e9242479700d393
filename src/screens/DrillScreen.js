import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { drillsFor, lessonFor, shotsPerZone } from '../coach';
import {
  Button,
  Goal,
  Icon,
  Inline,
  Note,
  Section,
  Stack,
  Text,
  zoneBox,
  zoneTitle,
} from '../components';
import { INSTRUCTION_PARTS, findDrill, paragraphsOf } from '../content';
import { selectInsights, selectProfile } from '../redux';
import { SPACE, useRoles } from '../theme';
import { DrillRow, LessonRow, Screen, StrengthBadge, useSessionStart } from './parts';
import { describeInsight } from './patterns';

/** The drill's zones with their shots. `focus` is the zone that it is being done for, if any. */
function Targets({ drill, focus }) {
  const { t } = useTranslation();
  const roles = useRoles();
  const shots = shotsPerZone(drill);
  const solid = (zone) => !shots[focus] || zone === focus;
  const names = Object.keys(shots).map((zone) => zoneTitle(t, zone));
  const renderZone = (zone) => (
    <View key={zone} style={zoneBox}>
      {shots[zone] &&
        [zone, t('common.shots', { count: shots[zone] })].map((text, line) => (
          <Text
            key={line}
            variant={line ? 'small' : 'value'}
            color={solid(zone) ? 'onPrimary' : 'text'}
            tight
          >
            {text}
          </Text>
        ))}
    </View>
  );
  return (
    <Goal
      testID="drill-targets"
      accessible
      role="img"
      aria-label={t('drill.targets', { zones: names.join('; ') })}
      fillOf={(zone) => shots[zone] && (solid(zone) ? roles.primary : roles.track)}
      renderZone={renderZone}
      style={styles.goal}
    />
  );
}

function Fact({ icon, text }) {
  return (
    <Inline gap="xs">
      <Icon name={icon} size={20} />
      <Text>{text}</Text>
    </Inline>
  );
}

function Why({ insight }) {
  const { t } = useTranslation();
  return (
    <Note testID="drill-why">
      <Inline spread wrap>
        <Text variant="strong">{t('drill.why')}</Text>
        <StrengthBadge insight={insight} />
      </Inline>
      <Text>{describeInsight(t, insight).say('why')}</Text>
    </Note>
  );
}

function MoreHelp({ insight, drill, onDrill }) {
  const { t } = useTranslation();
  const drills = drillsFor(insight.type, insight.detail.subject, useSelector(selectProfile));
  const another = drills.find(({ id }) => id !== drill.id);
  return (
    <Section title={t('drill.more')}>
      <View style={styles.rows}>
        <LessonRow testID="drill-lesson" lesson={lessonFor(insight)} />
        <DrillRow
          testID="drill-another"
          drill={another}
          icon="swap-horizontal"
          description={t('drill.another')}
          onPress={() => onDrill(another.id)}
        />
      </View>
    </Section>
  );
}

export function DrillScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { drillId, insightId } = route.params;
  const drill = findDrill(drillId);
  const insight = useSelector(selectInsights).find(({ id }) => id === insightId);
  const { pressureSeconds: seconds } = useSelector(selectProfile);
  const { start, dialog } = useSessionStart();
  const { pressure } = drill;
  const footer = (
    <Button
      testID="drill-start"
      icon="play"
      label={t('drill.start')}
      onPress={() => start({ drillId, pressure, insightId })}
    />
  );

  return (
    // The key returns to the top when "another drill" takes this one's place.
    <Screen key={drillId} sheet title={drill.title} footer={footer}>
      <Stack gap="m" style={styles.top}>
        <Targets drill={drill} focus={insight?.detail.subject} />
        <Inline wrap gap="l">
          <Fact icon="soccer" text={t('common.shots', { count: drill.shotCount })} />
          {pressure ? (
            <Fact icon="timer-outline" text={t('drill.pressureFor', { seconds })} />
          ) : (
            <Fact icon="timer-off-outline" text={t('drill.pressureOff')} />
          )}
        </Inline>
        {insight && <Why insight={insight} />}
      </Stack>
      <Section title={t('drill.how')}>
        {paragraphsOf(drill.instructions).map((paragraph, index) => (
          <Text key={index}>
            <Text variant="strong">{t(`drill.parts.${INSTRUCTION_PARTS[index]}`)}</Text> {paragraph}
          </Text>
        ))}
      </Section>
      {insight && (
        <MoreHelp
          insight={insight}
          drill={drill}
          onDrill={(id) => navigation.setParams({ drillId: id })}
        />
      )}
      {dialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { padding: SPACE.l },
  goal: { height: 200 },
  rows: { marginHorizontal: -SPACE.l },
});
