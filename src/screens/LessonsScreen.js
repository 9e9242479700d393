import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption, Tile } from '../components';
import { LESSONS, LESSON_CATEGORIES } from '../content';
import { LessonRow, Screen } from './parts';

export function LessonsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('lessons.title')}>
      {LESSON_CATEGORIES.map((category) => (
        <Fragment key={category}>
          <Caption>{t(`lessons.categories.${category}`)}</Caption>
          <Tile flush>
            {LESSONS.filter((lesson) => lesson.category === category).map((lesson) => (
              <LessonRow key={lesson.id} testID={`lesson-${lesson.id}`} lesson={lesson} />
            ))}
          </Tile>
        </Fragment>
      ))}
    </Screen>
  );
}
