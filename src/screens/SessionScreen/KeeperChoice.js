import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useStore } from 'react-redux';

import { dayOfSession } from '../../coach';
import { Dialog, KeeperSwitch, Text } from '../../components';
import { setUpOf } from '../../records';
import { cancelCountdown, selectOpenSession, setKeeper, startSession } from '../../redux';
import { useUnsavedShotsGuard } from '../parts';

/** A session like this one, with or without a keeper. */
function twinOf(session, keeper) {
  const day = session.loggedAfterwards ? dayOfSession(session) : undefined;
  return { ...setUpOf(session), day, keeper };
}

/** The switch. With shots logged, it asks whether they change too. */
export function KeeperChoice({ pad, iconsOnly }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const store = useStore();
  const guard = useUnsavedShotsGuard();
  const [isAsking, setIsAsking] = useState(false);
  const close = () => setIsAsking(false);
  const { kickCount } = pad;
  const keeper = !pad.keeper;
  const session = () => selectOpenSession(store.getState());
  const change = async () =>
    (await dispatch(setKeeper({ sessionId: session().id, keeper }))) && close();

  function ask() {
    dispatch(cancelCountdown());
    setIsAsking(true);
  }

  const words = keeper ? 'keeperSwitch.toKeeper' : 'keeperSwitch.toEmpty';
  const dialog = isAsking && (
    <Dialog
      stacked
      title={t(`${words}.title`)}
      onCancel={close}
      actions={[
        {
          testID: 'keeper-new-session',
          label: t('keeperSwitch.startNew'),
          onPress: () => guard.run(startSession, twinOf(session(), keeper), close),
        },
        {
          testID: 'confirm',
          label: t('keeperSwitch.changeAll', { count: kickCount }),
          onPress: change,
        },
      ]}
    >
      <Text>{t(`${words}.text`, { count: kickCount })}</Text>
    </Dialog>
  );
  return (
    <>
      <KeeperSwitch
        keeper={pad.keeper}
        iconsOnly={iconsOnly}
        onChange={kickCount > 0 ? ask : change}
      />
      {guard.dialog ?? dialog}
    </>
  );
}

/** Says in words what a switch with only icons is set to. */
export function KeeperName({ keeper }) {
  const { t } = useTranslation();
  return (
    <Text aria-hidden variant="small" color="quiet" tight numberOfLines={2} style={{ flex: 1 }}>
      {t(keeper ? 'keeperSwitch.on' : 'keeperSwitch.off')}
    </Text>
  );
}
