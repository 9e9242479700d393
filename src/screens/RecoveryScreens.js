import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { Button, Dialog, Note, Page, Stack, Text } from '../components';
import { reopenStorage } from '../redux';
import { SPACE, useRoles } from '../theme';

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

export function LoadErrorScreen({ problem }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [asking, setAsking] = useState(false);
  const reopen = (carryOn) => () => dispatch(reopenStorage({ carryOn }));
  return (
    <Page title={t('appName')}>
      <Note
        testID="load-error"
        role="alert"
        title={t(`loadError.${problem}.title`)}
        text={t(`loadError.${problem}.text`)}
      />
      <Button testID="retry" label={t('common.retry')} onPress={reopen(false)} />
      {problem === 'damaged' && (
        <Button
          kind="outlined"
          testID="carry-on"
          label={t('loadError.carryOn')}
          onPress={() => setAsking(true)}
        />
      )}
      {asking && (
        <Dialog
          title={t('loadError.carryOn')}
          onCancel={() => setAsking(false)}
          actions={[{ testID: 'confirm', label: t('loadError.confirm'), onPress: reopen(true) }]}
        >
          <Text>{t('loadError.carryOnText')}</Text>
        </Dialog>
      )}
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
