import { isFree } from './history';

/**
 * The filters on Stats. Each lists its `options` as they are shown, and says whether a session day
 * `matches` one. The option 'all' matches everything, and is where each filter starts. Stats draws
 * a selector for each, unless it `hasOwnControl`.
 */
export const FILTERS = {
  period: {
    options: [7, 30, 'all'],
    matches: ({ day }, length, today) => day <= today && day > today - length,
  },
  mode: {
    options: ['all', 'normal', 'pressure'],
    matches: ({ session }, mode) => session.pressure === (mode === 'pressure'),
  },
  against: {
    options: ['all', 'keeper', 'empty'],
    matches: ({ session }, against) => session.keeper === (against === 'keeper'),
    hasOwnControl: true,
  },
  // For the direction and height chart alone.
  aim: { options: ['all', 'free'], matches: isFree, hasOwnControl: true },
};

export const UNFILTERED = Object.fromEntries(Object.keys(FILTERS).map((name) => [name, 'all']));

/** The part of a history that matches `chosen`, an option for some or all of the filters. */
export const applyFilters = (history, chosen, today) =>
  Object.entries(chosen)
    .filter(([, option]) => option !== 'all')
    .reduce(
      (left, [name, option]) =>
        left.filter((sessionDay) => FILTERS[name].matches(sessionDay, option, today)),
      history,
    );
