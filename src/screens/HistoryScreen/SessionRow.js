import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { summarise } from '../../coach';
import { HeatThumb, Row, Text, Tile } from '../../components';
import { SPACE } from '../../theme';
import { joinFacts, sessionTitle, timeInWords } from '../parts';

/** A session as it went on one day. */
export function SessionRow({ sessionDay }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { session, shots: shotsThatDay } = sessionDay;
  const { goals, shots, accuracy, zones } = summarise([sessionDay]);
  const [{ takenAt, utcOffset }] = shotsThatDay;
  const isWhole = shots === session.shots.length;
  const facts = [
    isWhole
      ? timeInWords(session, session.startedAt, session.utcOffset)
      : timeInWords(session, takenAt, utcOffset),
    t('history.score', { goals, shots }),
    t(session.keeper ? 'history.keeper' : 'history.emptyGoal'),
    session.endedAt === null && t('history.open'),
  ];
  return (
    <Tile flush style={{ marginTop: SPACE.xs }}>
      <Row
        testID="session-row"
        leading={<HeatThumb zones={zones} />}
        title={sessionTitle(t, session)}
        description={joinFacts(t, facts)}
        trailing={
          <Text variant="value" tight>
            {t('common.percent', { value: accuracy })}
          </Text>
        }
        onPress={() => navigation.navigate('PastSession', { sessionId: session.id })}
      />
    </Tile>
  );
}
