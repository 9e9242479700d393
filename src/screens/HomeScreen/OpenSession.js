import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { dayOfSession } from '../../coach';
import { Button, Inline, Stack, Text, Tile } from '../../components';
import { formatDay, joinFacts } from '../../i18n';
import { selectOpenSession, selectToday, selectUnsavedCount } from '../../redux';
import { sessionTitle, useSessionEnd } from '../parts';

/** The card that resumes or ends the open session, if there is one. */
export function OpenSession({ onResume }) {
  const { t } = useTranslation();
  const session = useSelector(selectOpenSession);
  const unsavedCount = useSelector(selectUnsavedCount);
  const today = useSelector(selectToday);
  const { end, dialog } = useSessionEnd();
  if (!session) return null;

  const day = dayOfSession(session);
  const facts = [
    day === today
      ? t('home.stillOpen')
      : t('home.openSince', { date: formatDay(t, day, 'weekday') }),
    t('common.shots', { count: session.shots.length }),
  ];
  return (
    <Tile testID="open-session">
      <Inline wrap>
        <Stack style={{ flexGrow: 1, flexBasis: 140 }}>
          <Text variant="heading">{sessionTitle(t, session)}</Text>
          <Text variant="detail" color="quiet">
            {joinFacts(t, facts)}
          </Text>
          {unsavedCount !== null && (
            <Text variant="label" color="error">
              {t('unsaved.title', { count: unsavedCount })}
            </Text>
          )}
        </Stack>
        <Inline gap="xs" style={{ marginLeft: 'auto' }}>
          <Button kind="plain" testID="home-end" label={t('session.end')} onPress={end} />
          <Button
            testID="go-resume"
            icon="play"
            label={t('openSession.resume')}
            onPress={onResume}
          />
        </Inline>
      </Inline>
      {dialog}
    </Tile>
  );
}
