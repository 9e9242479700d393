import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { formatTime } from '../clock';
import { Caption, Dialog, IconButton, Note, OUTCOME_LOOKS, Row, Stack, Text } from '../components';
import { deleteSession, selectHistory, selectSessionSummary } from '../redux';
import { SPACE } from '../theme';
import {
  LongList,
  Screen,
  TotalsTile,
  sessionStart,
  sessionTitle,
  useGoBack,
  zoneName,
} from './parts';

function ShotRow({ shot, number, onPress }) {
  const { t } = useTranslation();
  const { icon, color } = OUTCOME_LOOKS[shot.outcome];
  const facts = [
    t('history.shotNumber', { number }),
    formatTime(shot.takenAt, shot.utcOffset),
    shot.timedOut && t('outcome.timedOut'),
  ];
  return (
    <Row
      testID="shot-row"
      icon={icon}
      iconColor={color}
      title={t('history.shot', {
        result: t(`outcome.${shot.outcome}`),
        zone: zoneName(t, shot.zone),
      })}
      description={facts.filter(Boolean).join(t('common.dot'))}
      onPress={onPress}
    />
  );
}

export function PastSessionScreen({ navigation, route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const goBack = useGoBack();
  const { session } = route.params;
  const history = useSelector(selectHistory);
  const summary = useSelector((state) => selectSessionSummary(state, session.id));
  const [asking, setAsking] = useState(false);

  async function remove() {
    if (!(await dispatch(deleteSession(session.id)))) return;
    setAsking(false);
    goBack();
  }

  const action = (
    <IconButton
      testID="session-delete"
      icon="trash-can-outline"
      color="onBar"
      label={t('history.deleteSession')}
      onPress={() => setAsking(true)}
    />
  );
  const header = (
    <Stack style={{ marginBottom: SPACE.s }}>
      <TotalsTile name="past" summary={summary} />
      <Caption>{sessionStart(t, session)}</Caption>
    </Stack>
  );
  return (
    <Screen fixed title={sessionTitle(t, session)} action={action}>
      <LongList
        count={summary.shots}
        at={(index) => history.slice(summary.from + index, summary.from + index + 1)[0]}
        header={header}
        empty={<Note text={t('history.noShots')} />}
        renderRow={(shot, index) => (
          <ShotRow
            shot={shot}
            number={index + 1}
            onPress={() => navigation.navigate('Shot', { shot })}
          />
        )}
      />
      {asking && (
        <Dialog
          title={t('history.deleteTitle')}
          onCancel={() => setAsking(false)}
          actions={[
            { testID: 'confirm', color: 'error', label: t('common.delete'), onPress: remove },
          ]}
        >
          <Text>{t('history.deleteText', { count: summary.shots })}</Text>
        </Dialog>
      )}
    </Screen>
  );
}
