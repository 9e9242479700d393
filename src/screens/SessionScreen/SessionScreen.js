import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { dayOf, formatDay } from '../../clock';
import { Button, KeepAwake } from '../../components';
import { selectOpenSession } from '../../redux';
import { Screen, joinFacts, sessionTitle, useLastPresent, useSessionEnd } from '../parts';
import { Pitch } from './Pitch';

/** What the title is made of, so that a shot does not render the header. */
function selectTitleFacts(state) {
  const session = selectOpenSession(state);
  if (!session) return null;
  const { drillId, pressure, loggedAfterwards, startedAt, utcOffset } = session;
  return { drillId, pressure, pastDay: loggedAfterwards ? dayOf(startedAt, utcOffset) : null };
}

export function SessionScreen() {
  const { t } = useTranslation();
  const focused = useIsFocused();
  const facts = useLastPresent(selectTitleFacts);
  const day = facts.pastDay !== null && formatDay(facts.pastDay, 'weekday');
  const title = joinFacts(t, [day, sessionTitle(t, facts)]);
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
