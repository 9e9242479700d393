import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Badge, Note, Row } from '../components';
import { selectSessionList, selectSessionSummary } from '../redux';
import { LongList, Screen, sessionStart, sessionTitle } from './parts';

function SessionRow({ session, onPress }) {
  const { t } = useTranslation();
  const { shots, goals, accuracy } = useSelector((state) =>
    selectSessionSummary(state, session.id),
  );
  const score = [t('common.shots', { count: shots })];
  if (shots > 0)
    score.push(t('common.goals', { count: goals }), t('common.percent', { value: accuracy }));
  const when = sessionStart(t, session);
  const kind = session.pressure ? 'timer-outline' : 'soccer';
  return (
    <Row
      testID="session-row"
      icon={session.drillId === null ? kind : 'bullseye-arrow'}
      title={sessionTitle(t, session)}
      description={`${when}\n${score.join(t('common.dot'))}`}
      trailing={session.status === 'open' ? <Badge on label={t('history.open')} /> : undefined}
      onPress={onPress}
    />
  );
}

export function HistoryScreen({ navigation }) {
  const { t } = useTranslation();
  const { count, at } = useSelector(selectSessionList);
  return (
    <Screen fixed title={t('history.title')}>
      <LongList
        count={count}
        at={at}
        empty={
          <Note testID="history-empty" title={t('history.emptyTitle')} text={t('history.empty')} />
        }
        renderRow={(session) => (
          <SessionRow
            session={session}
            onPress={() => navigation.navigate('PastSession', { session })}
          />
        )}
      />
    </Screen>
  );
}
