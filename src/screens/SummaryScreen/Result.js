import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { SHOTS_TO_JUDGE, drillResultOf, goalsForStars, splitByDay, summarise } from '../../coach';
import { Heading, Heatmap, Icon, Stars, Text } from '../../components';
import { formatDay, joinFacts } from '../../i18n';
import { selectToday } from '../../redux';
import { SPACE } from '../../theme';
import { TotalsTile, sessionTitle, whoWon } from '../parts';

const AWARD_SIZE = 44;

const Facts = (props) => <Text variant="detail" color="quiet" center {...props} />;

const Headline = ({ testID, title, description }) => (
  <View testID={testID}>
    <Heading variant="value" center>
      {title}
    </Heading>
    {description && (
      <Text variant="rowTitle" center>
        {description}
      </Text>
    )}
  </View>
);

/** What the stars are for, if the totals hold later kicks too. Or else what the next one takes. */
function explainStars(t, session, { goals, shots, stars }, isBrief) {
  if (session.shots.length > shots) return t('summary.drillScore', { goals, shots });
  const count = goalsForStars({ shotCount: shots })[stars];
  return count && !isBrief ? t(`summary.nextStar.${stars + 1}`, { count }) : null;
}

/** How the session went: its stars and `headline` if it has them, then its numbers and its map. */
export function Result({ session, headline, isBrief }) {
  const { t } = useTranslation();
  const today = useSelector(selectToday);
  const days = splitByDay(session);
  const { day } = days.at(-1);
  const summary = summarise(days);
  const result = drillResultOf(session);
  const winner = whoWon(t, session);
  const aboutStars = result && !winner && explainStars(t, session, result, isBrief);
  const about = [
    sessionTitle(t, session),
    t(session.keeper ? 'summary.keeper' : 'summary.emptyGoal'),
    day !== today && formatDay(t, day, 'weekday'),
    summary.timedOut > 0 && t('summary.timedOut', { count: summary.timedOut }),
  ];
  const header = (
    <View style={styles.header}>
      {result && <Stars testID="stars" earned={result.stars} size={AWARD_SIZE} />}
      {!result && headline && (
        <Icon name={headline.icon} color={headline.iconColor} size={AWARD_SIZE} />
      )}
      {headline && <Headline {...headline} />}
      {winner && (
        <Text testID="who-won" variant="heading" center>
          {winner}
        </Text>
      )}
      <Facts testID="summary-about">{joinFacts(t, about)}</Facts>
      {aboutStars && <Facts testID="about-stars">{aboutStars}</Facts>}
    </View>
  );
  return (
    <TotalsTile name="summary" summary={summary} header={header} style={styles.tile}>
      <View style={styles.map}>
        <Heatmap mini name="summary-heat" zones={summary.zones} fewestShots={SHOTS_TO_JUDGE} />
      </View>
    </TotalsTile>
  );
}

const styles = StyleSheet.create({
  tile: { gap: SPACE.s },
  header: { alignItems: 'center', gap: 2, paddingHorizontal: SPACE.l },
  map: { paddingHorizontal: SPACE.l },
});
