import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { drillResultOf } from '../../coach';
import { AnnouncedText, Inline, Stack, Stars, Text } from '../../components';
import { selectOpenSession, selectShotsLeftToday } from '../../redux';
import { useLastPresent, whoWon } from '../parts';

/**
 * The drill's stars, who won it if it is won or lost, and what today's goal still needs. A `question`
 * about its last kick takes the place of those two.
 */
export function DrillComplete({ layout: { isRoomy, isTiny }, question }) {
  const { t } = useTranslation();
  const session = useLastPresent(selectOpenSession);
  const count = useSelector(selectShotsLeftToday);
  // There is none while the last kick waits to be stored.
  const result = drillResultOf(session);
  const shotsLeft = result && count > 0 && t('summary.shotsLeft', { count });
  const lines = isTiny || question ? [] : [whoWon(t, session), shotsLeft].filter(Boolean);
  return (
    <Stack testID="drill-complete">
      <Inline style={{ justifyContent: 'center' }}>
        {result && <Stars testID="drill-stars" earned={result.stars} size={isRoomy ? 30 : 20} />}
        <AnnouncedText variant={isRoomy ? 'value' : 'label'} color="good" tight>
          {t('session.drillComplete')}
        </AnnouncedText>
      </Inline>
      {!isTiny && question}
      {lines.map((line) => (
        <Text key={line} variant="small" color="quiet" center tight numberOfLines={1}>
          {line}
        </Text>
      ))}
    </Stack>
  );
}
