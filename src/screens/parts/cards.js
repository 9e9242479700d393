import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Badge, Row, Tile, Totals } from '../../components';
import { readingMinutes } from '../../content';
import { selectLessonIsRead } from '../../redux';
import { SPACE } from '../../theme';

export function StrengthBadge({ insight }) {
  const { t } = useTranslation();
  const { clear } = insight.detail;
  return <Badge on={clear} label={t(clear ? 'insights.clear' : 'insights.early')} />;
}

/** A session's totals. Its test ids are `${name}-count`, `-goals` and `-accuracy`. */
export function TotalsTile({ summary: { shots, goals, accuracy }, name, compact, outOf, style }) {
  const testIDs = { shots: `${name}-count`, goals: `${name}-goals`, accuracy: `${name}-accuracy` };
  return (
    <Tile flush style={[{ paddingVertical: compact ? SPACE.xs : SPACE.m }, style]}>
      <Totals {...{ shots, goals, accuracy, outOf, compact, testIDs }} />
    </Tile>
  );
}

export function AllInsightsRow({ insights, ...props }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      title={t('insights.all')}
      description={t('insights.count', { count: insights.length })}
      onPress={() => navigation.navigate('Insights')}
      {...props}
    />
  );
}

export function DrillRow({ drill, ...props }) {
  const { t } = useTranslation();
  const facts = [
    t('common.shots', { count: drill.shotCount }),
    drill.levels.length < 3 &&
      drill.levels.map((level) => t(`profile.level.${level}.title`)).join(', '),
    drill.pressure && t('drill.pressureOn'),
  ];
  const description = facts.filter(Boolean).join(t('common.dot'));
  const icon = drill.pressure ? 'timer-outline' : 'bullseye-arrow';
  return <Row icon={icon} title={drill.title} description={description} {...props} />;
}

export function LessonRow({ lesson, ...props }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const read = useSelector((state) => selectLessonIsRead(state, lesson.id));
  return (
    <Row
      icon={read ? 'check-circle' : 'book-open-outline'}
      iconColor={read ? 'good' : 'primary'}
      title={lesson.title}
      description={t(read ? 'lessons.rowRead' : 'lessons.row', { minutes: readingMinutes(lesson) })}
      onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id })}
      {...props}
    />
  );
}
