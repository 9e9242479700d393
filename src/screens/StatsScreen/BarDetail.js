import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { canBeJudged, drillForZone, findBarDrillReason, isMended, subjectIdOf } from '../../coach';
import { Button, Meters, Sheet, Text, useAnnouncement } from '../../components';
import { selectProfile } from '../../redux';
import { drillWords } from '../parts';
import { describeInsight, namesOfZone } from '../patterns';
import { Paragraph } from './Paragraph';

/** What the drill's page needs for a findBarDrillReason(), or null if there is no drill. */
function drillRouteOf({ kind, insight, zone }, statsFilters, profile) {
  if (insight) return { drillId: insight.drillId, subjectId: insight.id };
  if (kind !== 'shortZone') return null;
  const drillId = drillForZone(zone.zone, zone, profile).id;
  return { drillId, subjectId: subjectIdOf('weak_zone', zone.zone), statsFilters };
}

function explain(t, { kind, insight, zone, loss }) {
  if (insight) return [t('barDetail.insight', describeInsight(t, insight))];
  return [
    t(`barDetail.${kind}`, zone && namesOfZone(t, zone.zone)),
    loss && t(`stats.loss.${loss}`),
  ];
}

function zoneRow(t, zone, overall) {
  const { goals, shots, accuracy } = zone;
  const judgedColor = accuracy < overall ? 'weak' : 'goalBar';
  return {
    label: t(`zone.short.${zone.zone}`),
    percent: accuracy,
    color: canBeJudged(zone) ? judgedColor : 'savedBar',
    text: shots > 0 ? t('common.score', { goals, shots }) : t('common.noShots'),
  };
}

/** One `bar` of a spreadOf(). */
export function BarDetail({ bar, spread: { shown, otherName }, history, insights, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useSelector(selectProfile);
  const { goals, shots, range, other } = bar;
  const band = t(`band.${bar.band}`);
  const title = t(shots > 0 ? 'barDetail.title' : 'barDetail.emptyTitle', { band, goals, shots });
  useAnnouncement(title);
  // A range is for one true rate, which mixed sessions and a zone that has changed do not have.
  const hasOneRate =
    shown.against !== 'both' && !bar.zones.some(({ zone }) => isMended(insights, zone));

  const reason = findBarDrillReason(bar, shown, history, insights);
  const route = drillRouteOf(reason, shown.filters, profile);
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
      {range && hasOneRate && (
        <Text variant="detail" color="quiet">
          {t('barDetail.range', { low: range[0], high: range[1] })}
        </Text>
      )}
      {shots > 0 && <Meters rows={bar.zones.map((zone) => zoneRow(t, zone, shown.accuracy))} />}
      {other && (
        <Text>
          {t(`barDetail.${other.shots > 0 ? 'other' : 'otherEmpty'}.${otherName}`, {
            days: shown.filters.period,
            share: other.share,
            accuracy: other.accuracy,
          })}
        </Text>
      )}
      <Paragraph sentences={explain(t, reason)} />
    </Sheet>
  );
}
