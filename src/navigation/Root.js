import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { BusyProvider, usePlots } from '../components';
import { checkDay, selectIsBusy, selectProfile, selectStatus } from '../redux';
import { CrashScreen, LoadErrorScreen, LoadingScreen, NoticeKeeper } from '../screens';
import { AppStack } from './AppStack';
import { useChosenLanguage } from './useChosenLanguage';

// The clock or the time zone can change under a running timer, so it never waits longer than this.
const LONGEST_WAIT_MS = 60_000;

/** Moves the app to the new day at midnight, and on returning to the foreground. */
function useDayTicker() {
  const dispatch = useDispatch();
  useEffect(() => {
    let timer;
    function check() {
      clearTimeout(timer);
      timer = setTimeout(check, Math.min(dispatch(checkDay()), LONGEST_WAIT_MS));
    }
    check();
    const subscription = AppState.addEventListener('change', check);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [dispatch]);
}

// Fetches the web's chart engine once the first screen is up, so Stats draws if the network goes.
function ChartWarmer() {
  usePlots();
  return null;
}

function OpenedApp() {
  const status = useSelector(selectStatus);
  const onboarded = useSelector((state) => selectProfile(state) !== null);
  useDayTicker();
  useChosenLanguage();
  if (status === 'loading') return <LoadingScreen />;
  if (status !== 'ready') return <LoadErrorScreen problem={status} />;
  return (
    <>
      {/* A new key drops the whole back stack, after onboarding and after Reset. */}
      <AppStack key={onboarded} onboarded={onboarded} />
      <ChartWarmer />
    </>
  );
}

const Busy = (props) => <BusyProvider isBusy={useSelector(selectIsBusy)} {...props} />;

export const Root = () => (
  <ErrorBoundary FallbackComponent={CrashScreen}>
    <Busy>
      <OpenedApp />
      <NoticeKeeper />
    </Busy>
  </ErrorBoundary>
);
