import { LESSONS, findLesson } from '../../content';

export default {
  key: 'all_lessons',
  icon: 'school',
  needed: LESSONS.length,
  progress: ({ lessonReads }) => lessonReads.filter(({ lessonId }) => findLesson(lessonId)).length,
};
