import { dateOf } from '../../clock';
import { findDrill } from '../../content';
import { formatDay, formatTime } from '../../i18n';
import { drillWords } from './contentWords';

export function sessionTitle(t, { drillId, pressure }) {
  if (drillId === null) return t(pressure ? 'session.pressure' : 'session.free');
  return findDrill(drillId) ? drillWords(t, drillId).title : t('session.unknownDrill');
}

/** A day with its weekday, and with its year unless that is this one. */
export const dayInWords = (t, day, today) =>
  formatDay(t, day, dateOf(day).year === dateOf(today).year ? 'heading' : 'headingWithYear');

/** The time of day of a session's shot or start, or null if it was logged afterwards. */
export const timeInWords = (t, { loggedAfterwards }, at, utcOffset) =>
  loggedAfterwards ? null : formatTime(t, at, utcOffset);
