import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { dayOfSession } from '../../coach';
import { Button, KeepAwake } from '../../components';
import { formatDay, joinFacts } from '../../i18n';
import { selectOpenSession } from '../../redux';
import { Screen, sessionTitle, useLastPresent, useSessionEnd } from '../parts';
import { Pitch } from './Pitch';

/** Goes Home if the session was deleted from its list, or ended in another browser tab. */
function useLeavingWithSession(navigation, focused) {
  const isGone = useSelector((state) => selectOpenSession(state) === null);
  useEffect(() => {
    // End leads on to the summary before the timer fires.
    const timer = isGone && focused && setTimeout(() => navigation.popToTop(), 0);
    return () => clearTimeout(timer);
  }, [navigation, isGone, focused]);
}

function titleOf(t, session) {
  if (!session) return null;
  const day = session.loggedAfterwards && formatDay(t, dayOfSession(session), 'weekday');
  return joinFacts(t, [day, sessionTitle(t, session)]);
}

export function SessionScreen({ navigation }) {
  const { t } = useTranslation();
  const focused = useIsFocused();
  useLeavingWithSession(navigation, focused);
  const title = useLastPresent((state) => titleOf(t, selectOpenSession(state)));
  const { end, dialog } = useSessionEnd();
  const action = (
    <Button kind="plain" testID="end" color="onBar" tight label={t('session.end')} onPress={end} />
  );
  return (
    <Screen fixed ownNotice title={title} action={action}>
      {focused && <KeepAwake />}
      <Pitch focused={focused} onEnd={end} />
      {dialog}
    </Screen>
  );
}
