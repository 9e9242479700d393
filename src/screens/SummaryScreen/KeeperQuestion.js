import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Button, Inline, Note } from '../../components';
import { selectIsKeeperInDoubt, setKeeper } from '../../redux';

/** Asks a player who may never have noticed the switch on Session. */
export function KeeperQuestion({ session }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  if (!useSelector((state) => selectIsKeeperInDoubt(state, session))) return null;
  const answer = (name, keeper) => (
    <Button
      kind="outlined"
      testID={`keeper-${name}`}
      label={t(`summary.keeperAnswer.${name}`)}
      style={{ flex: 1 }}
      onPress={() => dispatch(setKeeper({ sessionId: session.id, keeper, isLatest: true }))}
    />
  );
  return (
    <Note testID="keeper-question" title={t('summary.keeperQuestion')}>
      <Inline>
        {answer('on', true)}
        {answer('off', false)}
      </Inline>
    </Note>
  );
}
