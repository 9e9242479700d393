import { dayOf, formatDay, formatTime } from '../../clock';
import { findDrill } from '../../content';

export const zoneName = (t, zone) => (zone === null ? t('zone.none') : t('zone.short', { zone }));

export function sessionTitle(t, { drillId, pressure }) {
  if (drillId !== null) return findDrill(drillId)?.title ?? t('session.unknownDrill');
  return t(pressure ? 'session.pressure' : 'session.free');
}

/** A row for Meters from { hits, shots, percent }. */
export function measureRow(t, label, { hits, shots, percent }, color) {
  const text = shots === 0 ? t('common.noShots') : t('common.measure', { percent, hits, shots });
  return { label, percent, color, text };
}

export const sessionStart = (t, { startedAt, utcOffset }) =>
  t('dates.dayAndTime', {
    day: formatDay(dayOf(startedAt, utcOffset), 'headingWithYear'),
    time: formatTime(startedAt, utcOffset),
  });
