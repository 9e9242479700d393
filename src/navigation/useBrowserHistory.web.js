import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'react-redux';

import { backButton } from '../components';
import { selectOpenSession, selectSession } from '../redux';

// Keeps one history entry for each screen in the stack, all at the app's one address, so that a
// reload needs nothing of the server. React Navigation's own linking restores a whole state on
// Back, which would pass over dialogs and reopen deleted sessions.

const { history } = globalThis;
const depthOfEntry = () => history.state?.depth ?? 0;

/** Whether what a screen showed is still there for Forward to open. */
function canReopen({ name, params = {} }, state) {
  if (name === 'Session') return selectOpenSession(state) !== null;
  if (!params.sessionId) return true;
  const session = selectSession(state, params.sessionId);
  return params.shotId ? session?.shots.some(({ id }) => id === params.shotId) : session !== null;
}

function followHistory(navigation, store) {
  let depth = depthOfEntry();
  // The stack, and after it the screens that were left by going back.
  let visited = [];
  let isRewinding = false;
  let isGoingForward = false;

  function matchStack() {
    const routes = navigation.getRootState()?.routes ?? [];
    if (routes.some(({ key }, index) => key !== visited[index]?.key)) {
      visited = [...routes, ...(isGoingForward ? visited.slice(routes.length) : [])];
      isGoingForward = false;
    }
    if (isRewinding) return;
    // A dialog over the first screen needs an entry too, or Back would leave the app.
    const wanted = Math.max(routes.length - 1, Number(backButton.isTaken()));
    while (depth < wanted) history.pushState({ depth: (depth += 1) }, '');
    if (depth > wanted) {
      isRewinding = true;
      history.go(wanted - depth);
    }
  }

  function travel(steps) {
    const next = visited[navigation.getRootState().routes.length];
    if (backButton.isTaken()) {
      if (steps < 0) backButton.press();
    } else if (steps < 0) navigation.dispatch(StackActions.pop(-steps));
    else if (steps > 0 && next && canReopen(next, store.getState())) {
      isGoingForward = true;
      navigation.dispatch(StackActions.push(next.name, next.params));
    }
  }

  function onPopState() {
    const steps = depthOfEntry() - depth;
    depth += steps;
    if (isRewinding) isRewinding = false;
    else travel(steps);
    matchStack();
  }

  globalThis.addEventListener('popstate', onPopState);
  const stops = [navigation.addListener('state', matchStack), backButton.subscribe(matchStack)];
  matchStack();
  return () => {
    globalThis.removeEventListener('popstate', onPopState);
    stops.forEach((stop) => stop());
  };
}

/** Has the browser's Back and Forward follow the stack of a `navigation` container. */
export function useBrowserHistory(navigation) {
  const store = useStore();
  useEffect(() => followHistory(navigation, store), [navigation, store]);
}
