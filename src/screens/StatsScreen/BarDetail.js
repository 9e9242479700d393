import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { SHOTS_TO_JUDGE, drillForZone, findBarDrillReason } from '../../coach';
import { Button, Meters, Sheet, Text, useAnnouncement } from '../../components';
import { selectProfile } from '../../redux';
import { drillWords } from '../parts';
import { Sentences } from './Sentences';

/** What the drill's page needs for a findBarDrillReason(), or null if there is no drill. */
function drillRouteOf({ insight, zone }, profile) {
  const barCount = zone?.shots > 0 ? zone : undefined;
  if (insight) return { drillId: insight.drillId, subjectId: insight.id, barCount };
  if (!zone) return null;
  const drillId = drillForZone(zone.zone, zone, profile).id;
  return { drillId, subjectId: `weak_zone-${zone.zone}`, barCount };
}

function explain(t, { kind, insight, zone, cause, skipsZones }, view, isFiltered) {
  return [
    t(`barDetail.${insight?.type ?? kind}`, {
      context: (skipsZones && 'skipsZones') || (isFiltered && 'filtered') || undefined,
      needed: SHOTS_TO_JUDGE,
      place: zone && t(`zone.place.${zone.zone}`),
      way: view.direction && t(`way.${view.direction}`),
      hits: view.hits,
      shots: view.shots,
    }),
    cause && t(`stats.cause.${cause}`),
  ];
}

function zoneRow(t, { zone, goals, shots, accuracy }, reason) {
  return {
    label: t(`zone.name.${zone}`),
    percent: accuracy,
    color: zone === reason.zone?.zone ? 'weak' : 'goalBar',
    text: shots > 0 ? t('barDetail.zoneScore', { goals, shots }) : t('common.noShots'),
  };
}

/** `otherName` says what the bar is being compared with, if anything. */
export function BarDetail({ bar, otherName, days, isFiltered, view, insights, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useSelector(selectProfile);
  const { goals, shots, range, other } = bar;
  const band = t(`band.${bar.band}`);
  const title = t(shots > 0 ? 'barDetail.title' : 'barDetail.emptyTitle', { band, goals, shots });
  useAnnouncement(title);

  const reason = findBarDrillReason(bar, insights);
  const route = drillRouteOf(reason, profile);
  function openDrill() {
    onClose();
    navigation.navigate('Drill', route);
  }
  const drillButton = route && (
    <Button
      testID="bar-drill"
      icon="play"
      label={t('stats.drill', { title: drillWords(t, route.drillId).title })}
      onPress={openDrill}
    />
  );

  return (
    <Sheet testID="bar-detail" closeTestID="bar-close" footer={drillButton} {...{ title, onClose }}>
      {range && (
        <Text variant="detail" color="quiet">
          {t('barDetail.range', { low: range[0], high: range[1] })}
        </Text>
      )}
      {shots > 0 && <Meters rows={bar.zones.map((zone) => zoneRow(t, zone, reason))} />}
      {other && (
        <Text>
          {t(`barDetail.${other.shots > 0 ? 'other' : 'otherEmpty'}.${otherName}`, {
            days,
            share: other.share,
            accuracy: other.accuracy,
          })}
        </Text>
      )}
      <Sentences sentences={explain(t, reason, view, isFiltered)} />
    </Sheet>
  );
}
