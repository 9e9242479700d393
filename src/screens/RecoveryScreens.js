import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Button, Dialog, Note, Page, Stack, Text } from '../components';
import { formatDay, joinSentences } from '../i18n';
import { reopenStorage, selectLoss } from '../redux';
import { SPACE, useRoles } from '../theme';
import { Notice, ResetDialog } from './parts';

// The screens that stand in for the stack while it cannot be shown.

const SLOW_MS = 3000;

export function LoadingScreen() {
  const { t } = useTranslation();
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SLOW_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Page title={t('appName')}>
      <Stack testID="loading" fill gap="l" style={styles.waiting}>
        <ActivityIndicator
          size="large"
          color={useRoles().primary}
          aria-label={t('loading.label')}
        />
        {slow && <Text center>{t('loading.slow')}</Text>}
      </Stack>
    </Page>
  );
}

function lossInWords(t, { shots, isUpperLimit, firstDay, lastDay, hasLostRecords }) {
  const [first, last] = [firstDay, lastDay].map((day) => day !== null && formatDay(t, day, 'full'));
  const number = shots === null ? 'some' : isUpperLimit ? 'upTo' : 'exactly';
  const dates = first && last ? (first === last ? 'on' : 'between') : first ? 'from' : 'until';
  const sentences = [
    shots !== 0 && t(`loadError.shots.${number}`, { count: shots ?? undefined }),
    (first || last) && t(`loadError.dates.${dates}`, { first, last }),
    hasLostRecords && t('loadError.records'),
  ];
  return joinSentences(t, sentences) || t('loadError.details');
}

export function LoadErrorScreen({ problem }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const loss = useSelector(selectLoss);
  const [asking, setAsking] = useState(null);
  const close = () => setAsking(null);
  const reopen = (carryOn) => () => dispatch(reopenStorage({ carryOn }));
  return (
    <Page title={t('appName')}>
      <Note
        testID="load-error"
        role="alert"
        title={t(`loadError.${problem}.title`)}
        text={loss && lossInWords(t, loss)}
      >
        <Text>{t(`loadError.${problem}.text`)}</Text>
      </Note>
      <Button testID="retry" label={t('common.retry')} onPress={reopen(false)} />
      {loss && (
        <Button
          kind="outlined"
          testID="carry-on"
          label={t('loadError.carryOn')}
          onPress={() => setAsking('carryOn')}
        />
      )}
      {problem !== 'newer' && (
        <Button
          kind="plain"
          color="error"
          testID="reset"
          label={t('settings.reset')}
          onPress={() => setAsking('reset')}
        />
      )}
      {asking === 'reset' && <ResetDialog onCancel={close} />}
      {asking === 'carryOn' && (
        <Dialog
          title={t('loadError.carryOn')}
          onCancel={close}
          actions={[{ testID: 'confirm', label: t('loadError.confirm'), onPress: reopen(true) }]}
        >
          <Text>{lossInWords(t, loss)}</Text>
          <Text>{t('loadError.carryOnText')}</Text>
        </Dialog>
      )}
      <Notice noBack />
    </Page>
  );
}

export function CrashScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();
  return (
    <Page title={t('appName')}>
      <Note testID="crash" role="alert" title={t('crash.title')} text={t('crash.text')} />
      <Button testID="retry" label={t('crash.action')} onPress={resetErrorBoundary} />
    </Page>
  );
}

const styles = StyleSheet.create({
  waiting: { justifyContent: 'center', padding: SPACE.xl },
});
