import { shallowEqual, useSelector } from 'react-redux';

const isSameOrGone = (shown, next) => !next || shallowEqual(shown, next);

/** A selector's value, kept once it has gone, for the moment until its screen goes too. */
export const useLastPresent = (selector) => useSelector(selector, isSameOrGone);
