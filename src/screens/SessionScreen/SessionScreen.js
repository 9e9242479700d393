import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useStore } from 'react-redux';

import { Button, KeepAwake } from '../../components';
import { endSession, selectOpenSession, selectSession } from '../../redux';
import { Screen, sessionTitle, showOverHome } from '../parts';
import { Pitch } from './Pitch';

export function SessionScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const store = useStore();
  const focused = useIsFocused();
  // Kept from the first render: End closes the session just before this screen goes.
  const [session] = useState(() => selectOpenSession(store.getState()));
  const pitchRef = useRef(null);

  async function end() {
    pitchRef.current.cancel();
    if (!(await dispatch(endSession())) || !navigation.isFocused()) return;
    const filed = selectSession(store.getState(), session.id);
    if (filed) showOverHome(navigation, 'Summary', { session });
    else navigation.goBack();
  }

  const action = (
    <Button kind="plain" testID="end" color="onBar" tight label={t('session.end')} onPress={end} />
  );
  return (
    <Screen fixed ownNotice title={sessionTitle(t, session)} action={action}>
      {focused && <KeepAwake />}
      <Pitch
        ref={pitchRef}
        session={session}
        focused={focused}
        onEnd={end}
        onFix={(shot) => navigation.navigate('Shot', { shot })}
      />
    </Screen>
  );
}
