import { dayOf } from '../src/clock';
import { historyOf } from '../src/redux/history';
import { shotLog } from '../src/storage';
import { DAY_MS, NOW } from './histories';

export const TODAY = dayOf(Date.parse(NOW), 0);

/** Whole shot records from parts of them. `daysAgo` counts back from NOW. */
export const recordsFrom = (shots) =>
  shots.map(({ daysAgo = 0, ...shot }, index) => ({
    id: String(index + 1),
    sessionId: '1',
    takenAt: Date.parse(NOW) - daysAgo * DAY_MS,
    utcOffset: 0,
    timedOut: false,
    pressure: false,
    drill: false,
    responseMs: null,
    ...shot,
  }));

const logFrom = (shots) => recordsFrom(shots).reduce(shotLog.append, shotLog.empty);

/** The history that the coach reads, by way of a real paged log. */
export const historyFrom = (shots) => historyOf(logFrom(shots));

export const withAll = (fields, shots) => shots.map((shot) => ({ ...shot, ...fields }));
