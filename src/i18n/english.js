import coach from './english/coach';
import common from './english/common';
import drills from './english/drills';
import history from './english/history';
import recovery from './english/recovery';
import session from './english/session';
import stats from './english/stats';
import summary from './english/summary';

export default {
  ...common,
  ...session,
  ...history,
  ...recovery,
  ...drills,
  ...summary,
  ...stats,
  ...coach,
};
