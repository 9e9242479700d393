import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { drillToRepeat } from '../../coach';
import { Badge, Button, Tile } from '../../components';
import { closeFollowUp, selectProfile } from '../../redux';
import { showDrillFor } from '../parts';
import { FollowUp, describeFollowUp } from '../patterns';
import { CardBottom } from './CardBottom';
import { CardTop } from './CardTop';

/** A subject that was drilled, and has no insight now. */
export function FollowUpCard({ followUp, onStart }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const profile = useSelector(selectProfile);
  const { id, verdict, conditions } = followUp;
  const { title, isCheckedFreely } = describeFollowUp(t, followUp);
  const close = () => dispatch(closeFollowUp(id));

  function nextStep() {
    if (verdict === 'better') return { label: t('common.close'), onPress: close };
    if (verdict === 'tooEarly' && isCheckedFreely) {
      const pressure = conditions.every((one) => one.pressure);
      return { label: t('followUp.check'), onPress: () => onStart({ subjectId: id, pressure }) };
    }
    const drillId = drillToRepeat(followUp, profile).id;
    const onPress = () => showDrillFor(navigation, { id, drillId });
    return { label: t('followUp.drillAgain'), onPress };
  }

  return (
    <Tile>
      <CardTop
        title={title}
        menuItems={[{ testID: 'close-follow-up', title: t('followUp.close'), onPress: close }]}
      >
        <Badge label={t('followUp.badge')} />
      </CardTop>
      <FollowUp
        followUp={followUp}
        renderVerdict={(text) => (
          <CardBottom text={text}>
            <Button testID="next-step" kind="outlined" {...nextStep()} />
          </CardBottom>
        )}
      />
    </Tile>
  );
}
