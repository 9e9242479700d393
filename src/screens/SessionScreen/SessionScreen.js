import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { dayOf, formatDay } from '../../clock';
import { Button, KeepAwake } from '../../components';
import { selectOpenSession } from '../../redux';
import { Screen, joinFacts, sessionTitle, useLastPresent, useSessionEnd } from '../parts';
import { Pitch } from './Pitch';

function selectTitle(t, state) {
  const session = selectOpenSession(state);
  if (!session) return null;
  const { loggedAfterwards, startedAt, utcOffset } = session;
  const day = loggedAfterwards && formatDay(dayOf(startedAt, utcOffset), 'weekday');
  return joinFacts(t, [day, sessionTitle(t, session)]);
}

export function SessionScreen() {
  const { t } = useTranslation();
  const focused = useIsFocused();
  const title = useLastPresent((state) => selectTitle(t, state));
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
