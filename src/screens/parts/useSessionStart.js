import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { dayOfSession } from '../../coach';
import { Dialog, Text } from '../../components';
import { formatDay } from '../../i18n';
import { selectOpenSession, selectPad, selectToday, startSession } from '../../redux';
import { showOverHome } from './routes';
import { useUnsavedShotsGuard } from './useSessionEnding';
import { sessionTitle } from './words';

/**
 * Returns `start(fields)`, for a session's own fields or a past `day`, `resume`, and a `dialog` to
 * render: it asks first if starting would end a session that has shots.
 */
export function useSessionStart() {
  const { t } = useTranslation();
  const store = useStore();
  const navigation = useNavigation();
  const guard = useUnsavedShotsGuard();
  const [question, setQuestion] = useState(null);

  function resume() {
    setQuestion(null);
    showOverHome(navigation, 'Session');
  }

  function start(fields) {
    const pad = selectPad(store.getState());
    if (!(pad?.kickCount > 0)) return guard.run(startSession, fields, resume);
    const session = selectOpenSession(store.getState());
    const day = dayOfSession(session);
    const date = day !== selectToday(store.getState()) && formatDay(t, day, 'weekday');
    setQuestion({ fields, date, title: sessionTitle(t, session), count: pad.kickCount });
  }

  const dialog = question && (
    <Dialog
      stacked
      title={t('openSession.title')}
      onCancel={() => setQuestion(null)}
      actions={[
        { testID: 'dialog-resume', label: t('openSession.resume'), onPress: resume },
        {
          testID: 'confirm',
          label: t('openSession.replace'),
          onPress: () => guard.run(startSession, question.fields, resume),
        },
      ]}
    >
      <Text testID="open-session-text">
        {t(question.date ? 'openSession.textOfDay' : 'openSession.text', question)}
      </Text>
    </Dialog>
  );
  return { start, resume, dialog: guard.dialog ?? dialog };
}
