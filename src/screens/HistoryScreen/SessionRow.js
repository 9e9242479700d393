import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { startOf, summarise } from '../../coach';
import { HeatThumb, Row, Text, Tile } from '../../components';
import { joinFacts } from '../../i18n';
import { SPACE } from '../../theme';
import { sessionTitle, timeInWords } from '../parts';

/** A session as it went on one day. */
export function SessionRow({ sessionDay }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { session } = sessionDay;
  const { goals, shots, accuracy, zones } = summarise([sessionDay]);
  const { at, utcOffset } = startOf(sessionDay);
  const facts = [
    timeInWords(t, session, at, utcOffset),
    t('common.score', { goals, shots }),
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
      >
        {session.note && (
          <Text testID="session-note" variant="detail" color="quiet">
            {session.note}
          </Text>
        )}
      </Row>
    </Tile>
  );
}
