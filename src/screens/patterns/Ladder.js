import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { aimDrillFor, heightOf } from '../../coach';
import { GoalThumb, Icon, Inline, Tappable, Text } from '../../components';
import { selectProfile } from '../../redux';
import { LEFT_TO_RIGHT, RADIUS, SPACE, themedStyles } from '../../theme';
import { showDrillFor } from '../parts';

function Step({ insight: { id, subject, ladder }, zone }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const profile = useSelector(selectProfile);
  const name = t(`zone.name.${zone}`);
  const [isCurrent, isPassed] = [zone === ladder.step, ladder.passed.includes(zone)];
  const state = isPassed ? 'passed' : isCurrent ? 'current' : undefined;
  const color = { passed: 'good', current: 'primary' }[state];
  return (
    <Tappable
      testID={`step-${zone}`}
      aria-label={t('ladder.step', { name, context: state })}
      style={[styles.step, isCurrent && styles.current]}
      onPress={() => showDrillFor(navigation, { id, drillId: aimDrillFor(zone, profile).id })}
    >
      <GoalThumb zones={[zone]} color={color ?? (zone === subject ? 'weak' : 'savedBar')} />
      <Inline style={styles.name}>
        {isPassed && <Icon name="check-bold" size={16} color="good" />}
        <Text variant={isCurrent ? 'label' : 'detail'} center tight style={styles.words}>
          {t(isCurrent ? `zone.short.${zone}` : `ladder.heights.${heightOf(zone)}`)}
        </Text>
      </Inline>
    </Tappable>
  );
}

export const hasSteps = (insight) => insight?.ladder?.steps.length > 1;

/** The steps up to an insight's zone. Each opens its drill. */
export function Ladder({ insight }) {
  const styles = useStyles();
  return (
    <Inline testID="ladder" style={styles.ladder}>
      {insight.ladder.steps.map((zone, index) => (
        <Fragment key={zone}>
          {index > 0 && <Icon name="chevron-right" size={16} color="quiet" />}
          <Step insight={insight} zone={zone} />
        </Fragment>
      ))}
    </Inline>
  );
}

const useStyles = themedStyles((roles) => ({
  ladder: { ...LEFT_TO_RIGHT, gap: 0 },
  step: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingVertical: SPACE.xs + 2,
    borderRadius: RADIUS.control,
  },
  current: { backgroundColor: roles.tint },
  name: { gap: 2, marginTop: 2 },
  words: { flexShrink: 1 },
}));
