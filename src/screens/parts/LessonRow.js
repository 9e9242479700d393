import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Row } from '../../components';
import { selectLessonIsRead } from '../../redux';
import { lessonWords } from './contentWords';

const WORDS_A_MINUTE = 150;

const minutesToRead = (texts) =>
  Math.ceil(texts.flatMap((text) => text.split(' ')).length / WORDS_A_MINUTE);

export function LessonRow({ lesson, ...props }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const read = useSelector((state) => selectLessonIsRead(state, lesson.id));
  const { title, paragraphs, tryThis } = lessonWords(t, lesson.id);
  const minutes = minutesToRead([...paragraphs, tryThis]);
  return (
    <Row
      icon={read ? 'check-circle' : 'book-open-outline'}
      iconColor={read ? 'good' : 'primary'}
      title={title}
      description={t(read ? 'lessons.rowRead' : 'lessons.row', { minutes })}
      onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id })}
      {...props}
    />
  );
}
