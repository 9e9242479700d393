import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Row } from '../../components';
import { readingMinutes } from '../../content';
import { selectLessonIsRead } from '../../redux';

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
