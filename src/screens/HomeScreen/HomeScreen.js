import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { Button, IconButton, Inline, Note } from '../../components';
import { selectHistory } from '../../redux';
import { SPACE } from '../../theme';
import { Screen, useFindings, useSessionStart } from '../parts';
import { Advice } from './Advice';
import { Dock } from './Dock';
import { OpenSession } from './OpenSession';
import { Today } from './Today';

export function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const hasNoShots = useSelector((state) => selectHistory(state).length === 0);
  const { start, resume, dialog } = useSessionStart();
  useFindings();
  const settings = (
    <IconButton
      testID="go-settings"
      icon="cog-outline"
      color="onBar"
      label={t('settings.title')}
      onPress={() => navigation.navigate('Settings')}
    />
  );

  return (
    <Screen
      noBack
      title={t('appName')}
      action={settings}
      footer={<Dock onGo={navigation.navigate} />}
    >
      <Today />
      {hasNoShots && <Note testID="home-empty" text={t('home.empty')} />}
      <OpenSession onResume={resume} />
      <Inline wrap style={styles.starts}>
        <Button
          testID="go-free"
          label={t('session.free')}
          style={styles.start}
          onPress={() => start({})}
        />
        <Button
          kind="outlined"
          testID="go-pressure"
          label={t('session.pressure')}
          style={styles.start}
          onPress={() => start({ pressure: true })}
        />
      </Inline>
      <Advice />
      {dialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  starts: { alignItems: 'stretch' },
  start: { flexGrow: 1, flexBasis: 140, minHeight: 56, paddingHorizontal: SPACE.xs },
});
