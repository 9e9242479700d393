import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Badge, Row } from '../../components';
import { readingMinutes } from '../../content';
import { selectLessonIsRead } from '../../redux';

export function StrengthBadge({ insight }) {
  const { t } = useTranslation();
  const { clear } = insight.detail;
  return <Badge on={clear} label={t(clear ? 'insights.clear' : 'insights.early')} />;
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
