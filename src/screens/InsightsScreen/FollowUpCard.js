import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import { formatDay } from '../../clock';
import { Button, Icon, Inline, Meters, Text, Tile } from '../../components';
import { findDrill } from '../../content';
import { closeFollowUp } from '../../redux';
import { themedStyles } from '../../theme';
import { showDrillFor } from '../parts';
import { describeFollowUp } from '../patterns';
import { CardBottom } from './CardBottom';
import { CardTop } from './CardTop';

function Steps({ isChecked }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const last = isChecked ? 'checked' : 'check';
  return (
    <Inline accessible role="img" aria-label={t(`followUp.stepsLabel.${last}`)} gap="xs" wrap>
      {['spotted', 'drilled', last].map((step, index) => {
        const isDone = step !== 'check';
        return (
          <Fragment key={step}>
            {index > 0 && <View style={[styles.link, isDone && styles.doneLink]} />}
            <Icon
              name={isDone ? 'check-circle' : 'circle-half-full'}
              size={20}
              color={isDone ? 'good' : 'primary'}
            />
            <Text variant={isDone ? 'detail' : 'label'} tight>
              {t(`followUp.steps.${step}`)}
            </Text>
          </Fragment>
        );
      })}
    </Inline>
  );
}

export function FollowUpCard({ followUp, onStart }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { id, startedOn, drillId } = followUp;
  const { title, meters, verdict, note, checkingSession } = describeFollowUp(t, followUp);
  const isChecked = followUp.verdict !== 'tooEarly';
  const close = () => dispatch(closeFollowUp(id));

  function nextStep() {
    if (!isChecked && checkingSession) {
      return { label: t('followUp.check'), onPress: () => onStart(checkingSession) };
    }
    if (followUp.verdict !== 'better' && findDrill(drillId)) {
      return { label: t('followUp.drillAgain'), onPress: () => showDrillFor(navigation, followUp) };
    }
    return { label: t('common.close'), onPress: close };
  }

  return (
    <Tile testID={`working-${id}`}>
      <CardTop
        title={title}
        menuItems={[{ testID: 'close-follow-up', title: t('followUp.close'), onPress: close }]}
      >
        <Text variant="detail" color="quiet">
          {t('followUp.started', { date: formatDay(startedOn, 'short') })}
        </Text>
      </CardTop>
      <Steps isChecked={isChecked} />
      <Meters rows={meters} />
      {note && (
        <Text variant="detail" color="quiet">
          {note}
        </Text>
      )}
      <CardBottom testID="verdict" text={verdict}>
        <Button testID="next-step" kind="outlined" {...nextStep()} />
      </CardBottom>
    </Tile>
  );
}

const useStyles = themedStyles((roles) => ({
  link: { flex: 1, height: 2, backgroundColor: roles.line },
  doneLink: { backgroundColor: roles.good },
}));
