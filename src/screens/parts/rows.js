import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Row, Tile } from '../../components';
import { readingMinutes } from '../../content';
import { selectInsights, selectLessonIsRead } from '../../redux';

export function AllInsightsRow({ testID }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Tile flush>
      <Row
        testID={testID}
        icon="lightbulb-on-outline"
        title={t('insights.all')}
        description={t('insights.count', { count: useSelector(selectInsights).length })}
        onPress={() => navigation.navigate('Insights')}
      />
    </Tile>
  );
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
