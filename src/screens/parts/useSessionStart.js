import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Dialog, Text } from '../../components';
import { selectOpenSession, selectSessionSummary, startSession } from '../../redux';
import { showOverHome } from './routes';
import { sessionTitle } from './words';

/**
 * Returns `start({ pressure, drillId, insightId })`, `resume`, the `open` session with its `shots`,
 * and a `dialog` to render: it asks first if starting would end a session that has shots.
 */
export function useSessionStart() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const open = useSelector(selectOpenSession);
  const shots = useSelector((state) => (open ? selectSessionSummary(state, open.id).shots : 0));
  const [asked, setAsked] = useState(null);

  function resume() {
    setAsked(null);
    showOverHome(navigation, 'Session');
  }

  async function begin(options) {
    if (await dispatch(startSession(options))) resume();
  }

  const dialog = asked && open && (
    <Dialog
      title={t('openSession.title')}
      onCancel={() => setAsked(null)}
      actions={[
        { testID: 'dialog-resume', label: t('openSession.resume'), onPress: resume },
        { testID: 'confirm', label: t('openSession.replace'), onPress: () => begin(asked) },
      ]}
    >
      <Text>{t('openSession.text', { title: sessionTitle(t, open), count: shots })}</Text>
    </Dialog>
  );

  const start = (options) => (shots > 0 ? setAsked(options) : begin(options));
  return { start, resume, open, shots, dialog };
}
