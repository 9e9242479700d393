import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Button, Heading, Note, Stack, Text } from '../components';
import { findLesson } from '../content';
import { markLessonRead, selectLessonIsRead } from '../redux';
import { SPACE } from '../theme';
import { Screen, lessonWords } from './parts';

export function LessonScreen({ navigation, route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { id, category, drillId } = findLesson(route.params.lessonId);
  const read = useSelector((state) => selectLessonIsRead(state, id));
  const { title, paragraphs, tryThis } = lessonWords(t, id);
  const footer = (
    <Button
      testID="mark-read"
      icon="check"
      label={t(read ? 'lessons.read' : 'lessons.markRead')}
      disabled={read}
      onPress={() => dispatch(markLessonRead(id))}
    />
  );
  return (
    <Screen sheet title={t(`lessons.categories.${category}`)} footer={footer}>
      <Stack gap="m" style={{ padding: SPACE.l }}>
        <Heading variant="headline">{title}</Heading>
        {paragraphs.map((paragraph, index) => (
          <Text key={index}>{paragraph}</Text>
        ))}
        <Note testID="try-this" text={tryThis}>
          {drillId && (
            <Button
              testID="lesson-drill"
              kind="outlined"
              label={t('lessons.openDrill')}
              onPress={() => navigation.navigate('Drill', { drillId })}
            />
          )}
        </Note>
      </Stack>
    </Screen>
  );
}
