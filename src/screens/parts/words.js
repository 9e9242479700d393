import { formatDay, formatTime, isoDate } from '../../clock';
import { findDrill } from '../../content';
import { drillWords } from './contentWords';

export function sessionTitle(t, { drillId, pressure }) {
  if (drillId !== null)
    return findDrill(drillId) ? drillWords(t, drillId).title : t('session.unknownDrill');
  return t(pressure ? 'session.pressure' : 'session.free');
}

/** A day with its weekday, and with its year unless that is this one. */
export function dayInWords(day, today) {
  const isThisYear = isoDate(day).slice(0, 4) === isoDate(today).slice(0, 4);
  return formatDay(day, isThisYear ? 'heading' : 'headingWithYear');
}

/** The time of day of a session's shot or start, or null if it was logged afterwards. */
export const timeInWords = ({ loggedAfterwards }, at, utcOffset) =>
  loggedAfterwards ? null : formatTime(at, utcOffset);

/** Short facts on one line. Those that do not apply are falsy. */
export const joinFacts = (t, facts) => facts.filter(Boolean).join(t('common.dot'));
