import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useStore } from 'react-redux';

import { Dialog, Text } from '../../components';
import {
  endSession,
  selectKnownInsights,
  selectOpenSession,
  selectSession,
  selectUnsavedCount,
} from '../../redux';
import { showOverHome } from './routes';

/**
 * For the two ways that the open session ends. `run(thunk, input, onDone)` stores its unsaved shots
 * first; if it cannot, the `dialog` asks whether to go on without them.
 */
export function useUnsavedShotsGuard() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const store = useStore();
  const [question, setQuestion] = useState(null);

  async function run(thunk, input, onDone, options) {
    const result = await dispatch(thunk(input, options));
    if (result === 'unsaved') {
      const count = selectUnsavedCount(store.getState());
      const goOn = (more) => run(thunk, input, onDone, more);
      setQuestion({ count, goOn });
    } else if (result === 'done') {
      setQuestion(null);
      onDone?.();
    }
  }

  const dialog = question && (
    <Dialog
      title={t('unsaved.title', question)}
      onCancel={() => setQuestion(null)}
      actions={[
        { testID: 'dialog-retry', label: t('common.retry'), onPress: () => question.goOn() },
        {
          testID: 'confirm',
          color: 'error',
          label: t('unsaved.goOn', question),
          onPress: () => question.goOn({ discardsUnsaved: true }),
        },
      ]}
    >
      <Text>{t('unsaved.text', question)}</Text>
    </Dialog>
  );
  return { run, dialog };
}

/** `end()` leads to the summary, or to Home if there were no shots. Render its `dialog`. */
export function useSessionEnd() {
  const navigation = useNavigation();
  const store = useStore();
  const { run, dialog } = useUnsavedShotsGuard();

  function end() {
    const sessionId = selectOpenSession(store.getState()).id;
    const insightIdsBefore = selectKnownInsights(store.getState()).map(({ id }) => id);
    return run(endSession, {}, () => {
      if (selectSession(store.getState(), sessionId)) {
        showOverHome(navigation, 'Summary', { sessionId, insightIdsBefore });
      } else if (navigation.canGoBack()) navigation.popToTop();
    });
  }
  return { end, dialog };
}
