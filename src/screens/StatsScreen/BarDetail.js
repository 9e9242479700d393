import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { DIRECTIONS, directionOf, drillsFor, heightOf, insightId } from '../../coach';
import { Button, Note, Text, useAnnouncement } from '../../components';
import { selectProfile } from '../../redux';
import { SPACE } from '../../theme';

function gapText(t, gap) {
  if (gap === 0) return t('barDetail.level');
  return t(gap > 0 ? 'barDetail.higher' : 'barDetail.lower', { count: Math.abs(gap) });
}

function Comparison({ bar: { other }, outline }) {
  const { t } = useTranslation();
  const sentences = [
    t('barDetail.share', { outline, gap: gapText(t, other.shareGap), theirs: other.share }),
    other.accuracyGap === null
      ? t('barDetail.noAccuracy')
      : t('barDetail.accuracy', { gap: gapText(t, other.accuracyGap), theirs: other.accuracy }),
  ];
  return <Text>{sentences.join(' ')}</Text>;
}

export function BarDetail({ bar, outline, takeaway }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLean = takeaway.kind === 'lean' && takeaway.band === bar.band;
  const [type, subject] = isLean ? ['predictable', bar.band] : ['weak_zone', bar.weakestZone];
  const [drill] = drillsFor(type, subject, useSelector(selectProfile));
  const { goals, shots, saved, missed, range } = bar;
  const crossBand = DIRECTIONS.includes(bar.band) ? heightOf : directionOf;
  const zones = bar.zones.map((zone) =>
    t(zone.shots === 0 ? 'barDetail.emptyZone' : 'barDetail.zone', {
      ...zone,
      band: t(`band.${crossBand(zone.zone)}`),
    }),
  );
  const score = t('barDetail.score', { band: t(`band.${bar.band}`), goals, shots });
  useAnnouncement(score);

  return (
    <Note testID="bar-detail" role="status">
      <Text>
        <Text variant="strong">{score}</Text>
        {range && ` ${t('barDetail.range', { low: range[0], high: range[1] })}`}
      </Text>
      <Text>
        {range ? t(`barDetail.lostTo.${bar.lostTo}`, { saved, missed }) : t('barDetail.tooFew')}
      </Text>
      <Text color="quiet">{zones.join(t('common.dot'))}</Text>
      {bar.other && <Comparison bar={bar} outline={outline} />}
      <Button
        kind="plain"
        testID="bar-drill"
        icon="play"
        label={t('barDetail.drill', { title: drill.title })}
        style={{ alignSelf: 'flex-end', margin: -SPACE.s }}
        onPress={() =>
          navigation.navigate('Drill', { drillId: drill.id, insightId: insightId(type, subject) })
        }
      />
    </Note>
  );
}
